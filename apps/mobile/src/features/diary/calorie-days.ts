import type { DiaryData } from '../../data/diary/diary-data';
import { findGoal } from '../../data/diary/goal-repository';
import { sumNutrient, type Total } from '../../data/diary/totals';
import { groupBy } from '../../data/group-by';

export interface CalorieDay {
  date: string;
  /** Null for a day with no entries, which is not the same as 0 kcal. */
  total: Total | null;
  calorieGoal: number;
}

export function listCalorieDays(dates: string[], { entries, goals }: DiaryData): CalorieDay[] {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  return dates.map((date) => {
    const dayEntries = entriesByDate.get(date);
    const total = dayEntries ? sumNutrient(dayEntries, 'calories') : null;
    return { date, total, calorieGoal: findGoal(goals, date).calories };
  });
}

/** The color of a day's bar or ring. */
export function getProgressColor({ amount }: Total, calorieGoal: number): 'accent' | 'amber' {
  return amount > calorieGoal ? 'amber' : 'accent';
}
