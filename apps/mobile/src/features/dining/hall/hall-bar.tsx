import type { Hall } from '@campus-helper/core/content/schema';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { FavoriteButton } from '../../../components/favorite-button';
import { Button } from '../../../ui/button';
import { NavigationBar } from '../../../ui/headers';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { QueryField } from '../food/query-field';

interface HallBarProps {
  hall: Hall;
  isTitleVisible: boolean;
  /** Omit it for a hall without items. */
  onSearch?: () => void;
}

export function HallBar({ hall, isTitleVisible, onSearch }: HallBarProps) {
  return (
    <NavigationBar
      title={
        isTitleVisible && (
          <Text weight="semibold" isScaleLimited numberOfLines={1} className="self-stretch pl-1">
            {hall.name}
          </Text>
        )
      }
      trailing={
        <>
          {onSearch && <IconButton icon={Search} label="Search this hall" onPress={onSearch} />}
          <FavoriteButton kind="hall" targetId={hall.id} />
        </>
      }
    />
  );
}

interface HallSearchBarProps {
  hall: Hall;
  /** Null closes the search. */
  onQueryChange: (query: string | null) => void;
}

/** Replaces the navigation bar, where the keyboard cannot cover it. */
export function HallSearchBar({ hall, onQueryChange }: HallSearchBarProps) {
  const closeSearch = () => onQueryChange(null);
  return (
    <View className="flex-row items-center py-2 pl-4">
      <QueryField
        autoFocus
        className="flex-1"
        placeholder={`Search ${hall.name}`}
        onQueryChange={onQueryChange}
        onCancel={closeSearch}
      />
      <Button label="Cancel" variant="plain" onPress={closeSearch} />
    </View>
  );
}
