import type { DayHours } from '@campus-helper/core/hours/day-hours';
import type { OpenStatus } from '@campus-helper/core/hours/open-status';
import { MINUTES_PER_DAY, type Period } from '@campus-helper/core/hours/periods';
import { countDaysBetween } from '@campus-helper/core/time/iso-date';
import { formatDate, formatMinuteOfDay } from '../../../format/dates';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

export const STATUS_LABELS: Record<OpenStatus['kind'], string> = {
  open: 'Open',
  closed: 'Closed',
  unpublished: 'Hours not published',
};

export function formatStatus(status: OpenStatus): string {
  const isClosingSoon = status.kind === 'open' && status.minutesUntilClose !== null;
  return isClosingSoon ? `Open · Closes in ${status.minutesUntilClose} min` : STATUS_LABELS[status.kind];
}

export function getStatusTone(status: OpenStatus): 'success' | 'warning' | 'neutral' {
  if (status.kind !== 'open') return 'neutral';
  return status.minutesUntilClose === null ? 'success' : 'warning';
}

/** Returns "7 AM – 9 PM", or "5 – 8 PM" within one half of the day. */
export function formatPeriod({ opensMinute, closesMinute }: Period): string {
  if (opensMinute === 0 && closesMinute === MINUTES_PER_DAY) return '24 hours';
  const isSameHalfDay = Math.floor(opensMinute / HALF_DAY_MINUTES) === Math.floor(closesMinute / HALF_DAY_MINUTES);
  const opens = formatMinuteOfDay(opensMinute);
  return `${isSameHalfDay ? opens.replace(/ [AP]M$/, '') : opens} – ${formatMinuteOfDay(closesMinute)}`;
}

/** Returns one line per period, or the one line that says why there is none. */
export function formatDayHours(dayHours: DayHours): string[] {
  switch (dayHours.kind) {
    case 'open':
      return dayHours.periods.map(formatPeriod);
    case 'closed':
      return [dayHours.closedNote ?? 'Closed'];
    case 'unpublished':
      return ['Not published'];
  }
}

/** Returns "Opens 11 AM", "Opens tomorrow 7 AM", "Opens Mon 7 AM" or "Opens Jan 19, 7 AM" for a closed hall. */
export function formatNextOpening(status: OpenStatus, today: string): string | null {
  if (status.kind !== 'closed' || !status.nextOpeningTime) return null;
  const { date, minuteOfDay } = status.nextOpeningTime;
  const time = formatMinuteOfDay(minuteOfDay);
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return `Opens ${time}`;
  if (dayCount === 1) return `Opens tomorrow ${time}`;
  return `Opens ${formatDate(date, dayCount < 7 ? 'EEE' : 'MMM d,')} ${time}`;
}

/** Returns "Today", "Tomorrow" or the weekday. Yesterday, whose overnight period may still last, is a weekday too. */
export function formatDayName(date: string, today: string): string {
  if (date === today) return 'Today';
  return countDaysBetween(today, date) === 1 ? 'Tomorrow' : formatDate(date, 'EEEE');
}

/** `formatDayName` for the middle of a sentence: "today", "tomorrow" or "Friday". */
export function formatInlineDayName(date: string, today: string): string {
  const dayName = formatDayName(date, today);
  return dayName === 'Today' || dayName === 'Tomorrow' ? dayName.toLowerCase() : dayName;
}
