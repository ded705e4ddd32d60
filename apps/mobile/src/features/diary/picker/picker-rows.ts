import type { MenuItem } from '@campus-helper/core/content/schema';
import { getFoodKey, type DiaryEntry } from '../../../data/diary/entry';
import type { FoodHistory } from '../../../data/diary/history-repository';
import type { Meal } from '../../../data/diary/meals';

const MAX_RESULT_COUNT = 100;

export type PickerTab = 'recent' | 'frequent' | 'favorites' | 'custom';

/** A menu item with its current values, or the last entry of a custom food or of an item that has left the menus. */
export type PickerFood = { kind: 'item'; item: MenuItem } | { kind: 'entry'; entry: DiaryEntry };

export interface PickerSection {
  title?: string;
  foods: PickerFood[];
}

export type PickerRow = { key: string } & (
  { kind: 'heading'; title: string } | { kind: 'food'; food: PickerFood; isFirst: boolean; isLast: boolean }
);

interface FoodSources {
  history: FoodHistory;
  favoriteIds: string[];
  itemsById: Map<string, MenuItem> | undefined;
}

export function listTabSections(tab: PickerTab, meal: Meal, sources: FoodSources): PickerSection[] {
  const { history, favoriteIds, itemsById } = sources;

  function resolveFood(entry: DiaryEntry): PickerFood {
    const item = entry.itemId === null ? undefined : itemsById?.get(entry.itemId);
    return item ? { kind: 'item', item } : { kind: 'entry', entry };
  }

  switch (tab) {
    case 'recent': {
      const mealKeys = new Set(history.recentAtMeal.map(getFoodKey));
      const otherEntries = history.recent.filter((entry) => !mealKeys.has(getFoodKey(entry)));
      return [
        {
          title: meal === 'snack' ? 'Recent snacks' : `Recent at ${meal}`,
          foods: history.recentAtMeal.map(resolveFood),
        },
        { title: 'From other meals', foods: otherEntries.map(resolveFood) },
      ];
    }
    case 'frequent':
      return [{ foods: history.frequent.map(resolveFood) }];
    case 'favorites':
      return [{ foods: favoriteIds.flatMap((id) => itemsById?.get(id) ?? []).map((item) => ({ kind: 'item', item })) }];
    case 'custom':
      return [{ foods: history.custom.map(resolveFood) }];
  }
}

/** Items that the user has logged lately come first: the same dish is often served in several halls. */
export function listSearchSections(
  customEntries: DiaryEntry[],
  items: MenuItem[],
  history: FoodHistory,
): PickerSection[] {
  const loggedIds = new Set([...history.recent, ...history.frequent].map((entry) => entry.itemId));
  const rankedItems = [...items.filter(({ id }) => loggedIds.has(id)), ...items.filter(({ id }) => !loggedIds.has(id))];
  return [
    { title: 'Your custom foods', foods: customEntries.map((entry) => ({ kind: 'entry', entry })) },
    {
      title: items.length > MAX_RESULT_COUNT ? `Campus dining · best ${MAX_RESULT_COUNT} matches` : 'Campus dining',
      foods: rankedItems.slice(0, MAX_RESULT_COUNT).map((item) => ({ kind: 'item', item })),
    },
  ];
}

/** Flattens the sections for a virtualized list, leaving out the empty ones. */
export function buildPickerRows(sections: PickerSection[]): PickerRow[] {
  return sections.flatMap(({ title, foods }) => {
    const foodRows = foods.map((food, index): PickerRow => {
      const key = food.kind === 'item' ? `item:${food.item.id}` : `entry:${food.entry.id}`;
      return { kind: 'food', key, food, isFirst: index === 0, isLast: index === foods.length - 1 };
    });
    return title && foods.length > 0 ? [{ kind: 'heading', key: title, title }, ...foodRows] : foodRows;
  });
}
