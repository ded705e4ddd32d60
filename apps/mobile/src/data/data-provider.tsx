import { focusManager, MutationCache, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useAdapters, type Adapters } from '../adapters/adapters';
import { createCacheDatabase } from '../database/cache-database';
import { createUserDatabase } from '../database/user-database';
import { createMinuteTicker } from './minute-ticker';
import { CACHE_QUERY_KEY, StoresContext, type Stores } from './stores';

interface DataProviderProps extends PropsWithChildren {
  /** Called for every failed mutation, so that no write fails silently. */
  onWriteError: (error: Error) => void;
}

function createQueryClient(onWriteError: (error: Error) => void): QueryClient {
  // Most queries read SQLite: they must run offline, and they change only when a write invalidates them.
  return new QueryClient({
    mutationCache: new MutationCache({ onError: onWriteError }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function createStores({ databaseFiles, clock }: Adapters, queryClient: QueryClient): Stores {
  return {
    userDatabase: createUserDatabase(databaseFiles),
    cacheDatabase: createCacheDatabase(databaseFiles, () => {
      void queryClient.resetQueries({ queryKey: [CACHE_QUERY_KEY] });
    }),
    minuteTicker: createMinuteTicker(clock),
  };
}

export function DataProvider({ onWriteError, children }: DataProviderProps) {
  const adapters = useAdapters();
  const [queryClient] = useState(() => createQueryClient(onWriteError));
  const [stores] = useState(() => createStores(adapters, queryClient));

  useEffect(() => adapters.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [adapters]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // Timers do not run in the background.
      if (state === 'active') stores.minuteTicker.tickNow();
    });
    return () => subscription.remove();
  }, [stores]);

  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}
