import type { MapInfo } from '@campus-helper/core/api/map';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { useAdapters } from '../../adapters/adapters';
import { useCachedResource, type CachedResource } from '../use-cached-resource';

const MAP_INFO_MAX_AGE_MS = 15 * MINUTE_MS;

/** Returns the backend's current map version. It is checked only while `isActive`. */
export function useMapInfo(isActive: boolean): CachedResource<MapInfo> {
  const { mapService } = useAdapters();
  return useCachedResource({
    key: 'map-info',
    maxAgeMs: MAP_INFO_MAX_AGE_MS,
    download: mapService.fetchMapInfo,
    isActive,
  });
}
