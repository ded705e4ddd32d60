import type { Content, HoursRule } from '@campus-helper/core/content/schema';
import { getDayHours, listLabelHours } from '@campus-helper/core/hours/day-hours';
import { MINUTES_PER_DAY, type Period } from '@campus-helper/core/hours/periods';
import { DateTime, Duration } from 'luxon';

/** Formats every hall's hours on `date`, as the app computes them. */
export function formatHoursReport({ halls, hoursRules }: Content, date: string): string {
  const hallLines = halls.flatMap((hall) => {
    const rules = hoursRules.filter((rule) => rule.hallId === hall.id);
    return formatHallHours(hall.name, rules, date);
  });
  const weekdayName = DateTime.fromISO(date, { locale: 'en-US' }).toFormat('cccc');
  return [`Hours on ${weekdayName} ${date}`, ...hallLines].join('\n  ');
}

function formatHallHours(hallName: string, rules: HoursRule[], date: string): string[] {
  const hours = getDayHours(rules, date);
  if (hours.kind === 'unpublished') return [`${hallName}: hours not published`];
  if (hours.kind === 'closed') return [`${hallName}: ${formatClosure(hours.closedNote)}`];

  const labelLines = listLabelHours(rules, date)
    .filter(({ label }) => label !== null)
    .map(({ label, periods, closedNote }) => `  ${label}: ${formatPeriods(periods) || formatClosure(closedNote)}`);
  return [`${hallName}: ${formatPeriods(hours.periods)}`, ...labelLines];
}

function formatClosure(closedNote: string | null): string {
  return closedNote === null ? 'closed' : `closed (${closedNote})`;
}

function formatPeriods(periods: Period[]): string {
  return periods.map((period) => `${formatTime(period.opensMinute)}–${formatTime(period.closesMinute)}`).join(', ');
}

function formatTime(minute: number): string {
  if (minute > MINUTES_PER_DAY) return `${formatTime(minute - MINUTES_PER_DAY)} next day`;
  return Duration.fromObject({ minutes: minute }).toFormat('hh:mm');
}
