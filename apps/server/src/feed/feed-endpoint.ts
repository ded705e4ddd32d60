import { join } from 'node:path';
import { ApiError } from '../api-error';
import { createProviderContext } from '../providers/provider-context';
import { registerSharedJsonRoute, type RegisterProviderEndpoint } from '../providers/provider-endpoint';
import { openFeedSource } from './feed-source';

export const registerFeedEndpoint: RegisterProviderEndpoint = async (server, contentStore, config) => {
  const source = await openFeedSource(
    {
      getAccounts: () => contentStore.getContent().feedAccounts,
      xBaseUrl: config.xBaseUrl ?? 'https://api.x.com',
      xBearerToken: config.xBearerToken,
      xStatePath: join(config.stateDirectory, 'x-feed.json'),
    },
    createProviderContext(server.log),
  );

  registerSharedJsonRoute(server, '/v1/feed', async () => {
    if (!source.hasReadableAccount()) {
      throw new ApiError(503, 'no_feed_source', 'No feed account has a feedUrl or can be read from X.');
    }
    const feed = await source.getFeed();
    if (feed) return feed;
    throw new ApiError(503, 'feed_unavailable', 'No feed account has been read successfully yet.');
  });
  return source;
};
