import type { MenuItem } from '@campus-helper/core/content/schema';
import { getFoodKey, type DiaryEntry } from '../../../data/diary/entry';
import type { FoodHistory } from '../../../data/diary/history-repository';
import type { Meal } from '../../../data/diary/meals';
import type { FoodSection, SectionRow } from '../../../data/food-sections';

const MAX_RESULT_COUNT = 100;

export type PickerTab = 'recent' | 'frequent' | 'favorites' | 'custom';

/** A menu item with its current values, or the last entry of a custom food or of an item that has left the menus. */
export type PickerFood = { id: string } & ({ kind: 'item'; item: MenuItem } | { kind: 'entry'; entry: DiaryEntry });

type PickerSection = FoodSection<PickerFood>;

export type PickerRow = SectionRow<PickerFood>;

function createItemFood(item: MenuItem): PickerFood {
  return { kind: 'item', id: `item:${item.id}`, item };
}

function createEntryFood(entry: DiaryEntry): PickerFood {
  return { kind: 'entry', id: `entry:${entry.id}`, entry };
}

interface FoodSources {
  history: FoodHistory;
  favoriteIds: string[];
  itemsById: Map<string, MenuItem> | undefined;
}

export function listTabSections(tab: PickerTab, meal: Meal, sources: FoodSources): PickerSection[] {
  const { history, favoriteIds, itemsById } = sources;

  function resolveFood(entry: DiaryEntry): PickerFood {
    const item = entry.itemId === null ? undefined : itemsById?.get(entry.itemId);
    return item ? createItemFood(item) : createEntryFood(entry);
  }

  switch (tab) {
    case 'recent': {
      const mealKeys = new Set(history.recentAtMeal.map(getFoodKey));
      const otherEntries = history.recent.filter((entry) => !mealKeys.has(getFoodKey(entry)));
      return [
        {
          key: 'meal',
          title: meal === 'snack' ? 'Recent snacks' : `Recent at ${meal}`,
          items: history.recentAtMeal.map(resolveFood),
        },
        { key: 'other', title: 'From other meals', items: otherEntries.map(resolveFood) },
      ];
    }
    case 'frequent':
      return [{ key: tab, items: history.frequent.map(resolveFood) }];
    case 'favorites':
      return [{ key: tab, items: favoriteIds.flatMap((id) => itemsById?.get(id) ?? []).map(createItemFood) }];
    case 'custom':
      return [{ key: tab, items: history.custom.map(resolveFood) }];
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
    { key: 'custom', title: 'Your custom foods', items: customEntries.map(createEntryFood) },
    {
      key: 'campus',
      title: items.length > MAX_RESULT_COUNT ? `Campus dining · best ${MAX_RESULT_COUNT} matches` : 'Campus dining',
      items: rankedItems.slice(0, MAX_RESULT_COUNT).map(createItemFood),
    },
  ];
}
