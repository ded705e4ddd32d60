import type { FoodSnapshot } from '../../../data/diary/entry';
import { customFoodFormSchema, formatFieldAmount } from '../../../data/diary/form-schemas';
import { MACRONUTRIENTS } from '../../../data/diary/macronutrients';
import { MINOR_NUTRIENTS } from '../entry-text';

export const OPTIONAL_FIELDS = [
  ...MACRONUTRIENTS.map(({ key, label }) => ({ key, label, unit: 'g' })),
  ...MINOR_NUTRIENTS,
];

export function formatFoodFields(food: Partial<FoodSnapshot>) {
  return {
    name: food.name ?? '',
    calories: formatFieldAmount(food.calories),
    proteinG: formatFieldAmount(food.proteinG),
    carbsG: formatFieldAmount(food.carbsG),
    fatG: formatFieldAmount(food.fatG),
    sugarG: formatFieldAmount(food.sugarG),
    satFatG: formatFieldAmount(food.satFatG),
    sodiumMg: formatFieldAmount(food.sodiumMg),
  };
}

/**
 * Returns the ratio of the typed calories to the food's, while the other nutrients still have the food's values.
 * A menu that lists a whole pizza as one slice has every nutrient wrong by that ratio. Returns null otherwise.
 */
export function getScaleFactor(
  food: Partial<FoodSnapshot>,
  fields: ReturnType<typeof formatFoodFields>,
): number | null {
  const calories = customFoodFormSchema.shape.calories.safeParse(fields.calories).data;
  const hasNutrients = OPTIONAL_FIELDS.some(({ key }) => food[key]);
  const hasEditedNutrients = OPTIONAL_FIELDS.some(({ key }) => fields[key] !== formatFieldAmount(food[key]));
  const hasEditedCalories = fields.calories !== formatFieldAmount(food.calories);
  if (!calories || !food.calories || !hasEditedCalories || !hasNutrients || hasEditedNutrients) return null;
  return calories / food.calories;
}
