import type { DiaryEntry } from '../../../data/diary/entry';
import { MEALS, type Meal } from '../../../data/diary/meals';
import { groupBy } from '../../../data/group-by';

export interface EarlierMeal {
  date: string;
  meal: Meal;
  entries: DiaryEntry[];
}

/** Keeps the days in the order of `entries`. Within a day, `targetMeal` comes first. */
export function listEarlierMeals(entries: DiaryEntry[], targetMeal: Meal): EarlierMeal[] {
  const meals = [targetMeal, ...MEALS.filter((meal) => meal !== targetMeal)];
  return [...groupBy(entries, (entry) => entry.date)]
    .flatMap(([date, dayEntries]) =>
      meals.map((meal) => ({ date, meal, entries: dayEntries.filter((entry) => entry.meal === meal) })),
    )
    .filter((earlierMeal) => earlierMeal.entries.length > 0);
}
