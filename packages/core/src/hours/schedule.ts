import { countDaysBetween, getWeekday } from '../time/iso-date';

/** The fields that hours rules and menus share. Both ends of the range are inclusive. */
export interface Schedule {
  weekday: number;
  validFrom: string;
  validTo?: string | null;
}

/** Returns the predicate for one date: `menus.filter(appliesToDate('2026-12-02'))`. */
export function appliesToDate(date: string): (schedule: Schedule) => boolean {
  const weekday = getWeekday(date);
  return (schedule) =>
    schedule.weekday === weekday &&
    schedule.validFrom <= date &&
    (schedule.validTo == null || date <= schedule.validTo);
}

/** Returns false for a range that does not contain the schedule's weekday. */
export function matchesAnyDate({ weekday, validFrom, validTo }: Schedule): boolean {
  const daysUntilWeekday = (weekday - getWeekday(validFrom) + 7) % 7;
  return validTo == null || daysUntilWeekday <= countDaysBetween(validFrom, validTo);
}
