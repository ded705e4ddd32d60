import type { FeedService, WeatherService } from '../../apps/mobile/src/adapters/services';
import { buildFeed } from '../builders/feed';
import { buildWeatherSnapshot } from '../builders/weather';

export function createFixedWeatherService(snapshot = buildWeatherSnapshot()): WeatherService {
  return { fetchWeather: async () => snapshot };
}

export function createFixedFeedService(feed = buildFeed()): FeedService {
  return { fetchFeed: async () => feed };
}
