import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAdapters } from '../adapters/adapters';
import { useContentRefresh } from '../data/content/use-content-refresh';
import { DataProvider } from '../data/data-provider';
import { useOfflineMapSync } from '../data/offline-map/use-offline-map-sync';
import { getSaveFailureMessage } from '../data/storage-message';
import { createToastStore, ToastContext } from '../ui/toast-store';
import { AppTheme } from './app-theme';
import { StackLayout } from './stack-layout';

/** Keeps the content and the offline map current on every screen. As a component, it re-renders nothing else. */
function ContentRefresher() {
  useContentRefresh();
  useOfflineMapSync();
  return null;
}

export function RootLayout() {
  const { systemInterface } = useAdapters();
  const [toasts] = useState(() => createToastStore(systemInterface));
  return (
    <GestureHandlerRootView>
      <ToastContext value={toasts}>
        <DataProvider onWriteError={(error) => toasts.showToast({ message: getSaveFailureMessage(error) })}>
          <ContentRefresher />
          <AppTheme>
            <StackLayout />
          </AppTheme>
        </DataProvider>
      </ToastContext>
    </GestureHandlerRootView>
  );
}
