import Heart from 'lucide-react-native/icons/heart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { View } from 'react-native';
import { countActiveFilters } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { useToday } from '../../../data/use-clock';
import { formatDate } from '../../../format/dates';
import { Chip } from '../../../ui/chip';
import { LargeTitle } from '../../../ui/headers';
import { DietFilterSummary } from '../food/diet-filter-summary';
import { useCampusClockValue } from '../hours/use-hall-states';
import type { HallScope } from './dining-rows';

const SCOPE_CHIPS = [
  { scope: 'all', label: 'All', icon: undefined },
  { scope: 'open', label: 'Open now', icon: undefined },
  { scope: 'favorites', label: 'Favorites', icon: Heart },
] as const;

/** The date is the campus's, because the hours below it are. */
export const DiningTitle = memo(function DiningTitle() {
  const deviceDate = useToday();
  const campusDate = useCampusClockValue((clock) => clock.date);
  return <LargeTitle title="Dining" overline={formatDate(campusDate ?? deviceDate, 'EEEE, MMM d')} />;
});

export function ScopeChips({ scope, onChange }: { scope: HallScope; onChange: (scope: HallScope) => void }) {
  return (
    <View role="radiogroup" aria-label="Show" className="-my-1 flex-row flex-wrap gap-x-2">
      {SCOPE_CHIPS.map((chip) => (
        <Chip
          key={chip.scope}
          role="radio"
          label={chip.label}
          icon={chip.icon}
          isSelected={chip.scope === scope}
          onPress={() => onChange(chip.scope)}
        />
      ))}
    </View>
  );
}

export function SearchFilterControl({ hiddenCount, onEdit }: { hiddenCount: number; onEdit: () => void }) {
  const hasFilter = countActiveFilters(useDietFilter()) > 0;
  if (hasFilter) return <DietFilterSummary hiddenCount={hiddenCount} onEdit={onEdit} />;
  return (
    <View className="-my-1 flex-row">
      <Chip role="button" label="Diet and allergens" icon={SlidersHorizontal} onPress={onEdit} />
    </View>
  );
}
