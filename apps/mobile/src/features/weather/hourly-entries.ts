import type { WeatherHour, WeatherSnapshot } from '@campus-helper/core/api/weather';
import { HOUR_MS } from '@campus-helper/core/time/durations';
import { isDaylightAt, listSunEvents, type SunEvent } from './sky';

export type HourlyEntry = { kind: 'hour'; timeMs: number; isNow: boolean; hour: WeatherHour } | SunEvent;

/** Returns the hours that have not ended, with the sunrise and the sunset between them. */
export function listHourlyEntries(snapshot: WeatherSnapshot, nowMs: number): HourlyEntry[] {
  const { tempC, condition, iconCode } = snapshot;
  const observation = { tempC, condition, iconCode, isDaylight: isDaylightAt(snapshot, nowMs) };
  const isObservationCurrent = nowMs - Date.parse(snapshot.fetchedAt) < HOUR_MS;

  const hourEntries = snapshot.hours.flatMap((hour): HourlyEntry[] => {
    const timeMs = Date.parse(hour.startsAt);
    if (timeMs + HOUR_MS <= nowMs) return [];
    const isNow = timeMs <= nowMs;
    // "Now" agrees with the large temperature above it, until the forecast is the better estimate.
    return [{ kind: 'hour', timeMs, isNow, hour: isNow && isObservationCurrent ? { ...hour, ...observation } : hour }];
  });
  const lastHourMs = hourEntries.at(-1)?.timeMs ?? nowMs;
  const sunEvents = listSunEvents(snapshot).filter(({ timeMs }) => timeMs > nowMs && timeMs < lastHourMs);
  return [...hourEntries, ...sunEvents].sort((first, second) => first.timeMs - second.timeMs);
}
