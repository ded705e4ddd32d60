import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../ui/empty-state';
import { NavigationBar } from '../ui/headers';
import type { Action } from '../ui/notice';
import { Screen, ScrollBody } from '../ui/screen';

interface NotFoundScreenProps {
  title: string;
  message: string;
  action?: Action;
}

const GO_TO_DINING: Action = { label: 'Go to Dining', onPress: () => router.dismissTo('/') };

/** The destination of a link to something that does not exist, or no longer does. */
export function NotFoundScreen({ title, message, action = GO_TO_DINING }: NotFoundScreenProps) {
  return (
    <Screen>
      <NavigationBar />
      <ScrollBody>
        <EmptyState icon={SearchX} title={title} message={message} action={action} />
      </ScrollBody>
    </Screen>
  );
}
