import { parseFeed, type AtomFeed, type MediaNs, type RssFeed } from 'feedsmith';
import { ProviderError } from '../providers/provider-request';
import type { FeedImage } from './html-content';
import { parseHttpUrl } from './http-url';

/** An RSS item or an Atom entry, with its values as the publisher wrote them. */
export interface FeedItem {
  guid: string | undefined;
  url: string | undefined;
  /** The URL against which the item's relative URLs resolve. */
  baseUrl: string;
  date: string | undefined;
  titleHtml: string;
  summaryHtml: string;
  contentHtml: string;
  images: FeedImage[];
}

interface FeedDocument {
  siteUrl: string | null;
  iconUrl: string | null;
  items: FeedItem[];
}

/** Reads RSS 1.0, RSS 2.0 or Atom into one shape. */
export function parseFeedDocument(xml: string, feedUrl: string): FeedDocument {
  const { format, feed } = parseXml(xml);
  if (format === 'json') throw new ProviderError('feedUrl returned a JSON Feed; expected RSS or Atom');

  const baseUrl = parseHttpUrl(feed.xml?.base, feedUrl) ?? feedUrl;
  if (format === 'atom') {
    return {
      siteUrl: parseHttpUrl(findAlternateLink(feed.links), baseUrl),
      iconUrl: parseHttpUrl(feed.icon ?? feed.logo, baseUrl),
      items: (feed.entries ?? []).map((entry) => readAtomEntry(entry, baseUrl)),
    };
  }
  return {
    siteUrl: parseHttpUrl(feed.link, baseUrl),
    iconUrl: parseHttpUrl(feed.image?.url, baseUrl),
    items: (feed.items ?? []).map((item) => readRssItem(item, baseUrl)),
  };
}

function parseXml(xml: string) {
  const error = new ProviderError('feedUrl returned a body that is not valid RSS or Atom');
  // The parser accepts a truncated document, whose remaining items would replace the complete list.
  if (!/<\/(?:\w+:)?(?:rss|feed|rdf)\s*>/i.test(xml)) throw error;
  try {
    return parseFeed(xml);
  } catch {
    throw error;
  }
}

function readRssItem(item: RssFeed.Item<string>, baseUrl: string): FeedItem {
  const permalink = item.guid?.isPermaLink === false ? null : parseHttpUrl(item.guid?.value);
  return {
    guid: item.guid?.value,
    url: item.link ?? permalink ?? undefined,
    baseUrl,
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.published ?? item.atom?.updated,
    titleHtml: item.title ?? '',
    summaryHtml: item.description ?? '',
    contentHtml: item.content?.encoded ?? '',
    images: [...(item.enclosures ?? []).filter(isImage).map(({ url }) => ({ url })), ...listMediaImages(item.media)],
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>, baseUrl: string): FeedItem {
  const enclosures = (entry.links ?? []).filter((link) => link.rel === 'enclosure' && isImage(link));
  return {
    guid: entry.id,
    url: findAlternateLink(entry.links),
    baseUrl: parseHttpUrl(entry.xml?.base, baseUrl) ?? baseUrl,
    date: entry.published ?? entry.updated,
    titleHtml: toHtml(entry.title),
    summaryHtml: toHtml(entry.summary),
    contentHtml: toHtml(entry.content),
    images: [...enclosures.map((link) => ({ url: link.href, alt: link.title })), ...listMediaImages(entry.media)],
  };
}

function findAlternateLink(links: AtomFeed.Link<string>[] | undefined): string | undefined {
  return links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

function listMediaImages(media: MediaNs.ItemOrFeed | undefined): FeedImage[] {
  if (!media) return [];
  return [media, ...(media.groups ?? [])].flatMap(({ contents = [], thumbnails = [] }) => [
    ...contents.filter(isImage).map(({ url, description }) => ({ url, alt: description?.value })),
    ...thumbnails.map(({ url }) => ({ url })),
  ]);
}

function isImage({ type, medium }: { type?: string; medium?: string }): boolean {
  return medium === 'image' || (type?.startsWith('image/') ?? false);
}

/** Atom text is plain unless its type is html or xhtml. */
function toHtml({ value = '', type = 'text' }: AtomFeed.Content = {}): string {
  return type.includes('html') ? value : value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
