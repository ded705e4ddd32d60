import { formatAllergens, type DietFilter } from '../../../data/diet/diet-filter';
import { formatInteger } from '../../../format/numbers';

/** Returns "Tree nuts" for "tree-nuts". */
export function formatTagName(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1).replace('-', ' ');
}

/** Returns "Vegetarian, no peanuts · 12 hidden". */
export function formatFilterSummary(filter: DietFilter, hiddenCount: number): string {
  const exclusions = filter.excludedAllergens.map((allergen) => `no ${formatAllergens([allergen])}`);
  const description = formatTagName([...filter.requiredDietTags, ...exclusions].join(', '));
  return `${description} · ${hiddenCount === 0 ? 'none' : formatInteger(hiddenCount)} hidden`;
}
