import type { RouteStep } from '@campus-helper/core/api/route';
import { memo } from 'react';
import { View } from 'react-native';
import { useSetting } from '../../../data/settings/use-settings';
import { formatStepDistance } from '../../../format/distances';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { MANEUVER_ICONS } from './maneuver-icons';

const ROW_CLASS_NAME = 'min-h-11 flex-row items-center gap-3 border-t border-border py-2.5';
const SKELETON_WIDTH_CLASSES = ['w-3/5', 'w-4/5', 'w-1/2'];

/** Keeps the sheet at its height while a route loads. */
export function TurnListSkeleton() {
  return (
    <View className="pt-3">
      {SKELETON_WIDTH_CLASSES.map((widthClassName) => (
        <View key={widthClassName} className={ROW_CLASS_NAME}>
          <View className="size-5 rounded-full bg-fill" />
          <View className={`h-3.5 rounded-full bg-fill ${widthClassName}`} />
        </View>
      ))}
    </View>
  );
}

export const TurnList = memo(function TurnList({ steps }: { steps: RouteStep[] }) {
  const units = useSetting('units');
  return (
    <View role="list" aria-label="Turns" className="pt-3">
      {steps.map(({ text, maneuver, distanceM }, index) => (
        <View key={index} accessible role="listitem" className={ROW_CLASS_NAME}>
          <Icon icon={MANEUVER_ICONS[maneuver]} color="accent" />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
            <Text className="min-w-[70%] flex-1">{text}</Text>
            {distanceM > 0 && (
              <Text variant="secondary" color="textSecondary" isTabular>
                {formatStepDistance(distanceM, units)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
});
