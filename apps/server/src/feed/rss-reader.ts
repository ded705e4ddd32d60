import { FEED_STALE_AGE_MS } from '@campus-helper/core/api/feed';
import type { FeedAccount } from '@campus-helper/core/content/schema';
import { ProviderCache } from '../providers/provider-cache';
import type { ProviderContext } from '../providers/provider-context';
import { fetchResponse } from '../providers/provider-request';
import type { ProviderStatus } from '../providers/refresh-scheduler';
import type { PostList } from './post-list';
import type { RssPost } from './rss-posts';

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8';

interface RssSnapshot {
  posts: RssPost[];
  /** The conditional headers of the next request. */
  validators: Record<string, string>;
}

/** Reads one RSS or Atom feed. */
export class RssReader {
  private readonly cache: ProviderCache<RssSnapshot>;

  constructor(
    handle: string,
    readonly feedUrl: string,
    private readonly context: ProviderContext,
  ) {
    this.cache = new ProviderCache<RssSnapshot>(
      {
        name: `rss:${handle}`,
        refreshIntervalMs: FEED_STALE_AGE_MS,
        fetchValue: (_nowMs, previousSnapshot) => this.fetchSnapshot(previousSnapshot),
      },
      context,
    );
  }

  async readPosts({ handle, displayName }: FeedAccount): Promise<PostList | null> {
    const entry = await this.cache.readEntry();
    if (!entry) return null;
    const posts = entry.value.posts
      // An item with a future date would stay at the top of the feed, so it waits for its time.
      .filter((post) => Date.parse(post.createdAt) <= this.context.getNowMs())
      // An item's ID is unique only within its feed.
      .map((post) => ({ ...post, id: `${handle}:${post.id}`, accountHandle: handle, accountName: displayName }));
    return { posts, fetchedAtMs: entry.fetchedAtMs };
  }

  getStatus(): ProviderStatus {
    return this.cache.getStatus();
  }

  private async fetchSnapshot(previousSnapshot: RssSnapshot | undefined): Promise<RssSnapshot> {
    const { status, url, headers, body } = await fetchResponse({
      url: this.feedUrl,
      label: 'feedUrl',
      headers: { Accept: ACCEPTED_TYPES, ...previousSnapshot?.validators },
      timeoutMs: this.context.timeoutMs,
    });
    if (status === 304 && previousSnapshot) return previousSnapshot;

    // These parsers are the slowest modules to load, so the start of the backend does not wait for them.
    const [{ decodeBuffer }, { parseRssPosts }] = await Promise.all([
      import('encoding-sniffer'),
      import('./rss-posts'),
    ]);
    const charset = headers.get('content-type')?.match(/charset="?([\w-]+)/i)?.[1];
    const xml = decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });
    const etag = headers.get('etag');
    const lastModified = headers.get('last-modified');
    return {
      posts: parseRssPosts(xml, url),
      validators: {
        ...(etag && { 'If-None-Match': etag }),
        ...(lastModified && { 'If-Modified-Since': lastModified }),
      },
    };
  }
}
