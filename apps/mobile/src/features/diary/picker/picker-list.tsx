import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Copy from 'lucide-react-native/icons/copy';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useContentSection } from '../../../data/content/use-content';
import type { DiaryEntry } from '../../../data/diary/entry';
import type { FoodHistory } from '../../../data/diary/history-repository';
import type { Meal } from '../../../data/diary/meals';
import { CardSegment } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { SectionLabel } from '../../../ui/headers';
import { Icon, type LucideIcon } from '../../../ui/icon';
import type { Action } from '../../../ui/notice';
import { useScrollProps } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { ListSkeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { VirtualList, type VirtualListRef } from '../../../ui/virtual-list';
import { PickerFoodRow } from './picker-food-row';
import type { PickerRow, PickerTab } from './picker-rows';
import { usePickerRows } from './use-picker-rows';

const TAB_SEGMENTS = [
  { value: 'recent', label: 'Recent' },
  { value: 'frequent', label: 'Frequent' },
  { value: 'favorites', label: 'Favorites' },
  { value: 'custom', label: 'Custom' },
] as const;

const EMPTY_TABS = {
  recent: { icon: Clock, title: 'No recent foods yet', message: 'Search the menus to add your first.' },
  frequent: { icon: Repeat, title: 'No frequent foods yet', message: 'Foods you log more than once show up here.' },
  favorites: { icon: Heart, title: 'No favorite foods yet', message: 'Tap the heart on a food to keep it here.' },
  custom: { icon: SquarePen, title: 'No custom foods yet', message: 'Add a food once and it’s here next time.' },
};

function ShortcutButton({ icon, label, onPress }: Action & { icon: LucideIcon }) {
  return (
    <Touchable
      role="button"
      className="min-h-12 min-w-[45%] grow flex-row items-center justify-center gap-2 rounded-button bg-surface px-2 py-2"
      onPress={onPress}
    >
      <Icon icon={icon} color="accent" size={18} />
      <Text variant="secondary" weight="semibold" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

function NoMatches({ query, onAddCustomFood }: { query: string; onAddCustomFood: () => void }) {
  const hasContent = useContentSection('overview') !== null;
  return (
    <EmptyState
      icon={hasContent ? SearchX : CloudDownload}
      title={hasContent ? `No food matches “${query}”` : 'Connect once to load campus data'}
      message={hasContent ? 'Check the spelling, or add it yourself.' : 'Custom foods work without a connection.'}
      action={{ label: 'Add custom food', onPress: onAddCustomFood }}
    />
  );
}

interface PickerListProps {
  history: FoodHistory;
  query: string;
  /** Undefined for today. */
  date: string | undefined;
  meal: Meal;
  mealEntries: DiaryEntry[];
}

export const PickerList = memo(function PickerList({ history, query, date, meal, mealEntries }: PickerListProps) {
  const scrollProps = useScrollProps();
  const [tab, setTab] = useState<PickerTab>('recent');
  const rows = usePickerRows(history, meal, tab, query);
  const isSearching = query !== '';
  const openCopyMeal = () => router.navigate({ pathname: '/copy-meal', params: { date, meal } });
  const openCustomFood = () => router.navigate({ pathname: '/custom-food', params: { date, meal, name: query } });

  const list = useRef<VirtualListRef<PickerRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const header = (
    <View className={`gap-2 ${rows?.[0]?.type === 'heading' ? '' : 'pb-3'}`}>
      <View className="flex-row flex-wrap gap-2">
        <ShortcutButton icon={Copy} label="Copy a meal" onPress={openCopyMeal} />
        <ShortcutButton icon={SquarePen} label="Custom food" onPress={openCustomFood} />
      </View>
      <SegmentedControl label="Foods" segments={TAB_SEGMENTS} value={tab} onChange={setTab} />
    </View>
  );
  const emptyState = isSearching ? (
    <NoMatches query={query} onAddCustomFood={openCustomFood} />
  ) : (
    <EmptyState {...EMPTY_TABS[tab]} />
  );

  return (
    <VirtualList
      {...scrollProps}
      ref={list}
      data={rows ?? []}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={isSearching ? null : header}
      ListEmptyComponent={rows ? emptyState : <ListSkeleton />}
      renderItem={({ item: row }) =>
        row.type === 'heading' ? (
          <SectionLabel title={row.title} />
        ) : (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <PickerFoodRow food={row.item} date={date} meal={meal} mealEntries={mealEntries} />
          </CardSegment>
        )
      }
    />
  );
});
