import type { Feed } from '@campus-helper/core/api/feed';
import type { WeatherSnapshot } from '@campus-helper/core/api/weather';
import type { Footprints, MapInfo, MapTheme, ThemedTile } from '@campus-helper/core/api/map';
import type { RouteRequest, RouteResult } from '@campus-helper/core/api/route';
import type { Content } from '@campus-helper/core/content/schema';

export interface MapService {
  getTileUrlTemplate: (mapVersion: string, theme: MapTheme) => string;
  fetchMapInfo: () => Promise<MapInfo>;
  fetchFootprints: (mapVersion: string) => Promise<Footprints>;
  /** Resolves only to a graph that this version of the app can decode. */
  fetchGraph: (mapVersion: string) => Promise<Uint8Array>;
  fetchTile: (mapVersion: string, tile: ThemedTile) => Promise<Uint8Array>;
}

export interface RoutingService {
  fetchRoute: (request: RouteRequest, timeoutMs: number) => Promise<RouteResult>;
}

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
  mapService: MapService;
  routingService: RoutingService;
}
