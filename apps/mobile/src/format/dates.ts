import { DAY_MS, HOUR_MS, MINUTE_MS } from '@campus-helper/core/time/durations';
import { countDaysBetween } from '@campus-helper/core/time/iso-date';
import { DateTime } from 'luxon';

// With an explicit English locale, Luxon formats from its own tables, so the text is the same on every platform.
const LOCALE = 'en-US';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function toZonedTime(timeMs: number, timeZone: string): DateTime {
  return DateTime.fromMillis(timeMs, { zone: timeZone, locale: LOCALE });
}

export function formatIsoDate(timeMs: number, timeZone: string): string {
  return toZonedTime(timeMs, timeZone).toFormat('yyyy-MM-dd');
}

/** Formats a "YYYY-MM-DD" date with a Luxon pattern, such as "EEE, MMM d". */
export function formatDate(date: string, pattern: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: LOCALE }).toFormat(pattern);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Wed, Dec 2", or "Dec 2, 2025" in another year. */
export function formatRelativeDate(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, isSameYear ? 'EEE, MMM d' : 'MMM d, yyyy')
  );
}

/** Formats minutes after midnight as "7 AM" or "8:30 PM". Values from 1440 belong to the next day. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = minuteOfDay % 60;
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(timeMs: number, timeZone: string): string {
  const { hour, minute } = toZonedTime(timeMs, timeZone);
  return formatMinuteOfDay(hour * 60 + minute);
}

/** Returns "7:12 PM" today, "yesterday, 7:12 PM", or "Nov 30, 7:12 PM". */
export function formatPastTime(timeMs: number, today: string, timeZone: string): string {
  const date = formatIsoDate(timeMs, timeZone);
  const time = formatTime(timeMs, timeZone);
  if (date === today) return time;
  return `${countDaysBetween(date, today) === 1 ? 'yesterday' : formatDate(date, 'MMM d')}, ${time}`;
}

/** Returns "just now", "28 min ago", "2 h ago" or "3 d ago". */
export function formatTimeAgo(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} d ago`;
}
