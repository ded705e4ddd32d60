import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
/** A released row is judged by where its speed would carry it in this time, so that a flick deletes. */
const PROJECTION_TIME_S = 0.05;
const ANIMATION = { duration: 160 };

interface SwipeToDeleteProps {
  testID: string;
  /** Resolves to whether the row was deleted. If not, it slides back. */
  onDelete: () => Promise<boolean>;
  children: (isSwiped: boolean) => ReactNode;
}

/** Takes only a drag to the left. A drag to the right is left to the back gesture, and a vertical one to the list. */
export function SwipeToDelete({ testID, onDelete, children }: SwipeToDeleteProps) {
  const { width } = useWindowDimensions();
  const [isSwiped, setIsSwiped] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function resetRow(): void {
    offsetX.set(withTiming(0, ANIMATION, () => scheduleOnRN(setIsSwiped, false)));
  }

  function deleteRow(): void {
    void onDelete().then((isDeleted) => {
      if (!isDeleted) resetRow();
    });
  }

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiped, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      if (isReleased && translationX + velocityX * PROJECTION_TIME_S < -DELETE_DISTANCE) {
        offsetX.set(withTiming(-width, ANIMATION, () => scheduleOnRN(deleteRow)));
      } else {
        scheduleOnRN(resetRow);
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {isSwiped && (
          <View aria-hidden className="absolute inset-0 flex-row items-center justify-end gap-1.5 bg-danger pr-4">
            <Icon icon={Trash} color="surface" size={18} />
            <Text weight="semibold" color="surface">
              Delete
            </Text>
          </View>
        )}
        <Animated.View style={rowStyle}>
          <View className="bg-surface">{children(isSwiped)}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
