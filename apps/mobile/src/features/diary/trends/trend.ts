import type { NutrientKey } from '@campus-helper/core/nutrition/nutrients';
import type { DiaryData } from '../../../data/diary/diary-data';
import { sumNutrient, type Total } from '../../../data/diary/totals';
import { listCalorieDays, type CalorieDay } from '../calorie-days';

export interface Trend {
  days: CalorieDay[];
  /** The number of days in the averages: those before today that have entries. */
  averagedDayCount: number;
  /** Null when no entry of the averaged days lists the nutrient. */
  getAverage: (key: NutrientKey) => Total | null;
}

/** `dates` ends with today, whose total is still incomplete. `data` may cover a longer period. */
export function computeTrend(dates: string[], data: DiaryData): Trend {
  const pastDates = new Set(dates.slice(0, -1));
  const pastEntries = data.entries.filter((entry) => pastDates.has(entry.date));
  const averagedDayCount = new Set(pastEntries.map((entry) => entry.date)).size;

  function getAverage(key: NutrientKey): Total | null {
    if (pastEntries.every((entry) => entry[key] === null)) return null;
    const { amount, isLowerBound } = sumNutrient(pastEntries, key);
    return { amount: Math.round(amount / averagedDayCount), isLowerBound };
  }

  return { days: listCalorieDays(dates, data), averagedDayCount, getAverage };
}
