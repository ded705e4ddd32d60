import { isDietTagContradicted } from '@campus-helper/core/nutrition/diet-tags';
import { hasImplausibleCalories } from '@campus-helper/core/nutrition/nutrients';
import type { PartialContent } from './check-shape';
import { formatValue, type Warning } from './problems';

export function* findNutritionWarnings({ menuItems = [] }: PartialContent): Generator<Warning> {
  for (const [index, item] of menuItems.entries()) {
    const { calories, sugarG, carbsG } = item;
    const path = `menuItems[${index}]`;
    const name = formatValue(item.name);

    if (sugarG != null && carbsG != null && sugarG > carbsG) {
      const message = `${path}.sugarG: ${name} has ${sugarG} g of sugar in ${carbsG} g of carbohydrate`;
      yield { kind: 'Sugar above carbohydrate', message };
    }
    if (hasImplausibleCalories({ calories })) {
      yield { kind: 'Over 2,000 kcal a serving', message: `${path}.calories: ${name} has ${calories} kcal` };
    }

    const allergens = item.allergens?.filter((allergen) => allergen !== undefined) ?? [];
    for (const tag of item.dietTags ?? []) {
      if (tag && isDietTagContradicted(tag, allergens)) {
        const message = `${path}.dietTags: ${name} is tagged ${tag} but declares ${allergens.join(', ')}`;
        yield { kind: 'Contradicted diet tag', message };
      }
    }
  }
}
