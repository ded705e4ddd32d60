import type { WeatherAlert, WeatherDay, WeatherHour, WeatherSnapshot } from '@campus-helper/core/api/weather';
import { HOUR_MS } from '@campus-helper/core/time/durations';
import { listDates } from '@campus-helper/core/time/iso-date';

function buildWeatherHour(overrides: Partial<WeatherHour> = {}): WeatherHour {
  return {
    startsAt: '2026-12-02T18:00:00.000Z',
    tempC: 8,
    condition: 'Partly cloudy',
    iconCode: 'partly-cloudy',
    precipPct: 0,
    isDaylight: true,
    ...overrides,
  };
}

export function buildWeatherDay(overrides: Partial<WeatherDay> = {}): WeatherDay {
  const date = overrides.date ?? '2026-12-02';
  return {
    date,
    highC: 10,
    lowC: 0,
    condition: 'Sunny',
    iconCode: 'clear',
    precipPct: 10,
    sunriseAt: `${date}T12:15:00.000Z`,
    sunsetAt: `${date}T21:45:00.000Z`,
    ...overrides,
  };
}

export function buildWeatherAlert(overrides: Partial<WeatherAlert> = {}): WeatherAlert {
  return {
    id: 'wind-advisory',
    event: 'Wind Advisory',
    severity: 'moderate',
    headline: 'Wind Advisory until 10 PM',
    description: 'West winds of 25 to 35 mph are expected.',
    instruction: 'Secure outdoor objects.',
    attribution: 'National Weather Service',
    startsAt: '2026-12-02T17:00:00.000Z',
    endsAt: '2026-12-03T03:00:00.000Z',
    ...overrides,
  };
}

/** By default, the snapshot of 2026-12-02 at 13:30 on campus. */
export function buildWeatherSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  const firstHourMs = Date.parse('2026-12-02T18:00:00Z');
  return {
    fetchedAt: '2026-12-02T18:30:00.000Z',
    observedAt: '2026-12-02T18:20:00.000Z',
    tempC: 8,
    feelsC: 5,
    condition: 'Partly cloudy',
    iconCode: 'partly-cloudy',
    windKph: 14,
    humidity: 52,
    isDaylight: true,
    hours: Array.from({ length: 24 }, (_, index) =>
      buildWeatherHour({ startsAt: new Date(firstHourMs + index * HOUR_MS).toISOString() }),
    ),
    days: listDates('2026-12-02', 7).map((date) => buildWeatherDay({ date })),
    alerts: [],
    attribution: 'Powered by WeatherBug',
    isSample: false,
    ...overrides,
  };
}
