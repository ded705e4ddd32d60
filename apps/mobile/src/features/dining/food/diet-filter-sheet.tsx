import { ALLERGENS, DIET_TAGS } from '@campus-helper/core/content/schema';
import { View } from 'react-native';
import { countActiveFilters } from '../../../data/diet/diet-filter';
import { useDietFilter } from '../../../data/diet/use-diet-filter';
import { useUpdateSettings } from '../../../data/settings/use-settings';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { ModalSheet } from '../../../ui/modal-sheet';
import { Text } from '../../../ui/text';
import { formatTagName } from './diet-text';

interface TagGroupProps<Tag> {
  title: string;
  tags: readonly Tag[];
  selectedTags: Tag[];
  onChange: (selectedTags: Tag[]) => void;
}

function TagGroup<Tag extends string>({ title, tags, selectedTags, onChange }: TagGroupProps<Tag>) {
  function toggleTag(toggledTag: Tag): void {
    onChange(tags.filter((tag) => (tag === toggledTag ? !selectedTags.includes(tag) : selectedTags.includes(tag))));
  }

  return (
    <View>
      <Text variant="secondary" weight="semibold" color="textSecondary" role="heading" className="px-1 pb-1">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={formatTagName(tag)}
            isSelected={selectedTags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
    </View>
  );
}

export function DietFilterSheet({ onClose }: { onClose: () => void }) {
  const filter = useDietFilter();
  const updateSettings = useUpdateSettings();
  return (
    <ModalSheet
      title="Diet and allergens"
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Clear all"
            variant="secondary"
            className="grow"
            disabled={countActiveFilters(filter) === 0}
            onPress={() => updateSettings({ requiredDietTags: [], excludedAllergens: [] })}
          />
          <Button label="Done" className="grow-[3]" onPress={onClose} />
        </View>
      }
    >
      <TagGroup
        title="Show only"
        tags={DIET_TAGS}
        selectedTags={filter.requiredDietTags}
        onChange={(requiredDietTags) => updateSettings({ requiredDietTags })}
      />
      <TagGroup
        title="Hide food that contains"
        tags={ALLERGENS}
        selectedTags={filter.excludedAllergens}
        onChange={(excludedAllergens) => updateSettings({ excludedAllergens })}
      />
      <Text variant="secondary" color="textSecondary" className="px-1">
        Filters apply to every menu and to search. They rely on what each hall declares, so ask the staff about
        cross-contact.
      </Text>
    </ModalSheet>
  );
}
