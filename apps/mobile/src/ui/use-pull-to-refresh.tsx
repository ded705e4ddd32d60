import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Returns a list's `refreshControl`. Its spinner shows only for a pull, not for a background refresh. */
export function usePullToRefresh(refresh: () => Promise<unknown>, spinnerColor: ColorName = 'textSecondary') {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors[spinnerColor]}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
