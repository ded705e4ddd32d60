import { FEED_STALE_AGE_MS, type Feed } from '@campus-helper/core/api/feed';
import { useAdapters } from '../../adapters/adapters';
import { getProviderTimeMs } from '../provider-time';
import { useCachedResource } from '../use-cached-resource';
import { selectNewestPosts } from './newest-posts';

/** Each download replaces the cached posts, so that a post that its author deleted disappears. */
export function useFeed({ isActive }: { isActive: boolean }) {
  const { feedService } = useAdapters();

  async function downloadFeed(): Promise<Feed | null> {
    const feed = await feedService.fetchFeed();
    return feed && { ...feed, posts: selectNewestPosts(feed.posts) };
  }

  const { entry, ...status } = useCachedResource({
    key: 'feed',
    maxAgeMs: FEED_STALE_AGE_MS,
    download: downloadFeed,
    isActive,
  });
  const feed = entry?.value ?? null;
  return {
    ...status,
    feed,
    updatedAtMs: entry && feed && getProviderTimeMs({ ...entry, value: feed }),
    hasNoSource: entry !== null && feed === null,
  };
}

export type FeedState = ReturnType<typeof useFeed>;
