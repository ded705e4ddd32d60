import { expect, test } from 'vitest';
import { parseCampusTime } from '../../../../../test/builders/content';
import { buildWeatherDay, buildWeatherSnapshot } from '../../../../../test/builders/weather';
import { getSkyName } from './sky';

// The builder's sun rises at 07:15 and sets at 16:45.
test.each([
  ['clear', '2026-12-02T13:30', 'clear-day'],
  ['clear', '2026-12-02T16:30', 'twilight'],
  ['clear', '2026-12-02T19:00', 'clear-night'],
  ['clear', '2026-12-03T09:00', 'clear-day'],
  ['fog', '2026-12-02T13:30', 'cloudy-day'],
  ['rain', '2026-12-02T16:30', 'rainy-day'],
  ['rain', '2026-12-02T19:00', 'cloudy-night'],
  ['snow', '2026-12-02T13:30', 'snowy-day'],
  ['thunderstorm', '2026-12-02T19:00', 'storm'],
] as const)('shows %s at %s as %s', (iconCode, time, expectedName) => {
  expect(getSkyName(buildWeatherSnapshot({ iconCode }), parseCampusTime(time).toMillis())).toBe(expectedName);
});

test("uses the snapshot's daylight where the sun neither rises nor sets", () => {
  const days = [buildWeatherDay({ sunriseAt: null, sunsetAt: null })];
  const snapshot = buildWeatherSnapshot({ days, isDaylight: false });

  expect(getSkyName(snapshot, parseCampusTime('2026-12-02T13:30').toMillis())).toBe('clear-night');
});
