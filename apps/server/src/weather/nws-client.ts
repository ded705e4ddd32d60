import { setTimeout as delay } from 'node:timers/promises';
import { ALERT_SEVERITIES, type WeatherAlert } from '@campus-helper/core/api/weather';
import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { DAY_MS } from '@campus-helper/core/time/durations';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';
import type { ProviderContext } from '../providers/provider-context';
import { buildProviderUrl, fetchJson, ProviderError, ProviderStatusError } from '../providers/provider-request';
import {
  assertForecastRecent,
  catchOptionalRequest,
  findCurrentPeriod,
  isObservationRecent,
  type Forecast,
  type Observation,
} from './forecast';
import {
  alertsSchema,
  forecastSchema,
  observationsSchema,
  pointSchema,
  stationsSchema,
  type NwsAlert,
  type NwsPeriod,
} from './nws-schemas';

const ATTRIBUTION = 'National Weather Service';
const STATION_COUNT = 3;
/** A station's newest records are often incomplete while they pass quality control. */
const OBSERVATIONS_PER_STATION = 6;
const GRID_RETRY_DELAY_MS = 250;

/** Reads api.weather.gov. Every path is built on `baseUrl`; the absolute URLs inside a response are never used. */
export class NwsClient {
  private readonly gridPathCache = new LRUCache<string, string>({
    max: 1,
    ttl: DAY_MS,
    fetchMethod: (point) => this.fetchGridPath(point),
  });

  constructor(
    private readonly baseUrl: string,
    private readonly context: ProviderContext,
  ) {}

  async fetchForecast(location: Coordinates): Promise<Forecast> {
    const gridPath = await this.gridPathCache.forceFetch(formatPoint(location));
    const [halfDays, hours, observations] = await Promise.all([
      this.fetchPeriods(`${gridPath}/forecast`),
      catchOptionalRequest(this.fetchPeriods(`${gridPath}/forecast/hourly`), this.context),
      catchOptionalRequest(this.fetchNearbyObservations(gridPath), this.context),
    ]);
    const observation = observations[0] ?? estimateObservation(hours, this.context.getNowMs());
    return { observation, halfDays, hours, attribution: ATTRIBUTION };
  }

  async fetchAlerts(location: Coordinates): Promise<WeatherAlert[]> {
    const alerts = await this.fetchBody('/alerts/active', { point: formatPoint(location) }, alertsSchema);
    return alerts
      .filter((alert) => alert.status === 'Actual' && alert.messageType !== 'Cancel')
      .map(toWeatherAlert)
      .sort((first, second) => ALERT_SEVERITIES.indexOf(first.severity) - ALERT_SEVERITIES.indexOf(second.severity));
  }

  private async fetchGridPath(point: string): Promise<string> {
    const { properties } = await this.fetchBody(`/points/${point}`, {}, pointSchema);
    return `/gridpoints/${properties.gridId}/${properties.gridX},${properties.gridY}`;
  }

  private async fetchPeriods(path: string): Promise<NwsPeriod[]> {
    // With units=si, temperatures are rounded to whole degrees Celsius, which can shift Fahrenheit by a degree.
    const fetchGrid = () => this.fetchBody(path, { units: 'us' }, forecastSchema);
    const { properties } = await fetchGrid().catch(async (error: unknown) => {
      // Grid forecasts fail intermittently, and a second attempt often succeeds.
      if (!(error instanceof ProviderStatusError) || error.response.status < 500) throw error;
      await delay(GRID_RETRY_DELAY_MS);
      return fetchGrid();
    });
    assertForecastRecent(properties.updateTime, this.context.getNowMs());
    return properties.periods;
  }

  /** Returns the usable observations, nearest station first. */
  private async fetchNearbyObservations(gridPath: string): Promise<Observation[]> {
    const stations = await this.fetchBody(`${gridPath}/stations`, { limit: `${STATION_COUNT}` }, stationsSchema);
    const requests = stations
      .slice(0, STATION_COUNT)
      .map((station) => catchOptionalRequest(this.fetchStationObservations(station.stationIdentifier), this.context));
    return (await Promise.all(requests)).flat();
  }

  /** Returns the recent observations that have a temperature: the most complete first, then the newest. */
  private async fetchStationObservations(stationId: string): Promise<Observation[]> {
    const query = { limit: `${OBSERVATIONS_PER_STATION}` };
    const records = await this.fetchBody(`/stations/${stationId}/observations`, query, observationsSchema);
    return records
      .flatMap(({ tempC, ...record }) => (tempC === null ? [] : [{ ...record, tempC }]))
      .filter((observation) => isObservationRecent(observation.observedAtMs, this.context.getNowMs()))
      .sort(
        (first, second) =>
          countMissingValues(first) - countMissingValues(second) || second.observedAtMs - first.observedAtMs,
      );
  }

  private fetchBody<Body>(path: string, query: Record<string, string>, schema: z.ZodType<Body>): Promise<Body> {
    return fetchJson(
      {
        url: buildProviderUrl(this.baseUrl, path, query),
        label: `GET ${path}`,
        headers: { Accept: 'application/geo+json' },
        timeoutMs: this.context.timeoutMs,
      },
      schema,
    );
  }
}

/** The API accepts at most four decimals. */
function formatPoint({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(4))).join(',');
}

function countMissingValues({ condition, windKph, humidity }: Observation): number {
  return [condition, windKph, humidity].filter((value) => value === null).length;
}

/** Stands in for an observation when no station has a recent one. */
function estimateObservation(hours: NwsPeriod[], nowMs: number): Observation {
  const hour = findCurrentPeriod(hours, nowMs);
  if (hour?.tempC == null) throw new ProviderError('neither a station nor the hourly forecast has a temperature');
  const { startMs, tempC, condition, iconCode, humidity } = hour;
  return { observedAtMs: startMs, tempC, feelsC: null, condition, iconCode, windKph: null, humidity };
}

function toWeatherAlert(alert: NwsAlert): WeatherAlert {
  return {
    id: alert.id,
    event: alert.event,
    severity: alert.severity,
    headline: alert.headline ?? null,
    description: unwrapLines(alert.description ?? ''),
    instruction: alert.instruction ? unwrapLines(alert.instruction) : null,
    attribution: ATTRIBUTION,
    startsAt: new Date(alert.onset ?? alert.effective).toISOString(),
    endsAt: new Date(alert.ends ?? alert.expires).toISOString(),
  };
}

/** Removes the hard line breaks inside a paragraph, except before a list item. */
function unwrapLines(text: string): string {
  return text.trim().replace(/(?<!\n)\n(?!\n|[-*] )/g, ' ');
}
