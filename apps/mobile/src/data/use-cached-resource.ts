import { isCacheStale } from '@campus-helper/core/time/cache-age';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../adapters/adapters';
import type { CacheEntry } from '../database/cache-database';
import { CACHE_QUERY_KEY, useStores } from './stores';
import { useClockValue } from './use-clock';

interface ResourceOptions<Value> {
  key: string;
  /** How long after its download an entry is stale. */
  maxAgeMs: number | ((entry: CacheEntry<Value>) => number);
  download: (cachedValue: Value | null) => Promise<Value>;
  /** While false, only `refresh` downloads. A tab passes whether it is focused. */
  isActive?: boolean;
}

export interface CachedResource<Value> {
  /** The last successful download, or null without one. */
  entry: CacheEntry<Value> | null;
  /** True while there is no entry and one may still arrive. */
  isLoading: boolean;
  isDownloading: boolean;
  /** The failure of the last download. */
  error: Error | null;
  /** Downloads regardless of the entry's age. Resolves to whether that succeeded. */
  refresh: () => Promise<boolean>;
}

/**
 * Reads a value from cache.db at once, and downloads it when it is missing or older than `maxAgeMs`.
 * A failed download keeps the cached value, and is repeated on return to the foreground and on reconnection.
 */
export function useCachedResource<Value>(options: ResourceOptions<Value>): CachedResource<Value> {
  const { key, maxAgeMs, download, isActive = true } = options;
  const { clock } = useAdapters();
  const { cacheDatabase } = useStores();
  const queryClient = useQueryClient();

  const entryKey = [CACHE_QUERY_KEY, 'resource', key];
  const entryQuery = useQuery({
    queryKey: entryKey,
    queryFn: () => cacheDatabase.readEntry<Value>(key),
    gcTime: Infinity,
  });
  const entry = entryQuery.data ?? null;
  const isStale = useClockValue(
    (nowMs) =>
      !entry || isCacheStale(entry.fetchedAtMs, nowMs, typeof maxAgeMs === 'number' ? maxAgeMs : maxAgeMs(entry)),
  );

  const downloadQuery = useQuery({
    // One query per entry: a query that had succeeded would count as fresh after the clock moves back.
    queryKey: ['download', key, entry?.fetchedAtMs],
    queryFn: async () => {
      const newEntry = { value: await download(entry?.value ?? null), fetchedAtMs: clock.getTimeMs() };
      // When storage is full, the value is still shown until the app closes.
      await cacheDatabase.writeEntry(key, newEntry).catch(() => undefined);
      queryClient.setQueryData(entryKey, newEntry);
      return null;
    },
    enabled: isActive && isStale && !entryQuery.isPending,
    staleTime: 0,
    refetchOnReconnect: true,
  });

  return {
    entry,
    isLoading: !entry && (entryQuery.isPending || downloadQuery.isFetching || !downloadQuery.isError),
    isDownloading: downloadQuery.isFetching,
    error: downloadQuery.error,
    refresh: async () => !(await downloadQuery.refetch({ cancelRefetch: false })).isError,
  };
}
