import { expect, test } from 'vitest';
import { formatDayName, formatNextOpening, formatPeriod } from './hours-text';

const TODAY = '2026-12-02';

test.each([
  ['2026-12-02', 'Opens 7:30 AM'],
  ['2026-12-03', 'Opens tomorrow 7:30 AM'],
  ['2026-12-08', 'Opens Tue 7:30 AM'],
  ['2026-12-09', 'Opens Dec 9, 7:30 AM'],
])('words an opening on %s as "%s"', (date, expectedText) => {
  const nextOpeningTime = { date, minuteOfDay: 450 };

  const text = formatNextOpening({ kind: 'closed', serviceDate: TODAY, closedNote: null, nextOpeningTime }, TODAY);

  expect(text).toBe(expectedText);
});

test.each([
  [420, 1230, '7 AM – 8:30 PM'],
  [1020, 1200, '5 – 8 PM'],
  [600, 1560, '10 AM – 2 AM'],
  [1080, 1560, '6 PM – 2 AM'],
  [720, 1440, '12 PM – 12 AM'],
  [0, 1440, '24 hours'],
])('words the period from minute %i to %i as "%s"', (opensMinute, closesMinute, expectedText) => {
  expect(formatPeriod({ opensMinute, closesMinute })).toBe(expectedText);
});

test('names the date of an overnight period by its weekday', () => {
  expect(formatDayName('2026-12-01', TODAY)).toBe('Tuesday');
});
