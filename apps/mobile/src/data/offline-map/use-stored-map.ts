import type { MapInfo } from '@campus-helper/core/api/map';
import type { Router } from '@campus-helper/core/routing/router';
import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/adapters';
import type { OfflineMapFiles } from '../../adapters/offline-map-files';
import { loadStoredRouter, readStoredMap } from './stored-map';

export function getStoredMapQuery(files: OfflineMapFiles) {
  return queryOptions({
    queryKey: ['offline-map', 'stored'],
    queryFn: () => readStoredMap(files).catch(() => null),
    gcTime: Infinity,
  });
}

/** Returns the description of the downloaded map: null without one, and undefined while it is being read. */
export function useStoredMap(): MapInfo | null | undefined {
  return useQuery(getStoredMapQuery(useAdapters().offlineMapFiles)).data;
}

/** Resolves to null without a download, and otherwise to a function that decodes the graph on its first call. */
export async function findRouterLoader(
  queryClient: QueryClient,
  files: OfflineMapFiles,
): Promise<(() => Promise<Router>) | null> {
  const storedMap = await queryClient.fetchQuery(getStoredMapQuery(files));
  if (!storedMap) return null;
  return () =>
    queryClient.fetchQuery({
      queryKey: ['offline-map', 'router', storedMap.mapVersion],
      queryFn: () => loadStoredRouter(files, storedMap.mapVersion),
    });
}
