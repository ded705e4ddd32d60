import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../adapters/adapters';

/** While `onBack` is set and the screen is focused, Android's back button calls it and does not navigate. */
export function useBackButton(onBack: (() => void) | null): void {
  const { systemInterface } = useAdapters();
  const isActive = useIsFocused() && onBack !== null;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (isActive) return systemInterface.interceptBackButton(() => handleBack());
  }, [systemInterface, isActive]);
}
