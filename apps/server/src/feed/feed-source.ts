import type { Feed } from '@campus-helper/core/api/feed';
import type { FeedAccount } from '@campus-helper/core/content/schema';
import type { ProviderContext } from '../providers/provider-context';
import type { ProviderEndpoint } from '../providers/provider-endpoint';
import { selectNewestPosts } from './post-list';
import { RssReader } from './rss-reader';
import { XClient } from './x-client';
import { XReader } from './x-reader';
import { readXState } from './x-state';

export interface FeedSource extends ProviderEndpoint {
  hasReadableAccount(): boolean;
  /** Resolves to null until an account has been read. */
  getFeed(): Promise<Feed | null>;
}

interface FeedSourceOptions {
  /** Called on every read, so that a content update takes effect without a restart. */
  getAccounts: () => FeedAccount[];
  xBaseUrl: string;
  xBearerToken?: string | undefined;
  xStatePath: string;
}

/** Merges the RSS or Atom feed of each account that has a `feedUrl` with the X posts of the other accounts. */
export async function openFeedSource(options: FeedSourceOptions, context: ProviderContext): Promise<FeedSource> {
  const { getAccounts, xBaseUrl, xBearerToken, xStatePath } = options;
  const xReader = xBearerToken
    ? new XReader(
        {
          client: new XClient({ baseUrl: xBaseUrl, bearerToken: xBearerToken }, context),
          getAccounts: () => getAccounts().filter((account) => !account.feedUrl),
          state: await readXState(xStatePath, context.logger),
          statePath: xStatePath,
        },
        context,
      )
    : null;
  const rssReadersByHandle = new Map<string, RssReader>();

  function getRssReader({ handle, feedUrl }: FeedAccount): RssReader | undefined {
    if (!feedUrl) return undefined;
    if (rssReadersByHandle.get(handle)?.feedUrl !== feedUrl) {
      rssReadersByHandle.set(handle, new RssReader(handle, feedUrl, context));
    }
    return rssReadersByHandle.get(handle);
  }

  return {
    hasReadableAccount: () => getAccounts().some((account) => xReader !== null || Boolean(account.feedUrl)),

    async getFeed() {
      const rssReads = getAccounts().flatMap((account) => getRssReader(account)?.readPosts(account) ?? []);
      const postLists = (await Promise.all([xReader?.readPosts(), ...rssReads])).filter((list) => list != null);
      if (postLists.length === 0) return null;
      return {
        posts: selectNewestPosts(postLists.flatMap((list) => list.posts)),
        fetchedAt: new Date(Math.max(...postLists.map((list) => list.fetchedAtMs))).toISOString(),
        isSample: false,
      };
    },

    listStatuses: () => [
      xReader?.getStatus() ?? { name: 'x', state: 'not_configured' },
      ...getAccounts().flatMap((account) => getRssReader(account)?.getStatus() ?? []),
    ],
  };
}
