import { createHash } from 'node:crypto';
import { startMockServer, type MockServer } from './mock-server';

export interface RssMock extends MockServer {
  /** Serves `body` at `path`, and returns its URL. */
  publishFeed(path: string, body: string | Buffer, contentType?: string): string;
}

export async function startRssMock(): Promise<RssMock> {
  const feedsByPath = new Map<string, { body: string | Buffer; contentType: string }>();

  const server = await startMockServer(({ path, headers }) => {
    const feed = feedsByPath.get(path);
    if (!feed) return { status: 404 };
    const etag = `"${createHash('sha256').update(feed.body).digest('hex')}"`;
    if (headers['if-none-match'] === etag) return { status: 304 };
    return { headers: { etag, 'content-type': feed.contentType }, body: feed.body };
  });

  return {
    ...server,
    publishFeed(path, body, contentType = 'application/rss+xml') {
      feedsByPath.set(path, { body, contentType });
      return server.url + path;
    },
  };
}

/** `elements` maps element names to their XML content; undefined removes a default element. */
export function buildRssItem(elements: Record<string, string | undefined> = {}, extraXml = ''): string {
  const allElements = {
    title: 'Library extends its hours',
    link: 'https://news.example/library',
    pubDate: 'Wed, 02 Dec 2026 09:00:00 -0500',
    ...elements,
  };
  const elementsXml = Object.entries(allElements).map(([name, xml]) => (xml ? `<${name}>${xml}</${name}>` : ''));
  return `<item>${elementsXml.join('')}${extraXml}</item>`;
}

export function buildRssFeed(items: string[], encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
    <rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/" xmlns:content="http://purl.org/rss/1.0/modules/content/">
      <channel>
        <title>Test News</title><link>https://news.example/</link><image><url>https://news.example/logo.png</url></image>
        ${items.join('')}
      </channel>
    </rss>`;
}
