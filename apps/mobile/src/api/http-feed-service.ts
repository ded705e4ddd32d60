import { feedSchema } from '@campus-helper/core/api/feed';
import { getServiceFailure } from '../adapters/service-error';
import type { FeedService } from '../adapters/services';
import type { HttpClient } from './http-client';

export function createHttpFeedService(client: HttpClient): FeedService {
  return {
    async fetchFeed() {
      try {
        return await client.getJson('/v1/feed', feedSchema);
      } catch (error) {
        const failure = getServiceFailure(error);
        if (failure?.kind === 'http' && failure.code === 'no_feed_source') return null;
        throw error;
      }
    },
  };
}
