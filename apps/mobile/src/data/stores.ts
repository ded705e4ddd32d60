import { createContext, use } from 'react';
import type { CacheDatabase } from '../database/cache-database';
import type { UserDatabase } from '../database/user-database';
import type { MinuteTicker } from './minute-ticker';

/** The first element of the key of every query that reads cache.db. */
export const CACHE_QUERY_KEY = 'cache';

export interface Stores {
  userDatabase: UserDatabase;
  cacheDatabase: CacheDatabase;
  minuteTicker: MinuteTicker;
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a DataProvider above the component');
  return stores;
}
