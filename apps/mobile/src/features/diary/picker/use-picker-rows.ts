import { useMemo } from 'react';
import { useAllFood } from '../../../data/content/use-content';
import type { DiaryEntry } from '../../../data/diary/entry';
import type { FoodHistory } from '../../../data/diary/history-repository';
import type { Meal } from '../../../data/diary/meals';
import { useFavoriteIds } from '../../../data/favorites/use-favorites';
import { flattenSections } from '../../../data/food-sections';
import { useFoodSearch } from '../../../data/search/use-food-search';
import { createTextIndexHook } from '../../../data/search/use-text-index';
import { listSearchSections, listTabSections, type PickerRow, type PickerTab } from './picker-rows';

const useCustomFoodIndex = createTextIndexHook((entry: DiaryEntry) => [entry.name]);

/** Returns the matches of `query`, or the foods of `tab` without one. Returns null while a source is loading. */
export function usePickerRows(history: FoodHistory, meal: Meal, tab: PickerTab, query: string): PickerRow[] | null {
  const food = useAllFood();
  const favoriteIds = useFavoriteIds('item');
  const matchingItems = useFoodSearch(query);
  const customFoodIndex = useCustomFoodIndex(history.custom);

  return useMemo(() => {
    if (food === undefined) return null;
    if (query === '') {
      return flattenSections(listTabSections(tab, meal, { history, favoriteIds, itemsById: food?.itemsById }));
    }
    if (!matchingItems || !customFoodIndex) return null;
    return flattenSections(listSearchSections(customFoodIndex.findMatches(query), matchingItems, history));
  }, [food, query, tab, meal, history, favoriteIds, matchingItems, customFoodIndex]);
}
