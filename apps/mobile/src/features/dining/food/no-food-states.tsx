import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { formatCount } from '../../../format/numbers';
import { EmptyState } from '../../../ui/empty-state';

export function AllHiddenState({ hiddenCount, onEditFilter }: { hiddenCount: number; onEditFilter: () => void }) {
  return (
    <EmptyState
      icon={SlidersHorizontal}
      title="Nothing fits your filters"
      message={`They hide ${formatCount(hiddenCount, 'food')} here.`}
      action={{ label: 'Change filters', onPress: onEditFilter }}
    />
  );
}

export function NoResultsState({ query }: { query: string }) {
  return (
    <EmptyState
      icon={SearchX}
      title={`No results for “${query}”`}
      message="Try another name, or add it yourself."
      action={{
        label: 'Add custom food',
        onPress: () => router.navigate({ pathname: '/custom-food', params: { name: query } }),
      }}
    />
  );
}
