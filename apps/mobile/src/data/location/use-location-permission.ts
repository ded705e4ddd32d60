import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAdapters } from '../../adapters/adapters';
import type { LocationPermission } from '../../adapters/location';

const PERMISSION_QUERY_KEY = ['location', 'permission'];

/** Returns undefined until the permission has been read. Never shows a prompt. */
export function useLocationPermission(): LocationPermission | undefined {
  const { locationProvider } = useAdapters();
  const { data, isError } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: locationProvider.getPermission,
    gcTime: Infinity,
    // The user can change the permission in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });
  return isError ? 'denied' : data;
}

/** Returns a function that shows the system's prompt and resolves to the answer. */
export function useRequestLocationPermission(): () => Promise<LocationPermission> {
  const { locationProvider } = useAdapters();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const answer = await locationProvider.requestPermission().catch(() => null);
    // A dismissed prompt counts as a refusal, so that no screen keeps waiting for an answer.
    const permission = answer === 'granted' ? 'granted' : 'denied';
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission;
  }, [locationProvider, queryClient]);
}
