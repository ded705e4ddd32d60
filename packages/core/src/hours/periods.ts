import type { HoursRule } from '../content/schema';
import { addDays, listDates } from '../time/iso-date';
import { appliesToDate } from './schedule';

export const MINUTES_PER_DAY = 24 * 60;

/** Wall-clock minutes after the midnight that starts the period's date: 02:00 on the next day is 1560. */
export interface Period {
  opensMinute: number;
  closesMinute: number;
}

/** A closing time before the opening time is on the next day, and equal times mean 24 hours. */
export function getRulePeriod(rule: HoursRule): Period {
  const opensMinute = parseMinuteOfDay(rule.opens);
  const durationMinutes = (parseMinuteOfDay(rule.closes) - opensMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return { opensMinute, closesMinute: opensMinute + (durationMinutes || MINUTES_PER_DAY) };
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the periods that start on `date`, in order, with those that touch or overlap merged. */
export function listPeriods(rules: HoursRule[], date: string): Period[] {
  const dateRules = rules.filter(appliesToDate(date));
  const closures = dateRules.filter((rule) => rule.closedNote);
  const activeRules = dateRules.filter((rule) => !closures.some((closure) => cancelsRule(closure, rule)));
  return mergePeriods(activeRules.map(getRulePeriod));
}

/** A closure cancels its label's rules, or all rules when it has no label. Either way it cancels itself. */
export function cancelsRule(closure: HoursRule, rule: Pick<HoursRule, 'label'>): boolean {
  return !closure.label || closure.label === rule.label;
}

function mergePeriods(periods: Period[]): Period[] {
  const mergedPeriods: Period[] = [];
  for (const period of periods.sort((left, right) => left.opensMinute - right.opensMinute)) {
    const previous = mergedPeriods[mergedPeriods.length - 1];
    if (previous && period.opensMinute <= previous.closesMinute) {
      previous.closesMinute = Math.max(previous.closesMinute, period.closesMinute);
    } else {
      mergedPeriods.push(period);
    }
  }
  return mergedPeriods;
}

/** Returns the note that explains why nothing opens on `date`. A closure of the whole hall comes before a label's. */
export function findClosedNote(rules: HoursRule[], date: string): string | null {
  const closures = rules.filter(appliesToDate(date)).filter((rule) => rule.closedNote);
  return (closures.find((closure) => !closure.label) ?? closures[0])?.closedNote ?? null;
}

/** Returns the first period that starts on a date after `date`, however far away, or null when there is none. */
export function findPeriodAfter(rules: HoursRule[], date: string): (Period & { date: string }) | null {
  for (const candidateDate of generateCandidateDates(rules, date)) {
    const [period] = listPeriods(rules, candidateDate);
    if (period) return { ...period, date: candidateDate };
  }
  return null;
}

/** The weekly pattern changes only where a rule starts or ends, so the week after each such date is all to search. */
function* generateCandidateDates(rules: HoursRule[], date: string): Generator<string> {
  for (let dayCount = 1; dayCount <= 7; dayCount++) yield addDays(date, dayCount);

  const changeDates = new Set(rules.flatMap((rule) => [rule.validFrom, rule.validTo ?? rule.validFrom]));
  for (const changeDate of [...changeDates].filter((candidate) => candidate > date).sort()) {
    yield* listDates(changeDate, 8);
  }
}
