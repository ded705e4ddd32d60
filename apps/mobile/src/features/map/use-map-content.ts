import type { Building, Campus, Hall } from '@campus-helper/core/content/schema';
import { useMemo } from 'react';
import { useContentSection } from '../../data/content/use-content';

export interface MapContent {
  campus: Campus;
  buildings: Building[];
  halls: Hall[];
}

/** Returns undefined while the cache is being read, and null before the first download. */
export function useMapContent(): MapContent | null | undefined {
  const overview = useContentSection('overview');
  const buildings = useContentSection('buildings');
  return useMemo(
    () => overview && buildings && { campus: overview.campus, halls: overview.halls, buildings },
    [overview, buildings],
  );
}
