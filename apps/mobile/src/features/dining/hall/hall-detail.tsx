import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import type { HallFood } from '../../../data/content/content-repository';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import type { VirtualListRef } from '../../../ui/virtual-list';
import { DietFilterSheet } from '../food/diet-filter-sheet';
import { DietFilterSummary } from '../food/diet-filter-summary';
import { FoodRow } from '../food/food-row';
import type { SectionRow } from '../../../data/food-sections';
import { AllHiddenState, NoResultsState } from '../food/no-food-states';
import { RowList } from '../food/row-list';
import type { HallState } from '../hours/hall-state';
import { HallBar, HallSearchBar } from './hall-bar';
import { HallSummary } from './hall-summary';
import { MenuControls } from './menu-controls';
import { MenuHeading } from './menu-heading';
import { OptionSheet } from './option-sheet';
import { useMenuRows } from './use-menu-rows';
import { useMenuSelection } from './use-menu-selection';

/** The scroll offset at which the large title has left the screen. */
const TITLE_HEIGHT = 40;

/** A menu with fewer sections is quicker to scroll through than to jump in. */
const MIN_JUMP_SECTION_COUNT = 5;

export function HallDetail({ hallState, food }: { hallState: HallState; food: HallFood }) {
  const { hall, today } = hallState;
  const [query, setQuery] = useState<string | null>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [jumpOriginKey, setJumpOriginKey] = useState<string | null>(null);
  const selection = useMenuSelection(hallState, food.menus);
  const { rows, hiddenCount } = useMenuRows({ food, selection, today, query });
  const listRef = useRef<VirtualListRef<SectionRow>>(null);
  const isSearching = query !== null;
  const hasItems = food.items.length > 0;
  const headings = rows.filter((row) => row.type === 'heading');
  const openFilter = () => setIsFilterOpen(true);

  function changeQuery(newQuery: string | null): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function scrollToRow(key: string): void {
    void listRef.current?.scrollToIndex({ index: rows.findIndex((row) => row.key === key), animated: false });
  }

  function renderRow({ item: row }: { item: SectionRow }) {
    if (row.type === 'food') return <FoodRow item={row.item} isFirst={row.isFirst} isLast={row.isLast} />;
    const canJump = headings.length >= MIN_JUMP_SECTION_COUNT;
    return <MenuHeading row={row} onJump={canJump ? () => setJumpOriginKey(row.key) : undefined} />;
  }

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
      <RowList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
      />
      {isFilterOpen && <DietFilterSheet onClose={() => setIsFilterOpen(false)} />}
      {jumpOriginKey !== null && (
        <OptionSheet
          title="Jump to"
          options={headings.map(({ key, title }) => ({ value: key, label: title }))}
          selectedValue={jumpOriginKey}
          onSelect={scrollToRow}
          onClose={() => setJumpOriginKey(null)}
        />
      )}
    </Screen>
  );
}
