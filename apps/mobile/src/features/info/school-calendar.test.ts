import { describe, expect, test } from 'vitest';
import { buildCalendarEvent, buildContent } from '../../../../../test/builders/content';
import { buildCalendarRows, formatCountdown, formatEventRange, listSchoolYearEvents } from './school-calendar';

const { meta } = buildContent();

describe('the school year 2026-27', () => {
  test.each([
    { startDate: '2026-07-31', endDate: null, isIncluded: false },
    { startDate: '2026-07-20', endDate: '2026-08-01', isIncluded: true },
    { startDate: '2027-07-31', endDate: '2027-08-10', isIncluded: true },
    { startDate: '2027-08-01', endDate: null, isIncluded: false },
  ])('includes $startDate to $endDate: $isIncluded', ({ isIncluded, ...dates }) => {
    expect(listSchoolYearEvents([buildCalendarEvent(dates)], meta)).toHaveLength(isIncluded ? 1 : 0);
  });

  test('starts at schoolYearStart', () => {
    const events = ['2026-08-15', '2027-08-15'].map((startDate) => buildCalendarEvent({ startDate }));

    expect(listSchoolYearEvents(events, { ...meta, schoolYearStart: '2026-08-16' })).toEqual([events[1]]);
  });

  test('orders its events by their start', () => {
    const events = ['2027-01-04', '2026-12-09'].map((startDate) => buildCalendarEvent({ startDate }));

    expect(listSchoolYearEvents(events, meta).map((event) => event.startDate)).toEqual(['2026-12-09', '2027-01-04']);
  });
});

test('groups events under the month in which they start', () => {
  const events = ['2026-12-09', '2026-12-26', '2027-01-04'].map((startDate) => buildCalendarEvent({ startDate }));

  expect(buildCalendarRows(events)).toMatchObject([
    { title: 'December 2026' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { title: 'January 2027' },
    { isFirst: true, isLast: true },
  ]);
});

test.each([
  ['2027-03-15', '2027-03-19', 'March 15–19'],
  ['2026-12-26', '2027-01-03', 'Dec 26 – Jan 3'],
  ['2026-12-09', '2026-12-09', null],
])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatEventRange(buildCalendarEvent({ startDate, endDate }))).toBe(expectedText);
});

test.each([
  ['2027-03-08', 'In 7 days'],
  ['2027-03-14', 'Tomorrow'],
  ['2027-03-15', 'Today'],
  ['2027-03-17', 'Happening now'],
  ['2027-03-19', 'Ends today'],
])('on %s, counts down to March 15–19 with "%s"', (today, expectedText) => {
  const event = buildCalendarEvent({ startDate: '2027-03-15', endDate: '2027-03-19' });

  expect(formatCountdown(event, today)).toBe(expectedText);
});
