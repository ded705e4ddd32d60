import { contentSchema, type HoursRule } from '@campus-helper/core/content/schema';
import { getRulePeriod, MINUTES_PER_DAY } from '@campus-helper/core/hours/periods';
import { matchesAnyDate } from '@campus-helper/core/hours/schedule';
import { addDays } from '@campus-helper/core/time/iso-date';
import type { PartialContent } from './check-shape';
import { formatValue, type Warning } from './problems';

const MAX_OVERNIGHT_HOURS = 16;
const EXPIRY_NOTICE_DAYS = 14;
const LAST_POSSIBLE_DATE = '9999-12-31';

interface IndexedRule extends HoursRule {
  path: string;
  validTo: string;
}

export function* findHoursWarnings(content: PartialContent, today: string): Generator<Warning> {
  const rules = (content.hoursRules ?? []).flatMap((row, index): IndexedRule[] => {
    const rule = contentSchema.shape.hoursRules.element.safeParse(row).data;
    return rule ? [{ ...rule, path: `hoursRules[${index}]`, validTo: rule.validTo ?? LAST_POSSIBLE_DATE }] : [];
  });
  const openingRules = rules.filter((rule) => !rule.closedNote);

  yield* findOverlaps(openingRules);
  yield* findLongOvernightPeriods(openingRules);
  yield* findExpiringHours(content.halls ?? [], openingRules, today);
}

function* findOverlaps(rules: IndexedRule[]): Generator<Warning> {
  // In order of start date, a rule needs comparing only with the rules of its group that have not yet ended.
  const earlierRulesByGroup = new Map<string, IndexedRule[]>();
  for (const rule of rules.toSorted((left, right) => left.validFrom.localeCompare(right.validFrom))) {
    const group = JSON.stringify([rule.hallId, rule.label || null, rule.weekday]);
    const concurrentRules = (earlierRulesByGroup.get(group) ?? []).filter(({ validTo }) => validTo >= rule.validFrom);
    const other = concurrentRules.find((earlierRule) => overlapsRule(earlierRule, rule));
    if (other) {
      const message = `${rule.path}: ${formatTimes(rule)} overlaps ${formatTimes(other)} of ${other.path}`;
      yield { kind: 'Overlapping rules with the same label', message };
    }
    earlierRulesByGroup.set(group, other ? concurrentRules : [...concurrentRules, rule]);
  }
}

function overlapsRule(earlierRule: IndexedRule, rule: IndexedRule): boolean {
  const [first, second] = [getRulePeriod(earlierRule), getRulePeriod(rule)];
  const overlapsInTime = first.opensMinute < second.closesMinute && second.opensMinute < first.closesMinute;
  const sharedValidTo = earlierRule.validTo < rule.validTo ? earlierRule.validTo : rule.validTo;
  return overlapsInTime && matchesAnyDate({ ...rule, validTo: sharedValidTo });
}

function* findLongOvernightPeriods(rules: IndexedRule[]): Generator<Warning> {
  for (const rule of rules) {
    const { opensMinute, closesMinute } = getRulePeriod(rule);
    // Equal times are the explicit way to write 24 hours, so they are no sign of a typo.
    const isOvernight = closesMinute > MINUTES_PER_DAY && rule.closes !== rule.opens;
    if (isOvernight && closesMinute - opensMinute > MAX_OVERNIGHT_HOURS * 60) {
      const message = `${rule.path}: ${formatTimes(rule)} ends on the next day`;
      yield { kind: `Overnight period over ${MAX_OVERNIGHT_HOURS} hours`, message };
    }
  }
}

function* findExpiringHours(halls: { id?: string }[], rules: IndexedRule[], today: string): Generator<Warning> {
  const lastDateByHallId = new Map<string | undefined, string>();
  for (const { hallId, validTo } of rules) {
    if (validTo > (lastDateByHallId.get(hallId) ?? '')) lastDateByHallId.set(hallId, validTo);
  }
  for (const [index, { id }] of halls.entries()) {
    const lastDate = lastDateByHallId.get(id);
    if (lastDate !== undefined && lastDate <= addDays(today, EXPIRY_NOTICE_DAYS)) {
      const message = `halls[${index}]: ${formatValue(id)} has no hours after ${lastDate}`;
      yield { kind: `Hours that expire within ${EXPIRY_NOTICE_DAYS} days`, message };
    }
  }
}

function formatTimes({ opens, closes }: HoursRule): string {
  return `${opens}–${closes}`;
}
