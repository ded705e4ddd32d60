import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { DiaryEntry } from '../../../data/diary/entry';
import { formatCount, formatInteger } from '../../../format/numbers';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { formatSource } from '../entry-text';
import { useDeleteEntry } from '../use-delete-entry';

const DELETE_SWIPE_DISTANCE = 96;
/** Wider than any screen, so that the row never takes a drag to the right from the back gesture. */
const UNREACHABLE_DRAG_DISTANCE = 10_000;
const SWIPE_SPRING = { mass: 0.5, damping: 40, stiffness: 700, overshootClamping: true };

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function renderDeleteBackground() {
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-1.5 bg-danger pr-4">
      <Icon icon={Trash} color="surface" size={18} />
      <Text weight="semibold" color="surface">
        Delete
      </Text>
    </View>
  );
}

/** A tap edits the entry. A swipe to the left deletes it, and so does the screen reader's Delete action. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: DiaryEntry }) {
  const deleteEntry = useDeleteEntry();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const servingsText = formatCount(entry.servings, 'serving');
  const caloriesText = entry.calories === null ? null : formatInteger(entry.calories * entry.servings);
  const spokenCalories = caloriesText === null ? 'calories not listed' : `${caloriesText} kcal`;

  function openEntry(): void {
    router.navigate({ pathname: '/entries/[entryId]', params: { entryId: entry.id } });
  }

  async function deleteRow(): Promise<void> {
    if (!(await deleteEntry(entry))) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      dragOffsetFromLeftEdge={UNREACHABLE_DRAG_DISTANCE}
      overshootRight={false}
      animationOptions={SWIPE_SPRING}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      onSwipeableOpen={() => void deleteRow()}
    >
      <View className="bg-surface">
        <Touchable
          role="button"
          aria-label={`${entry.name}, ${formatSource(entry)}, ${servingsText}, ${spokenCalories}`}
          accessibilityHint="Edits this entry"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => void deleteRow()}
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
      </View>
    </Swipeable>
  );
});
