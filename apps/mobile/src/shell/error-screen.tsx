import { router, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView, useColorScheme } from 'react-native';
import { EmptyState } from '../ui/empty-state';
import { Theme } from '../ui/theme';

/** Replaces the root layout after a render error, so it can use none of that layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => void hideAsync(), []);

  async function restartAtDining(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <Theme scheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <ScrollView className="bg-background" contentContainerClassName="grow px-4 py-12">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          message="Your diary and settings are still saved."
          action={{ label: 'Back to Dining', onPress: () => void restartAtDining() }}
        />
      </ScrollView>
    </Theme>
  );
}
