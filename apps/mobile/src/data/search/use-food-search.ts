import type { MenuItem } from '@campus-helper/core/content/schema';
import { useMemo } from 'react';
import { useAllFood } from '../content/use-content';
import { createTextIndexHook } from './use-text-index';

const NO_ITEMS: MenuItem[] = [];

export const useFoodIndex = createTextIndexHook((item: MenuItem) => [item.name]);

/** Returns the items of all halls that match `query`, best first, or null while the index is being built. */
export function useFoodSearch(query: string): MenuItem[] | null {
  const food = useAllFood();
  const index = useFoodIndex(food === null ? NO_ITEMS : food?.items);
  return useMemo(() => index?.findMatches(query) ?? null, [index, query]);
}
