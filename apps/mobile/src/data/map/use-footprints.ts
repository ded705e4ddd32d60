import type { Footprints } from '@campus-helper/core/api/map';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import { readStoredFootprints } from '../offline-map/stored-map';
import { useStoredMap } from '../offline-map/use-stored-map';

const NO_FOOTPRINTS: Footprints = {};

/** Returns the outlines of the buildings, from the offline map when there is one. Without them it returns none. */
export function useFootprints(mapVersion: string | undefined): Footprints {
  const { mapService, offlineMapFiles } = useAdapters();
  const storedMap = useStoredMap();
  const version = storedMap?.mapVersion ?? mapVersion;
  const { data } = useQuery({
    queryKey: ['footprints', version],
    queryFn:
      storedMap === undefined || version === undefined
        ? skipToken
        : () => (storedMap ? readStoredFootprints(offlineMapFiles, version) : mapService.fetchFootprints(version)),
    refetchOnReconnect: true,
    structuralSharing: false,
  });
  return data ?? NO_FOOTPRINTS;
}
