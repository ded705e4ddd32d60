import { expect, test } from 'vitest';
import { CAMPUS_TIME_ZONE } from '../../../../../test/builders/content';
import { buildWeatherAlert } from '../../../../../test/builders/weather';
import { formatAlertPeriod, listActiveAlerts } from './alert-times';

const NOW_MS = Date.parse('2026-12-02T13:30-05:00');

test('hides an alert that ends within the current minute', () => {
  expect(listActiveAlerts([buildWeatherAlert({ endsAt: '2026-12-02T13:30:20-05:00' })], NOW_MS)).toEqual([]);
});

test('keeps an alert that ends with the current minute', () => {
  expect(listActiveAlerts([buildWeatherAlert({ endsAt: '2026-12-02T13:31:00-05:00' })], NOW_MS)).toHaveLength(1);
});

test.each([
  ['2026-12-02T12:00-05:00', '2026-12-02T22:00-05:00', 'Until 10 PM'],
  ['2026-12-03T07:00-05:00', '2026-12-04T13:00-05:00', 'Thu 7 AM until Fri 1 PM'],
  ['2026-12-02T12:00-05:00', '2026-12-09T08:30-05:00', 'Until Dec 9, 8:30 AM'],
])('formats an alert from %s to %s as "%s"', (startsAt, endsAt, expectedText) => {
  expect(formatAlertPeriod(buildWeatherAlert({ startsAt, endsAt }), NOW_MS, CAMPUS_TIME_ZONE)).toBe(expectedText);
});
