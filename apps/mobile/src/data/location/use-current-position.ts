import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { readPosition } from './read-position';
import { useLocationPermission, useRequestLocationPermission } from './use-location-permission';

const QUERY_KEY = ['location', 'current-position'];

export type CurrentPosition =
  { kind: 'found'; coordinates: Coordinates } | { kind: 'locating' } | { kind: 'denied' } | { kind: 'unavailable' };

/** Reads the position once when it `isNeeded`, and shows the permission prompt if the user has never answered it. */
export function useCurrentPosition(isNeeded: boolean): { position: CurrentPosition; refresh: () => void } {
  const { locationProvider } = useAdapters();
  const queryClient = useQueryClient();
  const permission = useLocationPermission();
  const requestPermission = useRequestLocationPermission();

  const shouldPrompt = isNeeded && permission === 'undetermined';
  useEffect(() => {
    if (shouldPrompt) void requestPermission();
  }, [shouldPrompt, requestPermission]);

  const { data: coordinates } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPosition(locationProvider),
    enabled: isNeeded && permission === 'granted',
    gcTime: 0,
  });

  function getPosition(): CurrentPosition {
    if (permission === 'denied') return { kind: 'denied' };
    if (coordinates === undefined) return { kind: 'locating' };
    return coordinates ? { kind: 'found', coordinates } : { kind: 'unavailable' };
  }

  return { position: getPosition(), refresh: () => void queryClient.resetQueries({ queryKey: QUERY_KEY }) };
}
