import { expect, test } from 'vitest';
import { parseCampusTime } from '../../../../../test/builders/content';
import { buildWeatherSnapshot } from '../../../../../test/builders/weather';
import { listHourlyEntries } from './hourly-entries';

// The builder's snapshot is from 13:30, and forecasts 8 °C for each hour.
const snapshot = buildWeatherSnapshot({ tempC: 11 });

function getTimeMs(time: string): number {
  return parseCampusTime(`2026-12-02T${time}`).toMillis();
}

test('shows the observation as the current hour', () => {
  expect(listHourlyEntries(snapshot, getTimeMs('13:35'))[0]).toMatchObject({ isNow: true, hour: { tempC: 11 } });
});

test('shows the forecast as the current hour once the observation is an hour old', () => {
  expect(listHourlyEntries(snapshot, getTimeMs('15:00'))[0]).toMatchObject({ isNow: true, hour: { tempC: 8 } });
});

test('starts with the hour that contains the current time', () => {
  expect(listHourlyEntries(snapshot, getTimeMs('18:59'))[0]?.timeMs).toBe(getTimeMs('18:00'));
});

test('puts the sunset between the hours around it', () => {
  const entries = listHourlyEntries(snapshot, getTimeMs('16:10'));

  expect(entries.slice(0, 3).map((entry) => entry.kind)).toEqual(['hour', 'sunset', 'hour']);
});

test('is empty without an hourly forecast', () => {
  expect(listHourlyEntries({ ...snapshot, hours: [] }, getTimeMs('13:35'))).toEqual([]);
});
