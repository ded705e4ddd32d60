import { WEATHER_MAX_AGE_MS, WEATHER_STALE_AGE_MS, type WeatherSnapshot } from '@campus-helper/core/api/weather';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { useAdapters } from '../../adapters/adapters';
import type { CacheEntry } from '../../database/cache-database';
import { getProviderTimeMs } from '../provider-time';
import { useCachedResource, type CachedResource } from '../use-cached-resource';
import { useClockValue } from '../use-clock';

/** The shortest time between downloads, for a backend that can only serve a stale snapshot. */
const MIN_DOWNLOAD_INTERVAL_MS = 5 * MINUTE_MS;

export interface Weather {
  snapshot: WeatherSnapshot;
  updatedAtMs: number;
}

export type WeatherDownload = Pick<CachedResource<WeatherSnapshot>, 'error' | 'isDownloading' | 'refresh'>;

/** The time that the snapshot spent in the backend's cache counts toward its 30 minutes. */
function getEntryMaxAgeMs(entry: CacheEntry<WeatherSnapshot>): number {
  const ageAtDownloadMs = entry.fetchedAtMs - getProviderTimeMs(entry);
  return Math.max(WEATHER_STALE_AGE_MS - ageAtDownloadMs, MIN_DOWNLOAD_INTERVAL_MS);
}

/** `weather` is null when there is no snapshot under 24 hours old. */
export function useWeather({ isActive }: { isActive: boolean }) {
  const { weatherService } = useAdapters();
  const { entry, isLoading, ...download } = useCachedResource({
    key: 'weather',
    maxAgeMs: getEntryMaxAgeMs,
    download: weatherService.fetchWeather,
    isActive,
  });
  const weather: Weather | null = entry && { snapshot: entry.value, updatedAtMs: getProviderTimeMs(entry) };
  // The difference is negative after the clock has moved back.
  const isExpired = useClockValue((nowMs) => !!weather && Math.abs(nowMs - weather.updatedAtMs) >= WEATHER_MAX_AGE_MS);
  return {
    weather: isExpired ? null : weather,
    isLoading: isLoading || (isExpired && download.isDownloading),
    download,
  };
}
