import type { Building } from '@campus-helper/core/content/schema';
import BuildingIcon from 'lucide-react-native/icons/building';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAllowedPosition } from '../../../data/location/use-allowed-position';
import { estimateWalkMinutes } from '../../../data/location/walk-estimate';
import { Chip, ChipRow } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { SectionLabel } from '../../../ui/headers';
import { useScrollProps } from '../../../ui/screen';
import { VirtualList } from '../../../ui/virtual-list';
import { BuildingRow } from './building-row';
import type { DirectoryRow } from './directory-rows';
import { useDirectory } from './use-directory';

interface BuildingListProps {
  buildings: Building[];
  query: string;
  /** Precedes the directory while there is no query. */
  header?: ReactNode;
  onSelect: (building: Building) => void;
}

function NoBuildings({ query }: { query: string }) {
  if (query === '') return <EmptyState icon={BuildingIcon} title="No buildings are listed yet" />;
  return (
    <EmptyState
      icon={SearchX}
      title={`No buildings match “${query}”`}
      message="Try its abbreviation or part of its name."
    />
  );
}

/** The matches of `query`, or the directory. */
export const BuildingList = memo(function BuildingList({ buildings, query, header, onSelect }: BuildingListProps) {
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);
  const { categories, rows } = useDirectory(buildings, query, selectedCategory);
  const position = useAllowedPosition();

  function renderRow({ item: row }: { item: DirectoryRow }) {
    if (row.kind === 'heading') return <SectionLabel title={row.title} />;
    const { building, isFirst, isLast } = row;
    const walkMinutes = estimateWalkMinutes(position, building);
    return <BuildingRow {...{ building, walkMinutes, isFirst, isLast, onSelect }} />;
  }

  const browsingHeader = (
    <View className="gap-3">
      {header}
      <ChipRow>
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? ''}
            role="radio"
            label={category ?? 'All'}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <VirtualList
      {...useScrollProps()}
      // New results start at the top.
      key={query === '' ? 'directory' : 'matches'}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={query === '' ? browsingHeader : null}
      ListEmptyComponent={rows && <NoBuildings query={query} />}
    />
  );
});
