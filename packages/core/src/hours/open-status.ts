import type { HoursRule } from '../content/schema';
import { MINUTE_MS } from '../time/durations';
import { addDays } from '../time/iso-date';
import type { CampusClock } from './campus-clock';
import { findClosedNote, findPeriodAfter, listPeriods, MINUTES_PER_DAY, type Period } from './periods';

const COUNTDOWN_LIMIT_MINUTES = 60;
const CLOSING_LOOKAHEAD_DAYS = 7;

/** A time on the campus's clocks. `minuteOfDay` is under 1440, so midnight belongs to the date that it starts. */
export interface WallClockTime {
  date: string;
  minuteOfDay: number;
}

/** `serviceDate` is the date whose hours and menu to show: yesterday while its overnight period lasts, else today. */
export type OpenStatus =
  | {
      kind: 'open';
      serviceDate: string;
      /** Null when the hall stays open around the clock for the next week. */
      closingTime: WallClockTime | null;
      /** Real elapsed minutes, rounded up. Null unless under 60. */
      minutesUntilClose: number | null;
    }
  | { kind: 'closed'; serviceDate: string; nextOpeningTime: WallClockTime | null; closedNote: string | null }
  | { kind: 'unpublished'; serviceDate: string };

interface TimedPeriod extends Period {
  date: string;
  opensMs: number;
  closesMs: number;
}

/** Returns one hall's status. `rules` are all the rules of that hall. */
export function getOpenStatus(rules: HoursRule[], clock: CampusClock): OpenStatus {
  const todayPeriods = listTimedPeriods(rules, clock.date, clock);
  const remainingPeriods = [...listTimedPeriods(rules, addDays(clock.date, -1), clock), ...todayPeriods]
    .filter((period) => period.closesMs > clock.nowMs)
    .sort((left, right) => left.opensMs - right.opensMs);

  // Where yesterday's period overlaps one of today's, the one that began last names the service date.
  const currentPeriod = remainingPeriods.filter((period) => period.opensMs <= clock.nowMs).pop();
  if (currentPeriod) {
    const finalPeriod = findFinalPeriod(rules, clock, extendPeriod(currentPeriod, remainingPeriods));
    const remainingMinutes = finalPeriod ? Math.ceil((finalPeriod.closesMs - clock.nowMs) / MINUTE_MS) : Infinity;
    return {
      kind: 'open',
      serviceDate: currentPeriod.date,
      closingTime: finalPeriod && toWallClockTime(finalPeriod.date, finalPeriod.closesMinute),
      minutesUntilClose: remainingMinutes < COUNTDOWN_LIMIT_MINUTES ? remainingMinutes : null,
    };
  }

  const nextPeriod = remainingPeriods[0] ?? findPeriodAfter(rules, clock.date);
  const nextOpeningTime = nextPeriod && toWallClockTime(nextPeriod.date, nextPeriod.opensMinute);
  const closedNote = todayPeriods.length === 0 ? findClosedNote(rules, clock.date) : null;
  return nextOpeningTime || closedNote
    ? { kind: 'closed', serviceDate: clock.date, nextOpeningTime, closedNote }
    : { kind: 'unpublished', serviceDate: clock.date };
}

function listTimedPeriods(rules: HoursRule[], date: string, clock: CampusClock): TimedPeriod[] {
  return listPeriods(rules, date).map(({ opensMinute, closesMinute }) => ({
    date,
    opensMinute,
    closesMinute,
    opensMs: clock.getInstantMs(date, opensMinute),
    closesMs: clock.getInstantMs(date, closesMinute),
  }));
}

/** Follows the `sortedPeriods` that continue `period` without a gap, and returns the one that ends last. */
function extendPeriod(period: TimedPeriod, sortedPeriods: TimedPeriod[]): TimedPeriod {
  return sortedPeriods.reduce(
    (last, next) => (next.opensMs <= last.closesMs && next.closesMs > last.closesMs ? next : last),
    period,
  );
}

/** Extends `period` into the coming dates. Returns null when no gap occurs within the lookahead. */
function findFinalPeriod(rules: HoursRule[], clock: CampusClock, period: TimedPeriod): TimedPeriod | null {
  let finalPeriod = period;
  for (let dayCount = 1; dayCount <= CLOSING_LOOKAHEAD_DAYS + 1; dayCount++) {
    const date = addDays(clock.date, dayCount);
    if (finalPeriod.closesMs < clock.getInstantMs(date, 0)) return finalPeriod;
    finalPeriod = extendPeriod(finalPeriod, listTimedPeriods(rules, date, clock));
  }
  return null;
}

function toWallClockTime(date: string, minute: number): WallClockTime {
  return { date: addDays(date, Math.floor(minute / MINUTES_PER_DAY)), minuteOfDay: minute % MINUTES_PER_DAY };
}
