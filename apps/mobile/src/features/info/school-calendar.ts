import type { CalendarEvent, ContentMeta } from '@campus-helper/core/content/schema';
import { countDaysBetween } from '@campus-helper/core/time/iso-date';
import { DateTime } from 'luxon';
import { formatDate } from '../../format/dates';

export type CalendarRow =
  | { kind: 'month'; key: string; title: string }
  | { kind: 'event'; key: string; event: CalendarEvent; isFirst: boolean; isLast: boolean };

/** Returns the last date of the event, inclusive. */
export function getEndDate({ startDate, endDate }: CalendarEvent): string {
  return endDate ?? startDate;
}

export function isEventPast(event: CalendarEvent, today: string): boolean {
  return getEndDate(event) < today;
}

/** Returns the events that overlap the 12 months of the school year, in order of their start. */
export function listSchoolYearEvents(events: CalendarEvent[], meta: ContentMeta): CalendarEvent[] {
  const yearStart = meta.schoolYearStart ?? `${meta.schoolYear.slice(0, 4)}-08-01`;
  const nextYearStart = DateTime.fromISO(yearStart, { zone: 'utc', locale: 'en-US' })
    .plus({ years: 1 })
    .toFormat('yyyy-MM-dd');
  return events
    .filter((event) => event.startDate < nextYearStart && getEndDate(event) >= yearStart)
    .sort((first, second) => countDaysBetween(second.startDate, first.startDate));
}

/** Puts a heading before the events that start in each month. `events` must be in order of their start. */
export function buildCalendarRows(events: CalendarEvent[]): CalendarRow[] {
  const months = events.map((event) => event.startDate.slice(0, 7));
  return events.flatMap((event, index): CalendarRow[] => {
    const isFirst = months[index - 1] !== months[index];
    const isLast = months[index + 1] !== months[index];
    const eventRow: CalendarRow = { kind: 'event', key: `event/${event.id}`, event, isFirst, isLast };
    if (!isFirst) return [eventRow];
    return [
      { kind: 'month', key: `month/${months[index]}`, title: formatDate(event.startDate, 'MMMM yyyy') },
      eventRow,
    ];
  });
}

/** Returns "March 15–19" or "Nov 30 – Dec 2", and null for an event of one day. */
export function formatEventRange(event: CalendarEvent): string | null {
  const { startDate } = event;
  const endDate = getEndDate(event);
  if (endDate === startDate) return null;
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${formatDate(startDate, 'MMMM d')}–${formatDate(endDate, 'd')}`
    : `${formatDate(startDate, 'MMM d')} – ${formatDate(endDate, 'MMM d')}`;
}

/** `event` must not be past. */
export function formatCountdown(event: CalendarEvent, today: string): string {
  const dayCount = countDaysBetween(today, event.startDate);
  if (dayCount < 0) return getEndDate(event) === today ? 'Ends today' : 'Happening now';
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}
