import type { Building } from '@campus-helper/core/content/schema';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { Text } from '../../../ui/text';
import { useBackButton } from '../../../ui/use-back-button';
import { BuildingList } from './building-list';
import { useAddRecentBuilding } from './use-directory';

interface BuildingFinderProps {
  buildings: Building[];
  /** With a title, the keyboard stays closed until the field is tapped, so that `header` is in view. */
  title?: string;
  header?: ReactNode;
  onSelect: (building: Building) => void;
  onClose: () => void;
}

/** Covers its parent with a search field and the directory. */
export function BuildingFinder({ buildings, title, header, onSelect, onClose }: BuildingFinderProps) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const addRecentBuilding = useAddRecentBuilding();
  useBackButton(onClose);

  function selectBuilding(building: Building): void {
    Keyboard.dismiss();
    addRecentBuilding(building.id);
    onSelect(building);
  }

  const closeButton = <IconButton icon={ChevronLeft} label="Close search" onPress={onClose} />;
  return (
    // A view that is flattened away would not receive VoiceOver's escape gesture.
    <View collapsable={false} className="absolute inset-0" onAccessibilityEscape={onClose}>
      <Screen>
        {title !== undefined && (
          <View className="flex-row items-center gap-3 px-4 pt-2">
            {closeButton}
            <Text variant="title" role="heading" isScaleLimited className="flex-1">
              {title}
            </Text>
          </View>
        )}
        <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
          {title === undefined && closeButton}
          <SearchField
            placeholder="Find building"
            className="flex-1"
            autoFocus={title === undefined}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <BuildingList buildings={buildings} query={deferredQuery} header={header} onSelect={selectBuilding} />
      </Screen>
    </View>
  );
}
