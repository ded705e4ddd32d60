import { diaryEntries } from '../../database/user-schema';
import { toZonedTime } from '../../format/dates';

export const MEALS = diaryEntries.meal.enumValues;

export type Meal = (typeof MEALS)[number];

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

/** Returns the meal that a food logged at `timeMs` belongs to by default. */
export function getCurrentMeal(timeMs: number, timeZone: string): Meal {
  const time = toZonedTime(timeMs, timeZone);
  const hour = time.hour + time.minute / 60;
  if (hour < 4 || hour >= 22) return 'snack';
  if (hour < 10.5) return 'breakfast';
  return hour < 16 ? 'lunch' : 'dinner';
}
