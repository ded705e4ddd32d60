import type { WeatherIconCode, WeatherSnapshot } from '@campus-helper/core/api/weather';
import { MINUTE_MS } from '@campus-helper/core/time/durations';

/** The time on each side of sunrise and sunset during which a clear sky has their colors. */
const TWILIGHT_MS = 30 * MINUTE_MS;

type DaytimeSkyName = 'clear-day' | 'cloudy-day' | 'rainy-day' | 'snowy-day' | 'storm';
export type SkyName = DaytimeSkyName | 'twilight' | 'clear-night' | 'cloudy-night';

const DAYTIME_SKY_NAMES: Record<WeatherIconCode, DaytimeSkyName> = {
  clear: 'clear-day',
  'partly-cloudy': 'clear-day',
  wind: 'clear-day',
  hot: 'clear-day',
  cold: 'clear-day',
  unknown: 'clear-day',
  cloudy: 'cloudy-day',
  fog: 'cloudy-day',
  haze: 'cloudy-day',
  drizzle: 'rainy-day',
  rain: 'rainy-day',
  snow: 'snowy-day',
  sleet: 'snowy-day',
  thunderstorm: 'storm',
};

export interface SunEvent {
  kind: 'sunrise' | 'sunset';
  timeMs: number;
}

/** Returns the sunrises and sunsets of the forecast's days, in order. */
export function listSunEvents({ days }: WeatherSnapshot): SunEvent[] {
  return days.flatMap(({ sunriseAt, sunsetAt }): SunEvent[] =>
    sunriseAt === null || sunsetAt === null
      ? []
      : [
          { kind: 'sunrise', timeMs: Date.parse(sunriseAt) },
          { kind: 'sunset', timeMs: Date.parse(sunsetAt) },
        ],
  );
}

/** Follows the clock, because the sun can rise or set while a snapshot is cached. */
export function isDaylightAt(snapshot: WeatherSnapshot, nowMs: number): boolean {
  const nextEvent = listSunEvents(snapshot).find((event) => event.timeMs > nowMs);
  return nextEvent ? nextEvent.kind === 'sunset' : snapshot.isDaylight;
}

export function getSkyName(snapshot: WeatherSnapshot, nowMs: number): SkyName {
  const daytimeName = DAYTIME_SKY_NAMES[snapshot.iconCode];
  const isClear = daytimeName === 'clear-day';
  if (isClear && listSunEvents(snapshot).some(({ timeMs }) => Math.abs(timeMs - nowMs) <= TWILIGHT_MS)) {
    return 'twilight';
  }
  if (daytimeName === 'storm' || isDaylightAt(snapshot, nowMs)) return daytimeName;
  return isClear ? 'clear-night' : 'cloudy-night';
}
