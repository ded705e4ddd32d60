import type { Menu, MenuItem } from '@campus-helper/core/content/schema';
import { hasImplausibleCalories } from '@campus-helper/core/nutrition/nutrients';
import { collectItemIds } from '../../../data/content/content-repository';
import { filterItems, type DietFilter } from '../../../data/diet/diet-filter';
import { groupBy } from '../../../data/group-by';
import { createUnlistedSection, type FoodSection } from '../../../data/food-sections';

export const SORT_ORDERS = ['category', 'most-protein', 'fewest-calories', 'most-calories'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  category: 'By category',
  'most-protein': 'Most protein first',
  'fewest-calories': 'Fewest calories first',
  'most-calories': 'Most calories first',
};

const NUTRIENT_ORDERS = {
  'most-protein': { key: 'proteinG', direction: -1 },
  'fewest-calories': { key: 'calories', direction: 1 },
  'most-calories': { key: 'calories', direction: -1 },
} as const;

export interface FilteredSections {
  sections: FoodSection[];
  hiddenCount: number;
}

/** Returns the items of `menus` in the menus' order, then those that are on no menu. Without `menus`, all items. */
export function selectMenuItems(items: MenuItem[], menus: Menu[], scheduledItemIds: Set<string>): MenuItem[] {
  if (menus.length === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const menuItems = [...collectItemIds(menus)].flatMap((itemId) => itemsById.get(itemId) ?? []);
  return [...menuItems, ...items.filter((item) => !scheduledItemIds.has(item.id))];
}

/** An unknown or implausible amount sorts last in either direction. */
function sortItems(items: MenuItem[], sortOrder: SortOrder): MenuItem[] {
  if (sortOrder === 'category') return items;
  const { key, direction } = NUTRIENT_ORDERS[sortOrder];
  const getRank = (item: MenuItem) =>
    item[key] == null || hasImplausibleCalories(item) ? Number.MAX_SAFE_INTEGER : item[key] * direction;
  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

function groupByCategory(items: MenuItem[]): FoodSection[] {
  const itemsByCategory = groupBy(items, (item) => item.category);
  return Array.from(itemsByCategory, ([title, categoryItems]) => ({
    key: `category:${title}`,
    title,
    items: categoryItems,
  }));
}

export function listMenuSections(items: MenuItem[], filter: DietFilter, sortOrder: SortOrder): FilteredSections {
  const { matches, unlistedItems, hiddenCount } = filterItems(items, filter);
  const sections =
    sortOrder === 'category'
      ? groupByCategory(matches)
      : [{ key: 'sorted', title: SORT_ORDER_LABELS[sortOrder], items: sortItems(matches, sortOrder) }];
  return { sections: [...sections, createUnlistedSection(sortItems(unlistedItems, sortOrder))], hiddenCount };
}

/** Splits a hall's search results by whether they are on `dayMenu`, whose `dayName` is "today" or "Friday". */
export function listResultSections(
  results: MenuItem[],
  filter: DietFilter,
  dayMenu: { dayName: string; items: MenuItem[] } | null,
): FilteredSections {
  const { matches, unlistedItems, hiddenCount } = filterItems(results, filter);
  const unlistedSection = createUnlistedSection(unlistedItems);
  if (!dayMenu) return { sections: [{ key: 'all', title: 'Results', items: matches }, unlistedSection], hiddenCount };

  const dayItems = new Set(dayMenu.items);
  const sections = [
    { key: 'day', title: `On ${dayMenu.dayName}’s menu`, items: matches.filter((item) => dayItems.has(item)) },
    { key: 'other', title: `Not on ${dayMenu.dayName}’s menu`, items: matches.filter((item) => !dayItems.has(item)) },
    unlistedSection,
  ];
  return { sections, hiddenCount };
}
