import type { NutrientKey } from '@campus-helper/core/nutrition/nutrients';
import { formatInteger } from '../../format/numbers';
import type { DiaryEntry } from './entry';

export interface Total {
  /** In whole units. */
  amount: number;
  /** True when a missing value was counted as 0. */
  isLowerBound: boolean;
}

/** Sums `key` × servings over the entries, and rounds the sum. */
export function sumNutrient(entries: DiaryEntry[], key: NutrientKey): Total {
  const sum = entries.reduce((subtotal, entry) => subtotal + (entry[key] ?? 0) * entry.servings, 0);
  // toFixed removes floating-point error, which would round a sum such as 4.499999999999999 down.
  return { amount: Math.round(Number(sum.toFixed(6))), isLowerBound: entries.some((entry) => entry[key] === null) };
}

/** Returns "1,263" or "≥ 1,263". */
export function formatTotal({ amount, isLowerBound }: Total): string {
  return `${isLowerBound ? '≥ ' : ''}${formatInteger(amount)}`;
}
