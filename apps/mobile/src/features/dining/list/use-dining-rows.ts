import { useMemo } from 'react';
import { useAllFood, useContentSection } from '../../../data/content/use-content';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { useFavoriteIds } from '../../../data/favorites/use-favorites';
import { useFoodIndex } from '../../../data/search/use-food-search';
import { createTextIndexHook } from '../../../data/search/use-text-index';
import type { HallState } from '../hours/hall-state';
import { listBrowseRows, listSearchRows, type DiningRow, type HallScope } from './dining-rows';
import { listHallNames, searchDining, type HallName } from './dining-search';
import { createFoodRanker } from './food-ranking';

const useHallIndex = createTextIndexHook(({ name }: HallName) => [name]);

interface DiningRowsInput {
  hallStates: HallState[];
  scope: HallScope;
  query: string;
  /** True once the list has drawn its first rows. */
  isListLoaded: boolean;
}

interface DiningRows {
  rows: DiningRow[];
  /** The number of search results that the diet filter hides. */
  hiddenCount: number;
  /** True while a query waits for the index. */
  isPending: boolean;
}

/** Returns the search results for `query`, or the halls and favorites of `scope` when it is empty. */
export function useDiningRows({ hallStates, scope, query, isListLoaded }: DiningRowsInput): DiningRows {
  const overview = useContentSection('overview');
  const favoriteItemIds = useFavoriteIds('item');
  // The halls appear first, unless the rows already need food.
  const food = useAllFood({ enabled: isListLoaded || query !== '' || favoriteItemIds.length > 0 });
  const hallNames = useMemo(() => overview && listHallNames(overview.halls, overview.hoursRules), [overview]);
  const hallIndex = useHallIndex(hallNames);
  const foodIndex = useFoodIndex(food?.items);
  const filter = useDietFilter();
  const favoriteHallIds = useFavoriteIds('hall');

  const scheduledItemIds = useMemo(() => new Set(food?.scheduledItemIds), [food]);
  const rankFood = useMemo(
    () => createFoodRanker(hallStates, food?.menus ?? [], scheduledItemIds),
    [hallStates, food, scheduledItemIds],
  );

  return useMemo(() => {
    if (query === '') {
      const favoriteFood = rankFood(favoriteItemIds.flatMap((itemId) => food?.itemsById.get(itemId) ?? []));
      return {
        rows: listBrowseRows({ scope, hallStates, favoriteHallIds, favoriteFood }),
        hiddenCount: 0,
        isPending: false,
      };
    }
    const searchMatches = searchDining(query, hallIndex, foodIndex);
    const results = listSearchRows({ hallStates, searchMatches, filter, rankFood });
    return { ...results, isPending: food !== null && foodIndex === null };
  }, [query, scope, hallStates, food, hallIndex, foodIndex, filter, favoriteHallIds, favoriteItemIds, rankFood]);
}
