import type { Building } from '@campus-helper/core/content/schema';
import { useMemo } from 'react';
import { useFavoriteIds } from '../../../data/favorites/use-favorites';
import { createTextIndexHook } from '../../../data/search/use-text-index';
import { useSetting, useUpdateSettings } from '../../../data/settings/use-settings';
import {
  addRecentId,
  buildDirectoryRows,
  groupByCategory,
  listBuildingNames,
  listShortcutSections,
  type DirectoryRow,
} from './directory-rows';

const useBuildingIndex = createTextIndexHook(listBuildingNames);

interface Directory {
  categories: string[];
  /** Null while a query waits for the index. */
  rows: DirectoryRow[] | null;
}

/** Returns the matches of `query`. Without a query, it returns `category`, or the shortcuts and all categories. */
export function useDirectory(buildings: Building[], query: string, category: string | null): Directory {
  const index = useBuildingIndex(buildings);
  const favoriteIds = useFavoriteIds('building');
  const recentIds = useSetting('recentBuildingIds');
  const categorySections = useMemo(() => groupByCategory(buildings), [buildings]);

  const rows = useMemo(() => {
    if (query !== '') return index && buildDirectoryRows([{ title: null, buildings: index.findMatches(query) }]);
    if (category !== null) return buildDirectoryRows(categorySections.filter(({ title }) => title === category));
    return buildDirectoryRows([...listShortcutSections(buildings, { favoriteIds, recentIds }), ...categorySections]);
  }, [buildings, query, category, index, categorySections, favoriteIds, recentIds]);

  return { categories: categorySections.map(({ title }) => title), rows };
}

export function useAddRecentBuilding(): (buildingId: string) => void {
  const recentIds = useSetting('recentBuildingIds');
  const updateSettings = useUpdateSettings();
  return (buildingId) => updateSettings({ recentBuildingIds: addRecentId(recentIds, buildingId) });
}
