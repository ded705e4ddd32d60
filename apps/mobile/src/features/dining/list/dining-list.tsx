import { useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAllowedPosition } from '../../../data/location/use-allowed-position';
import { estimateWalkMinutes } from '../../../data/location/walk-estimate';
import { ListSkeleton } from '../../../ui/skeleton';
import type { VirtualListRef } from '../../../ui/virtual-list';
import { DietFilterSheet } from '../food/diet-filter-sheet';
import { FoodRow } from '../food/food-row';
import { AllHiddenState, NoResultsState } from '../food/no-food-states';
import { QueryField } from '../food/query-field';
import { SectionHeading } from '../food/section-heading';
import { RowList } from '../food/row-list';
import type { HallState } from '../hours/hall-state';
import { DiaryButton } from './diary-button';
import { DiningTitle, ScopeChips, SearchFilterControl } from './dining-header';
import { LastCheckNotice, StorageNotice } from './dining-notices';
import type { DiningRow, HallScope } from './dining-rows';
import { EmptyScopeState } from './empty-scope-state';
import { HallRow } from './hall-row';
import { useDiningRows } from './use-dining-rows';

export function DiningList({ hallStates }: { hallStates: HallState[] }) {
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<HallScope>('all');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const { rows, hiddenCount, isPending } = useDiningRows({ hallStates, scope, query, isListLoaded });
  const position = useAllowedPosition();
  const listRef = useRef<VirtualListRef<DiningRow>>(null);
  useScrollToTop(listRef);
  const openFilter = () => setIsFilterOpen(true);

  function renderRow({ item: row }: { item: DiningRow }) {
    if (row.type === 'heading') return <SectionHeading title={row.title} note={row.note} />;
    const cardPosition = { isFirst: row.isFirst, isLast: row.isLast };
    if (row.type === 'hall') {
      const walkMinutes = estimateWalkMinutes(position, row.hallState.hall);
      return (
        <HallRow hallState={row.hallState} venueName={row.venueName} walkMinutes={walkMinutes} {...cardPosition} />
      );
    }
    const state = hallStates.find(({ hall }) => hall.id === row.item.hallId);
    return (
      <FoodRow item={row.item} hallName={state?.hall.name} hallStatusKind={state?.status.kind} {...cardPosition} />
    );
  }

  function renderEmptyState() {
    if (query === '') return <EmptyScopeState scope={scope} onShowAll={() => setScope('all')} />;
    if (isPending) return <ListSkeleton />;
    if (hiddenCount > 0) return <AllHiddenState hiddenCount={hiddenCount} onEditFilter={openFilter} />;
    return <NoResultsState query={query} />;
  }

  const header = (
    <View className={`gap-3 ${rows[0]?.type === 'heading' ? '' : 'pb-3'}`}>
      <DiningTitle />
      <QueryField placeholder="Search halls and food" onQueryChange={setQuery} />
      <StorageNotice />
      {query === '' ? (
        <>
          <DiaryButton />
          <LastCheckNotice />
          <ScopeChips scope={scope} onChange={setScope} />
        </>
      ) : (
        <SearchFilterControl hiddenCount={hiddenCount} onEdit={openFilter} />
      )}
    </View>
  );

  return (
    <>
      <RowList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        onLoad={() => setIsListLoaded(true)}
      />
      {isFilterOpen && <DietFilterSheet onClose={() => setIsFilterOpen(false)} />}
    </>
  );
}
