import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useAdapters } from '../../adapters/adapters';
import type { PositionListener } from '../../adapters/location';
import { useLocationPermission } from './use-location-permission';

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Reports positions while `isActive`, location is allowed, the screen is focused and the app is in the foreground. */
export function usePositionUpdates(isActive: boolean, listener: PositionListener): void {
  const { locationProvider } = useAdapters();
  const isAllowed = useLocationPermission() === 'granted';
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isWatching = isActive && isAllowed && isFocused && isInForeground;

  const reportPosition = useEffectEvent(listener.onPosition);
  const reportError = useEffectEvent(listener.onError);
  useEffect(() => {
    if (!isWatching) return;
    return locationProvider.watchPosition({
      onPosition: (position) => reportPosition(position),
      onError: () => reportError(),
    });
  }, [locationProvider, isWatching]);
}
