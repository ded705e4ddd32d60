/** Returns the absolute form of `url`, or null unless it is a valid HTTP(S) URL. */
export function parseHttpUrl(url: string | null | undefined, baseUrl?: string): string | null {
  if (!url || !URL.canParse(url, baseUrl)) return null;
  const { protocol, href } = new URL(url, baseUrl);
  return protocol === 'https:' || protocol === 'http:' ? href : null;
}
