import type { NutrientKey } from '@campus-helper/core/nutrition/nutrients';
import type { DiaryEntry, FoodSnapshot } from '../../data/diary/entry';
import { formatTotal, sumNutrient, type Total } from '../../data/diary/totals';
import { formatInteger } from '../../format/numbers';
import type { CalorieDay } from './calorie-days';

/** Returns the hall's name, or "Custom food". */
export function formatSource({ itemId, hallName }: FoodSnapshot): string {
  return itemId === null ? 'Custom food' : (hallName ?? 'Campus dining');
}

export function formatCalorieTotal(entries: DiaryEntry[]): string {
  return `${formatTotal(sumNutrient(entries, 'calories'))}\u00A0kcal`;
}

/** For screen readers, which do not all pronounce "≥". */
export function describeTotal({ amount, isLowerBound }: Total): string {
  return `${isLowerBound ? 'at least ' : ''}${formatInteger(amount)}`;
}

/** Returns "1,263 of 2,000 kcal" or "nothing logged". */
export function describeDayCalories({ total, calorieGoal }: CalorieDay): string {
  return total ? `${describeTotal(total)} of ${formatInteger(calorieGoal)} kcal` : 'nothing logged';
}

export const MINOR_NUTRIENTS = [
  { key: 'sugarG', label: 'Sugar', unit: 'g' },
  { key: 'satFatG', label: 'Sat. fat', unit: 'g' },
  { key: 'sodiumMg', label: 'Sodium', unit: 'mg' },
] as const;

/** Returns "Sugar 38 g · Sat. fat ≥ 6 g · Sodium not listed". A line breaks only between nutrients. */
export function formatMinorNutrients(getTotal: (key: NutrientKey) => Total | null): string {
  return MINOR_NUTRIENTS.map(({ key, label, unit }) => {
    const total = getTotal(key);
    return `${label} ${total ? `${formatTotal(total)} ${unit}` : 'not listed'}`.replaceAll(' ', '\u00A0');
  }).join(' · ');
}
