import type { Building, Campus, Hall } from '@campus-helper/core/content/schema';
import { useMemo } from 'react';
import { useContentSection } from '../../data/content/use-content';
import { useFavoriteIds } from '../../data/favorites/use-favorites';

export interface MapContent {
  campus: Campus;
  buildings: Building[];
  halls: Hall[];
}

/** Returns undefined while the cache is being read, and null before the first download. */
export function useMapContent(): MapContent | null | undefined {
  const overview = useContentSection('overview');
  const buildings = useContentSection('buildings');
  // Read ahead, so that the favorites do not push the directory down after it has opened.
  useFavoriteIds('building');
  return useMemo(
    () => overview && buildings && { campus: overview.campus, halls: overview.halls, buildings },
    [overview, buildings],
  );
}
