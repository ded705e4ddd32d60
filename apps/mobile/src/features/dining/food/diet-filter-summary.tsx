import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { countActiveFilters } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { Notice } from '../../../ui/notice';
import { formatFilterSummary } from './diet-text';

/** Names the active filters and counts the foods that they hide. Renders nothing without a filter. */
export function DietFilterSummary({ hiddenCount, onEdit }: { hiddenCount: number; onEdit: () => void }) {
  const filter = useDietFilter();
  if (countActiveFilters(filter) === 0) return null;
  return (
    <Notice icon={SlidersHorizontal} action={{ label: 'Edit', onPress: onEdit }}>
      {formatFilterSummary(filter, hiddenCount)}
    </Notice>
  );
}
