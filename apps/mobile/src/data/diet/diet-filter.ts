import { DIET_TAGS, type Allergen, type DietTag, type MenuItem } from '@campus-helper/core/content/schema';
import { isDietTagContradicted } from '@campus-helper/core/nutrition/diet-tags';

export interface DietFilter {
  requiredDietTags: DietTag[];
  excludedAllergens: Allergen[];
}

export type DietFacts = Pick<MenuItem, 'allergens' | 'dietTags'>;

export type DietVerdict = 'match' | 'hidden' | 'allergens-not-listed';

export interface FilteredItems<Item> {
  matches: Item[];
  /** Items that meet the diet, but whose allergens are unknown while an allergen is excluded. */
  unlistedItems: Item[];
  hiddenCount: number;
}

function hasDietTag(item: DietFacts, tag: DietTag): boolean {
  const isDeclared = item.dietTags?.includes(tag) ?? false;
  if (isDeclared && !isDietTagContradicted(tag, item.allergens)) return true;
  return tag === 'vegetarian' && hasDietTag(item, 'vegan');
}

/** Returns the tags that count: vegan implies vegetarian, and a tag that an allergen contradicts is left out. */
export function listDietTags(item: DietFacts): DietTag[] {
  return DIET_TAGS.filter((tag) => hasDietTag(item, tag));
}

/** Returns the item's declared allergens that the filter excludes. Wheat contains gluten, declared or not. */
export function listExcludedAllergens(item: DietFacts, { excludedAllergens }: DietFilter): Allergen[] {
  return (item.allergens ?? []).filter(
    (allergen) =>
      excludedAllergens.includes(allergen) || (allergen === 'wheat' && excludedAllergens.includes('gluten')),
  );
}

export function classifyItem(item: DietFacts, filter: DietFilter): DietVerdict {
  if (!filter.requiredDietTags.every((tag) => hasDietTag(item, tag))) return 'hidden';
  if (filter.excludedAllergens.length === 0) return 'match';
  if (!item.allergens) return 'allergens-not-listed';
  return listExcludedAllergens(item, filter).length > 0 ? 'hidden' : 'match';
}

export function countActiveFilters({ requiredDietTags, excludedAllergens }: DietFilter): number {
  return requiredDietTags.length + excludedAllergens.length;
}

export function filterItems<Item extends DietFacts>(items: Item[], filter: DietFilter): FilteredItems<Item> {
  if (countActiveFilters(filter) === 0) return { matches: items, unlistedItems: [], hiddenCount: 0 };

  const itemsByVerdict: Record<DietVerdict, Item[]> = { match: [], hidden: [], 'allergens-not-listed': [] };
  for (const item of items) itemsByVerdict[classifyItem(item, filter)].push(item);
  return {
    matches: itemsByVerdict.match,
    unlistedItems: itemsByVerdict['allergens-not-listed'],
    hiddenCount: itemsByVerdict.hidden.length,
  };
}

/** Returns "wheat, tree nuts". */
export function formatAllergens(allergens: Allergen[]): string {
  return allergens.map((allergen) => allergen.replace('-', ' ')).join(', ');
}

/** Returns "Contains peanuts" or "Allergens not listed" when the allergen filter would not show the item as a match. */
export function getAllergenWarning(item: DietFacts, filter: DietFilter): string | null {
  if (filter.excludedAllergens.length === 0) return null;
  if (!item.allergens) return 'Allergens not listed';
  const allergens = listExcludedAllergens(item, filter);
  return allergens.length > 0 ? `Contains ${formatAllergens(allergens)}` : null;
}
