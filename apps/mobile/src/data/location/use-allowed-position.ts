import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAdapters } from '../../adapters/adapters';
import { useLocationPermission } from './use-location-permission';

/**
 * Returns the position when location is already allowed, and null otherwise. Never shows a prompt.
 * The position is read once a minute while the screen is focused, so call this once per screen, not per row.
 */
export function useAllowedPosition(): Coordinates | null {
  const { locationProvider } = useAdapters();
  const isAllowed = useLocationPermission() === 'granted';
  const isFocused = useIsFocused();
  const { data, isError } = useQuery({
    queryKey: ['location', 'position'],
    queryFn: locationProvider.getPosition,
    enabled: isAllowed && isFocused,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  });
  return isAllowed && !isError ? (data ?? null) : null;
}
