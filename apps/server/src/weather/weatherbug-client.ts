import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { HOUR_MS } from '@campus-helper/core/time/durations';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { ProviderContext } from '../providers/provider-context';
import { buildProviderUrl, fetchJson, ProviderError } from '../providers/provider-request';
import {
  assertForecastRecent,
  catchOptionalRequest,
  conditionSchema,
  isObservationRecent,
  percentageSchema,
  type Forecast,
  type ForecastPeriod,
  type HalfDayPeriod,
  type Observation,
} from './forecast';
import { describeWeatherBugIcon } from './weatherbug-icons';

/** WeatherBug's terms require this exact line. */
const ATTRIBUTION = 'Powered by WeatherBug';
const HALF_DAY_MS = 12 * HOUR_MS;

const measurement = z.number().nullable().default(null);
// The observation time is UTC without a "Z", which Date.parse would read as the server's local time.
const utcTimestampMs = z.iso
  .datetime({ local: true })
  .transform((text) => DateTime.fromISO(text, { zone: 'utc' }).toMillis());

const observationSchema = z.object({
  observationTimeUtcStr: utcTimestampMs,
  temperature: z.number(),
  feelsLike: measurement,
  windSpeed: measurement,
  humidity: percentageSchema,
  iconCode: measurement,
});

// Version 1 of the endpoint is flat; later versions nest the same fields.
const currentSchema = z.union([
  observationSchema,
  z.object({ observation: observationSchema }).transform((body) => body.observation),
]);

const periodSchema = z.object({
  forecastDateUtcStr: utcTimestampMs,
  temperature: measurement,
  iconCode: measurement,
  precipProbability: percentageSchema,
});

const dailySchema = z.object({
  forecastCreatedUtcStr: utcTimestampMs,
  dailyForecastPeriods: z.array(
    periodSchema.extend({ isNightTimePeriod: z.boolean(), summaryDescription: conditionSchema }),
  ),
});

const hourlySchema = z.object({
  hourlyForecastPeriod: z.array(periodSchema.extend({ description: conditionSchema })),
});

export class WeatherBugClient {
  constructor(
    private readonly options: { baseUrl: string; apiKey: string },
    private readonly context: ProviderContext,
  ) {}

  async fetchForecast(location: Coordinates): Promise<Forecast> {
    const [observation, halfDays, hours] = await Promise.all([
      this.fetchObservation(location),
      this.fetchHalfDays(location),
      catchOptionalRequest(this.fetchHours(location), this.context),
    ]);
    return { observation, halfDays, hours, attribution: ATTRIBUTION };
  }

  private async fetchObservation(location: Coordinates): Promise<Observation> {
    const current = await this.fetchBody('/data/observations/v1/current', location, currentSchema);
    const observedAtMs = current.observationTimeUtcStr;
    if (!isObservationRecent(observedAtMs, this.context.getNowMs())) {
      throw new ProviderError(`the observation is outdated; it was made at ${new Date(observedAtMs).toISOString()}`);
    }
    return {
      observedAtMs,
      tempC: current.temperature,
      feelsC: current.feelsLike,
      windKph: current.windSpeed,
      humidity: current.humidity,
      ...describeWeatherBugIcon(current.iconCode),
    };
  }

  private async fetchHalfDays(location: Coordinates): Promise<HalfDayPeriod[]> {
    const body = await this.fetchBody('/data/forecasts/v1/daily', location, dailySchema);
    assertForecastRecent(body.forecastCreatedUtcStr, this.context.getNowMs());
    return body.dailyForecastPeriods.map((period) => ({
      ...toForecastPeriod(period, period.summaryDescription, HALF_DAY_MS),
      isDaytime: !period.isNightTimePeriod,
    }));
  }

  private async fetchHours(location: Coordinates): Promise<ForecastPeriod[]> {
    const body = await this.fetchBody('/getHourly6DayForecast/data/forecasts/v1/hourly', location, hourlySchema);
    return body.hourlyForecastPeriod.map((period) => toForecastPeriod(period, period.description, HOUR_MS));
  }

  private fetchBody<Body>(path: string, { lat, lon }: Coordinates, schema: z.ZodType<Body>): Promise<Body> {
    // Without verbose=true, the response has abbreviated field names.
    const query = { location: `${lat},${lon}`, locationtype: 'latitudelongitude', units: 'metric', verbose: 'true' };
    return fetchJson(
      {
        url: buildProviderUrl(this.options.baseUrl, path, query),
        label: `GET ${path}`,
        credentialHeaders: { 'Ocp-Apim-Subscription-Key': this.options.apiKey },
        timeoutMs: this.context.timeoutMs,
      },
      schema,
    );
  }
}

function toForecastPeriod(
  period: z.infer<typeof periodSchema>,
  condition: string | null,
  durationMs: number,
): ForecastPeriod {
  const icon = describeWeatherBugIcon(period.iconCode);
  return {
    startMs: period.forecastDateUtcStr,
    endMs: period.forecastDateUtcStr + durationMs,
    tempC: period.temperature,
    condition: condition ?? icon.condition,
    iconCode: icon.iconCode,
    precipPct: period.precipProbability,
  };
}
