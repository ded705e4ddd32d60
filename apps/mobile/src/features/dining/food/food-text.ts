import type { MenuItem } from '@campus-helper/core/content/schema';
import { hasImplausibleCalories, NUTRIENT_KEYS } from '@campus-helper/core/nutrition/nutrients';
import { joinDetails } from '../../../format/details';
import { formatInteger } from '../../../format/numbers';

export function hasNutrition(item: MenuItem): boolean {
  return NUTRIENT_KEYS.some((key) => item[key] != null);
}

export function formatPrice(price: number): string {
  return `$${price.toFixed(2)}`;
}

export function formatCalories(item: MenuItem): string {
  if (item.calories != null) return `${formatInteger(item.calories)} kcal`;
  return hasNutrition(item) ? 'Calories not listed' : 'Nutrition not available';
}

/** Returns "194 kcal · 16 g protein · 1 each · $4.50". */
export function formatFoodSummary(item: MenuItem): string {
  return joinDetails([
    formatCalories(item) + (hasImplausibleCalories(item) ? ' (looks too high)' : ''),
    item.proteinG != null && `${formatInteger(item.proteinG)} g protein`,
    item.servingText,
    item.price != null && formatPrice(item.price),
  ]);
}
