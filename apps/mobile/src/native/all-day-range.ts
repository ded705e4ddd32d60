import { addDays } from '@campus-helper/core/time/iso-date';
import { DateTime } from 'luxon';
import type { AllDayEvent } from '../adapters/device-calendar';

type EventDates = Pick<AllDayEvent, 'startDate' | 'endDate'>;

interface TimeRange {
  startDate: Date;
  endDate: Date;
}

// expo-calendar passes both instants to the system unchanged, and each system derives the dates by its own rule.

/** EventKit reads both instants in the device's `timeZone`, and includes the date of the end. */
export function getIosAllDayRange({ startDate, endDate }: EventDates, timeZone: string): TimeRange {
  return {
    startDate: DateTime.fromISO(startDate, { zone: timeZone }).toJSDate(),
    endDate: DateTime.fromISO(endDate, { zone: timeZone }).endOf('day').toJSDate(),
  };
}

/**
 * Android excludes an end at midnight. Some of its calendar apps read the instants in UTC and others in the device's
 * `timeZone`, so the range covers only the time that belongs to the event's dates in both zones.
 */
export function getAndroidAllDayRange({ startDate, endDate }: EventDates, timeZone: string): TimeRange {
  const listMidnightsMs = (date: string) =>
    ['utc', timeZone].map((zone) => DateTime.fromISO(date, { zone }).toMillis());
  return {
    startDate: new Date(Math.max(...listMidnightsMs(startDate))),
    endDate: new Date(Math.min(...listMidnightsMs(addDays(endDate, 1)))),
  };
}
