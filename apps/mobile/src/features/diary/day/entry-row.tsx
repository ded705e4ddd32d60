import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import type { DiaryEntry } from '../../../data/diary/entry';
import { formatCount, formatInteger } from '../../../format/numbers';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { formatSource } from '../entry-text';
import { useDeleteEntry } from '../use-delete-entry';
import { SwipeToDelete } from './swipe-to-delete';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A tap edits the entry. A swipe deletes it, and so does the screen reader's Delete action. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: DiaryEntry }) {
  const deleteEntry = useDeleteEntry();
  const servingsText = formatCount(entry.servings, 'serving');
  const caloriesText = entry.calories === null ? null : formatInteger(entry.calories * entry.servings);
  const spokenCalories = caloriesText === null ? 'calories not listed' : `${caloriesText} kcal`;

  function openEntry(): void {
    router.navigate({ pathname: '/entries/[entryId]', params: { entryId: entry.id } });
  }

  return (
    <SwipeToDelete testID={`swipe-${entry.id}`} onDelete={() => deleteEntry(entry)}>
      {(isSwiped) => (
        <Touchable
          role="button"
          aria-label={`${entry.name}, ${formatSource(entry)}, ${servingsText}, ${spokenCalories}`}
          accessibilityHint="Edits this entry"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => void deleteEntry(entry)}
          className="flex-row items-center gap-3 px-4 py-2.5"
          onPress={isSwiped ? undefined : openEntry}
        >
          <View className="flex-1">
            <Text weight="medium">{entry.name}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatSource(entry)} · {servingsText}
            </Text>
          </View>
          {caloriesText === null ? (
            <Text variant="secondary" color="textSecondary">
              Not listed
            </Text>
          ) : (
            <Text isTabular>{caloriesText}</Text>
          )}
        </Touchable>
      )}
    </SwipeToDelete>
  );
});
