import { addDays } from '@campus-helper/core/time/iso-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatIsoDate } from '../format/dates';
import { getAndroidAllDayRange, getIosAllDayRange } from './all-day-range';

const SPRING_BREAK = { startDate: '2027-03-15', endDate: '2027-03-19' };

const timeZones = fc.constantFrom('America/Los_Angeles', 'America/Santiago', 'utc', 'Asia/Tokyo', 'Pacific/Kiritimati');
const eventDates = fc.tuple(fc.nat(365), fc.nat(14)).map(([startOffset, dayCount]) => ({
  startDate: addDays('2026-08-01', startOffset),
  endDate: addDays('2026-08-01', startOffset + dayCount),
}));

test('gives iOS March 15 through the end of March 19 in Los Angeles', () => {
  expect(getIosAllDayRange(SPRING_BREAK, 'America/Los_Angeles')).toEqual({
    startDate: new Date('2027-03-15T00:00:00-07:00'),
    endDate: new Date('2027-03-19T23:59:59.999-07:00'),
  });
});

test('gives Android March 15 in Los Angeles until midnight UTC after March 19', () => {
  expect(getAndroidAllDayRange(SPRING_BREAK, 'America/Los_Angeles')).toEqual({
    startDate: new Date('2027-03-15T00:00:00-07:00'),
    endDate: new Date('2027-03-20T00:00:00Z'),
  });
});

test('keeps the dates on iOS in any time zone', () => {
  fc.assert(
    fc.property(eventDates, timeZones, (dates, timeZone) => {
      const range = getIosAllDayRange(dates, timeZone);

      expect(formatIsoDate(range.startDate.getTime(), timeZone)).toBe(dates.startDate);
      expect(formatIsoDate(range.endDate.getTime(), timeZone)).toBe(dates.endDate);
    }),
  );
});

test('keeps the dates on Android, whether its calendar app reads UTC or local time', () => {
  fc.assert(
    fc.property(eventDates, timeZones, fc.boolean(), (dates, timeZone, readsUtc) => {
      const range = getAndroidAllDayRange(dates, timeZone);

      const readerZone = readsUtc ? 'utc' : timeZone;
      expect(formatIsoDate(range.startDate.getTime(), readerZone)).toBe(dates.startDate);
      expect(formatIsoDate(range.endDate.getTime() - 1, readerZone)).toBe(dates.endDate);
    }),
  );
});
