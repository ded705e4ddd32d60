export const NUTRIENT_KEYS = ['calories', 'fatG', 'satFatG', 'carbsG', 'sugarG', 'proteinG', 'sodiumMg'] as const;

export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

/** Amounts in one serving. `null` is an unknown amount, which is not the same as 0. */
export type Nutrients = Record<NutrientKey, number | null>;

const MAX_PLAUSIBLE_CALORIES = 2000;

export function hasImplausibleCalories({ calories }: Partial<Nutrients>): boolean {
  return calories != null && calories > MAX_PLAUSIBLE_CALORIES;
}

/** A missing or implausible calorie value would spoil the day's total, so the user sees it before it is logged. */
export function needsReview(item: Partial<Nutrients>): boolean {
  return item.calories == null || hasImplausibleCalories(item);
}
