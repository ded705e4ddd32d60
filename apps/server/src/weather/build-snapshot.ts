import {
  FORECAST_DAY_COUNT,
  FORECAST_HOUR_COUNT,
  type WeatherDay,
  type WeatherHour,
  type WeatherSnapshot,
} from '@campus-helper/core/api/weather';
import type { Campus } from '@campus-helper/core/content/schema';
import { addDays, listDates } from '@campus-helper/core/time/iso-date';
import { DateTime } from 'luxon';
import { ProviderError } from '../providers/provider-request';
import { findCurrentPeriod, type Forecast, type ForecastPeriod, type HalfDayPeriod } from './forecast';
import { getSunTimes, isSunUp } from './sun';

export type ForecastSnapshot = Omit<WeatherSnapshot, 'alerts' | 'isSample'>;

interface SnapshotContext {
  campus: Campus;
  nowMs: number;
  /** The same provider's last snapshot. It supplies today's high once the daytime period has left the forecast. */
  previousSnapshot?: ForecastSnapshot;
}

export function buildSnapshot(forecast: Forecast, context: SnapshotContext): ForecastSnapshot {
  const { campus, nowMs } = context;
  if (!forecast.halfDays.some((period) => period.endMs > nowMs)) {
    throw new ProviderError('the forecast has no current or future period');
  }

  const { observedAtMs, condition, iconCode, ...measurements } = forecast.observation;
  const currentPeriod = findCurrentPeriod([...forecast.hours, ...forecast.halfDays], nowMs);
  const today = formatDate(DateTime.fromMillis(nowMs, { zone: campus.timeZone }));
  return {
    fetchedAt: new Date(nowMs).toISOString(),
    observedAt: new Date(observedAtMs).toISOString(),
    ...measurements,
    condition: condition ?? currentPeriod?.condition ?? null,
    iconCode: iconCode === 'unknown' && currentPeriod ? currentPeriod.iconCode : iconCode,
    isDaylight: isSunUp(nowMs, campus),
    hours: forecast.hours
      .filter((hour) => hour.endMs > nowMs)
      .slice(0, FORECAST_HOUR_COUNT)
      .map((hour) => buildHour(hour, campus)),
    days: listDates(today, FORECAST_DAY_COUNT).map((date) => buildDay(date, forecast.halfDays, context)),
    attribution: forecast.attribution,
  };
}

function buildHour(period: ForecastPeriod, campus: Campus): WeatherHour {
  const { startMs, tempC, condition, iconCode, precipPct } = period;
  const startsAt = new Date(startMs).toISOString();
  return { startsAt, tempC, condition, iconCode, precipPct, isDaylight: isSunUp(startMs, campus) };
}

function buildDay(date: string, halfDays: HalfDayPeriod[], context: SnapshotContext): WeatherDay {
  const { campus, nowMs, previousSnapshot } = context;
  const periods = halfDays.filter((period) => getPeriodDate(period, campus) === date);
  const remainingPeriods = periods.filter((period) => period.endMs > nowMs);
  const precipPcts = remainingPeriods.flatMap((period) => period.precipPct ?? []);
  const daytimePeriod = periods.find((period) => period.isDaytime);
  const previousHighC = previousSnapshot?.days.find((day) => day.date === date)?.highC ?? null;
  return {
    date,
    highC: daytimePeriod ? daytimePeriod.tempC : previousHighC,
    lowC: periods.find((period) => !period.isDaytime)?.tempC ?? null,
    condition: remainingPeriods[0]?.condition ?? null,
    iconCode: remainingPeriods[0]?.iconCode ?? 'unknown',
    precipPct: precipPcts.length > 0 ? Math.max(...precipPcts) : null,
    ...getSunTimes(date, campus),
  };
}

/** A night belongs to the date of its evening, also when the period that remains of it starts after midnight. */
function getPeriodDate(period: HalfDayPeriod, campus: Campus): string {
  const start = DateTime.fromMillis(period.startMs, { zone: campus.timeZone });
  return !period.isDaytime && start.hour < 12 ? addDays(formatDate(start), -1) : formatDate(start);
}

function formatDate(time: DateTime): string {
  return time.toFormat('yyyy-MM-dd');
}
