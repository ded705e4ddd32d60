import type { WeatherAlert, WeatherIconCode, WeatherSnapshot } from '@campus-helper/core/api/weather';
import type { Campus } from '@campus-helper/core/content/schema';
import type { DateTime } from 'luxon';
import { buildSnapshot } from '../../apps/server/src/weather/build-snapshot';
import type { ForecastPeriod, HalfDayPeriod } from '../../apps/server/src/weather/forecast';

const ATTRIBUTION = 'Sample weather, not a forecast';
const DAILY_AMPLITUDE_C = 4.5;
const WARMEST_HOUR = 15;
const WARMEST_DAY_OF_YEAR = 200;
const WIND_KPH = 14;

interface Sky {
  condition: string;
  iconCode: WeatherIconCode;
  precipPct: number;
}

const CLEAR: Sky = { condition: 'Clear', iconCode: 'clear', precipPct: 0 };
const SUNNY: Sky = { ...CLEAR, condition: 'Sunny' };
const PARTLY_CLOUDY: Sky = { condition: 'Partly cloudy', iconCode: 'partly-cloudy', precipPct: 10 };
const CLOUDY: Sky = { condition: 'Cloudy', iconCode: 'cloudy', precipPct: 20 };
const RAIN: Sky = { condition: 'Rain', iconCode: 'rain', precipPct: 70 };
const SNOW: Sky = { condition: 'Snow showers', iconCode: 'snow', precipPct: 50 };
const STORMS: Sky = { condition: 'Thunderstorms', iconCode: 'thunderstorm', precipPct: 60 };

const HOURLY_SKIES = [PARTLY_CLOUDY, CLEAR, CLEAR, PARTLY_CLOUDY, CLOUDY, PARTLY_CLOUDY, PARTLY_CLOUDY, CLEAR];
/** Each day's departure from the seasonal temperature, from today on. */
const DAILY_OFFSETS_C = [0, 2.5, 1, -5, -5.5, -1.5, 2.5];

/** Invents weather that suits the campus's latitude and the season. `now` is in the campus time zone. */
export function buildSampleWeather(campus: Campus, now: DateTime): WeatherSnapshot {
  const meanC = getSeasonalMeanC(campus, now);
  const tempC = getHourlyTempC(meanC, now);
  const observation = {
    observedAtMs: now.minus({ minutes: 10 + (now.minute % 5) }).toMillis(),
    tempC,
    feelsC: tempC < 15 ? tempC - 2.5 : tempC + 1,
    condition: PARTLY_CLOUDY.condition,
    iconCode: PARTLY_CLOUDY.iconCode,
    windKph: WIND_KPH,
    humidity: 52,
  };
  const forecast = {
    observation,
    hours: buildHours(meanC, now),
    halfDays: buildHalfDays(meanC, now),
    attribution: ATTRIBUTION,
  };
  return { ...buildSnapshot(forecast, { campus, nowMs: now.toMillis() }), alerts: [buildAlert(now)], isSample: true };
}

function getSeasonalMeanC({ lat }: Campus, now: DateTime): number {
  const annualMeanC = 28 - 0.38 * Math.abs(lat);
  // A negative latitude reverses the seasons.
  return annualMeanC + 0.3 * lat * Math.cos((2 * Math.PI * (now.ordinal - WARMEST_DAY_OF_YEAR)) / 365);
}

function getHourlyTempC(meanC: number, time: DateTime): number {
  return meanC + DAILY_AMPLITUDE_C * Math.cos((2 * Math.PI * (time.hour - WARMEST_HOUR)) / 24);
}

function buildHours(meanC: number, now: DateTime): ForecastPeriod[] {
  return [...HOURLY_SKIES, ...HOURLY_SKIES, ...HOURLY_SKIES].map((sky, index) => {
    const start = now.startOf('hour').plus({ hours: index });
    return { ...sky, ...getTimeRange(start, 1), tempC: getHourlyTempC(meanC, start) };
  });
}

function buildHalfDays(meanC: number, now: DateTime): HalfDayPeriod[] {
  const skies = [PARTLY_CLOUDY, SUNNY, RAIN, meanC < 8 ? SNOW : STORMS, CLOUDY, SUNNY, PARTLY_CLOUDY];
  return skies.flatMap((sky, index) => {
    const morning = now.startOf('day').plus({ days: index }).set({ hour: 6 });
    const dayMeanC = meanC + (DAILY_OFFSETS_C[index] ?? 0);
    const amplitudeC = DAILY_AMPLITUDE_C + (sky === SUNNY ? 1.5 : 0) - (sky.precipPct >= 50 ? 1.5 : 0);
    return [
      { ...sky, ...getTimeRange(morning, 12), isDaytime: true, tempC: dayMeanC + amplitudeC },
      { ...sky, ...getTimeRange(morning.set({ hour: 18 }), 12), isDaytime: false, tempC: dayMeanC - amplitudeC },
    ];
  });
}

function getTimeRange(start: DateTime, hourCount: number): Pick<ForecastPeriod, 'startMs' | 'endMs'> {
  return { startMs: start.toMillis(), endMs: start.plus({ hours: hourCount }).toMillis() };
}

function buildAlert(now: DateTime): WeatherAlert {
  const start = now.startOf('hour');
  return {
    id: 'sample-wind-advisory',
    event: 'Wind Advisory',
    severity: 'moderate',
    headline: 'Sample alert: strong gusts across campus',
    description:
      'West winds with gusts of up to 45 mph are expected in open areas.\n\nGusts can blow down small branches and move light objects.',
    instruction: 'Take care on a bike or a scooter, and secure outdoor furniture.',
    attribution: 'Sample alert',
    startsAt: start.toJSDate().toISOString(),
    endsAt: start.plus({ hours: 6 }).toJSDate().toISOString(),
  };
}
