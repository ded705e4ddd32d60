import { FlashList, type FlashListRef } from '@shopify/flash-list';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import type { HallFood } from '../../../data/content/content-repository';
import { EmptyState } from '../../../ui/empty-state';
import { Screen, useScrollProps } from '../../../ui/screen';
import { usePullToRefresh } from '../../../ui/use-pull-to-refresh';
import { DietFilterSheet } from '../food/diet-filter-sheet';
import { DietFilterSummary } from '../food/diet-filter-summary';
import { FoodRow } from '../food/food-row';
import { getRowKey, getRowType, type FoodListRow, type HeadingListRow } from '../food/food-sections';
import { AllHiddenState, NoResultsState } from '../food/no-food-states';
import { SectionHeading } from '../food/section-heading';
import type { HallState } from '../hours/hall-state';
import { useRefreshHours } from '../hours/use-refresh-hours';
import { HallBar, HallSearchBar } from './hall-bar';
import { HallSummary } from './hall-summary';
import { MenuControls } from './menu-controls';
import { useMenuRows } from './use-menu-rows';
import { useMenuSelection } from './use-menu-selection';

/** The scroll offset at which the large title has left the screen. */
const TITLE_HEIGHT = 40;

function renderRow({ item: row }: { item: HeadingListRow | FoodListRow }) {
  if (row.type === 'heading') return <SectionHeading title={row.title} note={row.note} />;
  return <FoodRow item={row.item} isFirst={row.isFirst} isLast={row.isLast} />;
}

export function HallDetail({ hallState, food }: { hallState: HallState; food: HallFood }) {
  const { hall, today } = hallState;
  const [query, setQuery] = useState<string | null>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const selection = useMenuSelection(hallState, food.menus);
  const { rows, hiddenCount } = useMenuRows({ food, selection, today, query });
  const refreshControl = usePullToRefresh(useRefreshHours());
  const scrollProps = useScrollProps();
  const listRef = useRef<FlashListRef<HeadingListRow | FoodListRow>>(null);
  const isSearching = query !== null;
  const hasItems = food.items.length > 0;
  const openFilter = () => setIsFilterOpen(true);

  const changeQuery = useCallback((newQuery: string | null) => {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  function renderEmptyState() {
    if (hiddenCount > 0) return <AllHiddenState hiddenCount={hiddenCount} onEditFilter={openFilter} />;
    if (query) return <NoResultsState query={query} />;
    return <EmptyState icon={UtensilsCrossed} title={hasItems ? 'Nothing is on this menu' : 'No menu is published'} />;
  }

  const header = (
    <View className="gap-3">
      {!isSearching && <HallSummary hallState={hallState} />}
      {!isSearching && hasItems && (
        <MenuControls hallState={hallState} menus={food.menus} selection={selection} onEditFilter={openFilter} />
      )}
      {hasItems && <DietFilterSummary hiddenCount={hiddenCount} onEdit={openFilter} />}
    </View>
  );

  return (
    <Screen>
      {isSearching ? (
        <HallSearchBar hall={hall} onQueryChange={changeQuery} />
      ) : (
        <HallBar hall={hall} isTitleVisible={isScrolled} onSearch={hasItems ? () => changeQuery('') : undefined} />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
        {...scrollProps}
      />
      {isFilterOpen && <DietFilterSheet onClose={() => setIsFilterOpen(false)} />}
    </Screen>
  );
}
