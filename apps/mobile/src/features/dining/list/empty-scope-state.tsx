import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import { EmptyState } from '../../../ui/empty-state';
import type { HallScope } from './dining-rows';

const EMPTY_STATES = {
  all: { icon: Utensils, title: 'No dining halls are listed', message: 'Pull down to check again.' },
  open: { icon: Moon, title: 'Nothing is open right now', message: 'The full list shows when each hall opens.' },
  favorites: { icon: Heart, title: 'No favorites yet', message: 'Tap the heart on any hall or food.' },
};

export function EmptyScopeState({ scope, onShowAll }: { scope: HallScope; onShowAll: () => void }) {
  const action = scope === 'all' ? undefined : { label: 'Show all halls', onPress: onShowAll };
  return <EmptyState {...EMPTY_STATES[scope]} action={action} />;
}
