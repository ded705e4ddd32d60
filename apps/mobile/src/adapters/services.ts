import type { Feed } from '@campus-helper/core/api/feed';
import type { WeatherSnapshot } from '@campus-helper/core/api/weather';
import type { Content } from '@campus-helper/core/content/schema';

export type ContentDownload = { kind: 'unchanged' } | { kind: 'changed'; content: Content; etag: string | null };

export interface ContentService {
  /** `cachedEtag` identifies the copy on the device, if there is one. */
  fetchContent: (cachedEtag: string | null) => Promise<ContentDownload>;
}

export interface FeedService {
  /** Resolves to null when the campus has no feed source. */
  fetchFeed: () => Promise<Feed | null>;
}

export interface WeatherService {
  fetchWeather: () => Promise<WeatherSnapshot>;
}

/** The backend's services. Each method rejects with a `ServiceError`. */
export interface Services {
  contentService: ContentService;
  feedService: FeedService;
  weatherService: WeatherService;
}
