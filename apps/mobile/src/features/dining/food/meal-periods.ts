import type { HoursRule } from '@campus-helper/core/content/schema';
import type { CampusClock } from '@campus-helper/core/hours/campus-clock';
import { listClosedLabels, listLabelHours } from '@campus-helper/core/hours/day-hours';
import { MINUTES_PER_DAY, type Period } from '@campus-helper/core/hours/periods';

export const MENU_DAY_COUNT = 7;

export interface MealPeriod extends Period {
  label: string;
}

const USUAL_MEAL_PERIODS = [
  { pattern: /\bbreakfast\b/i, opensMinute: 0, closesMinute: 10.5 * 60 },
  { pattern: /\bbrunch\b/i, opensMinute: 9 * 60, closesMinute: 15 * 60 },
  { pattern: /\blunch\b/i, opensMinute: 10.5 * 60, closesMinute: 16 * 60 },
  { pattern: /\b(dinner|supper)\b/i, opensMinute: 16 * 60, closesMinute: 22 * 60 },
  { pattern: /\blate[ -]night\b/i, opensMinute: 22 * 60, closesMinute: 30 * 60 },
];

const ALL_DAY: Period = { opensMinute: 0, closesMinute: 2 * MINUTES_PER_DAY };

function listUsualPeriods(label: string): Period[] {
  return USUAL_MEAL_PERIODS.filter(({ pattern }) => pattern.test(label));
}

export function isMealLabel(label: string): boolean {
  return listUsualPeriods(label).length > 0;
}

function getSpan(periods: Period[]): Period | null {
  const [firstPeriod] = periods;
  const lastPeriod = periods.at(-1);
  if (!firstPeriod || !lastPeriod) return null;
  return { opensMinute: firstPeriod.opensMinute, closesMinute: lastPeriod.closesMinute };
}

/**
 * Returns the menus' labels in the order of the day. A label's period is that of the hours rules with the same label,
 * else the usual time of the meals that it names ("Lunch/Dinner"), else the whole day ("All Day").
 */
export function listMealPeriods(menuLabels: string[], rules: HoursRule[], date: string): MealPeriod[] {
  const labelHours = listLabelHours(rules, date);
  return [...new Set(menuLabels)]
    .map((label) => {
      const publishedPeriods = labelHours.find((hours) => hours.label === label)?.periods ?? [];
      return { label, ...(getSpan(publishedPeriods) ?? getSpan(listUsualPeriods(label)) ?? ALL_DAY) };
    })
    .sort((left, right) => left.closesMinute - right.closesMinute);
}

/** Returns the meal in progress, else the next one, else the last one. */
export function findCurrentMealLabel(mealPeriods: MealPeriod[], serviceMinute: number): string | null {
  const remainingMeals = mealPeriods.filter((meal) => serviceMinute < meal.closesMinute);
  const currentMeal = remainingMeals.find((meal) => meal.opensMinute <= serviceMinute);
  return (currentMeal ?? remainingMeals[0] ?? mealPeriods.at(-1))?.label ?? null;
}

/** Returns the venues whose hours on `date` have ended, then the labels that a closure cancels. A past meal is no venue. */
export function listClosedVenues(rules: HoursRule[], date: string, clock: CampusClock): string[] {
  const cancelledLabels = listLabelHours(rules, date).flatMap(({ label, closedNote, periods }) =>
    label !== null && closedNote !== null && periods.length === 0 ? [label] : [],
  );
  const endedVenues = listClosedLabels(rules, date, clock).filter((label) => !isMealLabel(label));
  return [...endedVenues, ...cancelledLabels];
}
