import { useQuery } from '@tanstack/react-query';
import type { CacheDatabase } from '../../database/cache-database';
import { CACHE_QUERY_KEY, useStores } from '../stores';
import { readAllFood, readHallFood, readSection, type ContentSections } from './content-repository';

export const CONTENT_QUERY_KEY = [CACHE_QUERY_KEY, 'content'];

/** Returns undefined while the read is in progress, and null when the cache lacks the value or cannot be read. */
function useContentQuery<Value>(key: string[], read: (cache: CacheDatabase) => Promise<Value | null>, enabled = true) {
  const { cacheDatabase } = useStores();
  const query = useQuery({
    queryKey: [...CONTENT_QUERY_KEY, ...key],
    queryFn: () => read(cacheDatabase),
    enabled,
    gcTime: Infinity,
    // Comparing megabytes of content with the previous version would cost more than the render that it saves.
    structuralSharing: false,
  });
  return query.isError ? null : query.data;
}

export function useContentSection<Name extends keyof ContentSections>(name: Name) {
  return useContentQuery([name], (cache) => readSection(cache, name));
}

export function useHallFood(hallId: string) {
  return useContentQuery(['hall', hallId], (cache) => readHallFood(cache, hallId));
}

/** Reads every hall's items and menus. This is the largest read, so the first screen defers it with `enabled`. */
export function useAllFood({ enabled = true } = {}) {
  return useContentQuery(
    ['all-food'],
    async (cache) => {
      const food = await readAllFood(cache);
      return { ...food, itemsById: new Map(food.items.map((item) => [item.id, item])) };
    },
    enabled,
  );
}
