import type { Services } from '../adapters/services';
import type { HttpClient } from './http-client';
import { createHttpContentService } from './http-content-service';
import { createHttpFeedService } from './http-feed-service';
import { createHttpWeatherService } from './http-weather-service';
import { createHttpMapService } from './http-map-service';
import { createHttpRoutingService } from './http-routing-service';

export function createHttpServices(client: HttpClient): Services {
  return {
    contentService: createHttpContentService(client),
    feedService: createHttpFeedService(client),
    weatherService: createHttpWeatherService(client),
    mapService: createHttpMapService(client),
    routingService: createHttpRoutingService(client),
  };
}
