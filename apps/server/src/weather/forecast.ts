import type { WeatherIconCode } from '@campus-helper/core/api/weather';
import { DAY_MS, HOUR_MS } from '@campus-helper/core/time/durations';
import { z } from 'zod';
import type { ProviderContext } from '../providers/provider-context';
import { ProviderError } from '../providers/provider-request';

// Both providers have been seen to serve observations and forecasts that are days old with HTTP 200.
const MAX_OBSERVATION_AGE_MS = 2 * HOUR_MS;
const MAX_FORECAST_AGE_MS = DAY_MS;

export interface Observation {
  observedAtMs: number;
  tempC: number;
  feelsC: number | null;
  condition: string | null;
  iconCode: WeatherIconCode;
  windKph: number | null;
  humidity: number | null;
}

export interface ForecastPeriod {
  startMs: number;
  endMs: number;
  tempC: number | null;
  condition: string | null;
  iconCode: WeatherIconCode;
  precipPct: number | null;
}

/** `tempC` is the high of a daytime period, and the low of a night. */
export interface HalfDayPeriod extends ForecastPeriod {
  isDaytime: boolean;
}

/** A provider's data in metric units, with its periods in chronological order. */
export interface Forecast {
  observation: Observation;
  hours: ForecastPeriod[];
  halfDays: HalfDayPeriod[];
  attribution: string;
}

/** Parses an ISO 8601 timestamp with an offset into epoch milliseconds. */
export const timestampMsSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

/** A value that is absent or out of range becomes null, never 0. */
export const percentageSchema = z.number().min(0).max(100).transform(Math.round).nullable().catch(null);

/**
 * Turns "30% Chance of Rain then Sunny" into "Chance of rain". That percentage can disagree with the period's own,
 * and the icon shows only the first condition.
 */
export const conditionSchema = z
  .string()
  .nullish()
  .transform((text) => {
    const condition = text?.replace(/^\d+%| then .*/g, '').trim();
    return condition ? condition.charAt(0).toUpperCase() + condition.slice(1).toLowerCase() : null;
  });

export function isObservationRecent(observedAtMs: number, nowMs: number): boolean {
  return nowMs - observedAtMs < MAX_OBSERVATION_AGE_MS;
}

export function assertForecastRecent(issuedAtMs: number, nowMs: number): void {
  if (nowMs - issuedAtMs < MAX_FORECAST_AGE_MS) return;
  throw new ProviderError(`the forecast is outdated; it was issued at ${new Date(issuedAtMs).toISOString()}`);
}

export function findCurrentPeriod<Period extends ForecastPeriod>(periods: Period[], nowMs: number): Period | undefined {
  return periods.find((period) => period.startMs <= nowMs && nowMs < period.endMs);
}

/** Logs a failed request for data that the forecast can do without, and returns no items for it. */
export async function catchOptionalRequest<Item>(request: Promise<Item[]>, context: ProviderContext): Promise<Item[]> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    context.logger.warn(error.message);
    return [];
  }
}
