import type { Allergen, DietTag, MenuItem } from '../content/schema';

const CONTRADICTING_ALLERGENS: Record<DietTag, Allergen[]> = {
  vegan: ['milk', 'eggs', 'fish', 'shellfish'],
  vegetarian: ['fish', 'shellfish'],
  halal: [],
  kosher: ['shellfish'],
};

export function isDietTagContradicted(tag: DietTag, allergens: MenuItem['allergens']): boolean {
  return allergens?.some((allergen) => CONTRADICTING_ALLERGENS[tag].includes(allergen)) ?? false;
}
