import type { WeatherDay } from '@campus-helper/core/api/weather';
import type { Campus } from '@campus-helper/core/content/schema';
import { DateTime } from 'luxon';
import { getTimes } from 'suncalc';

export function getSunTimes(date: string, campus: Campus): Pick<WeatherDay, 'sunriseAt' | 'sunsetAt'> {
  const noon = DateTime.fromISO(`${date}T12:00`, { zone: campus.timeZone });
  const { sunrise, sunset } = getTimes(noon.toJSDate(), campus.lat, campus.lon);
  return { sunriseAt: sunrise?.toISOString() ?? null, sunsetAt: sunset?.toISOString() ?? null };
}

export function isSunUp(timeMs: number, campus: Campus): boolean {
  const { sunrise, sunset, alwaysUp = false } = getTimes(new Date(timeMs), campus.lat, campus.lon);
  return sunrise && sunset ? sunrise.getTime() <= timeMs && timeMs < sunset.getTime() : alwaysUp;
}
