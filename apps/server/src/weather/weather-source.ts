import { WEATHER_MAX_AGE_MS, WEATHER_STALE_AGE_MS, type WeatherSnapshot } from '@campus-helper/core/api/weather';
import type { Campus } from '@campus-helper/core/content/schema';
import { isCacheStale } from '@campus-helper/core/time/cache-age';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { ProviderCache, type CacheEntry } from '../providers/provider-cache';
import type { ProviderContext } from '../providers/provider-context';
import type { ProviderEndpoint } from '../providers/provider-endpoint';
import { buildSnapshot, type ForecastSnapshot } from './build-snapshot';
import { NwsClient } from './nws-client';
import { WeatherBugClient } from './weatherbug-client';

const ALERT_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export interface WeatherSource extends ProviderEndpoint {
  /** Resolves to null when there is no forecast younger than `WEATHER_MAX_AGE_MS`. */
  getSnapshot(): Promise<WeatherSnapshot | null>;
}

interface WeatherSourceOptions {
  getCampus: () => Campus;
  nwsBaseUrl: string;
  weatherBugBaseUrl: string;
  weatherBugApiKey?: string | undefined;
}

/** Reads WeatherBug when it has a key and works, and the National Weather Service otherwise and for alerts. */
export function createWeatherSource(options: WeatherSourceOptions, context: ProviderContext): WeatherSource {
  const { getCampus, weatherBugBaseUrl, weatherBugApiKey } = options;
  const nwsClient = new NwsClient(options.nwsBaseUrl, context);

  const weatherBugCache = weatherBugApiKey
    ? createForecastCache(
        'weatherbug',
        new WeatherBugClient({ baseUrl: weatherBugBaseUrl, apiKey: weatherBugApiKey }, context),
      )
    : null;
  const nwsCache = createForecastCache('nws', nwsClient);
  const alertCache = new ProviderCache(
    {
      name: 'nws-alerts',
      refreshIntervalMs: ALERT_REFRESH_INTERVAL_MS,
      fetchValue: () => nwsClient.fetchAlerts(getCampus()),
    },
    context,
  );

  function createForecastCache(name: string, client: NwsClient | WeatherBugClient) {
    return new ProviderCache<ForecastSnapshot>(
      {
        name,
        refreshIntervalMs: WEATHER_STALE_AGE_MS,
        maxAgeMs: WEATHER_MAX_AGE_MS,
        fetchValue: async (nowMs, previousSnapshot) => {
          const campus = getCampus();
          return buildSnapshot(await client.fetchForecast(campus), { campus, nowMs, previousSnapshot });
        },
      },
      context,
    );
  }

  async function readForecast(): Promise<CacheEntry<ForecastSnapshot> | null> {
    const weatherBugEntry = await weatherBugCache?.readEntry();
    if (!weatherBugEntry) return nwsCache.readEntry();
    if (!isCacheStale(weatherBugEntry.fetchedAtMs, context.getNowMs(), WEATHER_STALE_AGE_MS)) return weatherBugEntry;

    const nwsEntry = await nwsCache.readEntry();
    return nwsEntry && nwsEntry.fetchedAtMs > weatherBugEntry.fetchedAtMs ? nwsEntry : weatherBugEntry;
  }

  return {
    async getSnapshot() {
      const [forecastEntry, alertEntry] = await Promise.all([readForecast(), alertCache.readEntry()]);
      if (!forecastEntry) return null;
      const alerts = alertEntry?.value.filter((alert) => Date.parse(alert.endsAt) > context.getNowMs()) ?? [];
      return { ...forecastEntry.value, alerts, isSample: false };
    },

    listStatuses: () => [
      weatherBugCache?.getStatus() ?? { name: 'weatherbug', state: 'not_configured' },
      nwsCache.getStatus(),
      alertCache.getStatus(),
    ],
  };
}
