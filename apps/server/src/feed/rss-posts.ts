import { createHash } from 'node:crypto';
import type { Post } from '@campus-helper/core/api/feed';
import { ProviderError } from '../providers/provider-request';
import { convertHtmlToText, findHtmlImages } from './html-content';
import { parseHttpUrl } from './http-url';
import { buildLinkedText } from './linked-text';
import { selectNewestPosts } from './post-list';
import { parseFeedDocument, type FeedItem } from './rss-document';

const MAX_TEXT_LENGTH = 280;
/** Punctuation at the end belongs to the sentence, not to the URL. */
const URL_PATTERN = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?')\]…”’]/g;

/** The fields of a post that do not depend on the content file's account. */
export type RssPost = Omit<Post, 'accountHandle' | 'accountName'>;

/** Skips an item that has no valid date, or no page to open: neither its own nor the feed's website. */
export function parseRssPosts(xml: string, feedUrl: string): RssPost[] {
  const { siteUrl, iconUrl, items } = parseFeedDocument(xml, feedUrl);
  const candidates = items.flatMap((item) => {
    const createdAt = parseDate(item.date);
    const url = parseHttpUrl(item.url, item.baseUrl) ?? siteUrl;
    return createdAt && url ? [{ id: item.guid ?? hashItem(item), createdAt, url, item }] : [];
  });

  if (items.length > 0 && candidates.length === 0) {
    throw new ProviderError(`none of the ${items.length} items of feedUrl has a valid date and an HTTP(S) link`);
  }

  return selectNewestPosts(candidates).map(({ item, ...identity }) => ({
    ...identity,
    source: 'rss',
    accountUrl: siteUrl,
    avatarUrl: iconUrl,
    ...readText(item),
    ...readImage(item),
  }));
}

function hashItem({ url, date, titleHtml, summaryHtml }: FeedItem): string {
  return createHash('sha256')
    .update(JSON.stringify([url, date, titleHtml || summaryHtml]))
    .digest('base64url');
}

/** Date reads both RFC 822 and RFC 3339, with the two-digit years and zone names that feeds use. */
function parseDate(text: string | undefined): string | null {
  const date = new Date(text ?? Number.NaN);
  const year = date.getUTCFullYear();
  return year >= 1970 && year <= 9999 ? date.toISOString() : null;
}

function readText(item: FeedItem): Pick<Post, 'title' | 'text' | 'links'> {
  const title = readPlainText(item.titleHtml);
  const summary = readPlainText(item.summaryHtml) || readPlainText(item.contentHtml);
  return {
    title: title || null,
    ...buildLinkedText(summary === title ? '' : summary, URL_PATTERN, (token) => {
      const url = parseHttpUrl(token);
      return url ? { label: token, url } : null;
    }),
  };
}

/** Truncates at a word boundary, so that no URL is cut in two. */
function readPlainText(html: string): string {
  const text = convertHtmlToText(html);
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, MAX_TEXT_LENGTH).replace(/\s+\S*$|\p{Surrogate}$/u, '')}…`;
}

function readImage(item: FeedItem): Pick<Post, 'imageUrl' | 'imageAlt'> {
  for (const image of [...item.images, ...findHtmlImages(item.summaryHtml + item.contentHtml)]) {
    const imageUrl = parseHttpUrl(image.url, item.baseUrl);
    if (imageUrl) return { imageUrl, imageAlt: image.alt?.trim() || null };
  }
  return { imageUrl: null, imageAlt: null };
}
