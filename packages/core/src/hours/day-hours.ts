import type { HoursRule } from '../content/schema';
import type { CampusClock } from './campus-clock';
import { cancelsRule, findClosedNote, findPeriodAfter, listPeriods, type Period } from './periods';
import { appliesToDate } from './schedule';

export type DayHours =
  { kind: 'open'; periods: Period[] } | { kind: 'closed'; closedNote: string | null } | { kind: 'unpublished' };

/** The hours of a venue or a meal period. A cancelled label has no periods and a `closedNote`. */
export interface LabelHours {
  /** Null for the rules without a label. */
  label: string | null;
  periods: Period[];
  closedNote: string | null;
}

/** Returns one hall's hours for `date`. `rules` are all the rules of that hall. */
export function getDayHours(rules: HoursRule[], date: string): DayHours {
  const periods = listPeriods(rules, date);
  if (periods.length > 0) return { kind: 'open', periods };

  const closedNote = findClosedNote(rules, date);
  return closedNote !== null || findPeriodAfter(rules, date) ? { kind: 'closed', closedNote } : { kind: 'unpublished' };
}

/** Returns the hours of each label that has a rule on `date`, by opening time, with cancelled labels last. */
export function listLabelHours(rules: HoursRule[], date: string): LabelHours[] {
  const dateRules = rules.filter(appliesToDate(date));
  const labels = new Set(dateRules.map((rule) => rule.label || null));
  const getSortKey = ({ periods }: LabelHours) => periods[0]?.opensMinute ?? Number.MAX_SAFE_INTEGER;

  return [...labels]
    .map((label) => {
      const labelRules = dateRules.filter((rule) =>
        rule.closedNote ? cancelsRule(rule, { label }) : (rule.label || null) === label,
      );
      return { label, periods: listPeriods(labelRules, date), closedNote: findClosedNote(labelRules, date) };
    })
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** Returns the labels that opened on `date` and whose last period has ended. */
export function listClosedLabels(rules: HoursRule[], date: string, clock: CampusClock): string[] {
  const hasEnded = (period: Period) => clock.getInstantMs(date, period.closesMinute) <= clock.nowMs;
  return listLabelHours(rules, date).flatMap(({ label, periods }) =>
    label !== null && periods.length > 0 && periods.every(hasEnded) ? [label] : [],
  );
}
