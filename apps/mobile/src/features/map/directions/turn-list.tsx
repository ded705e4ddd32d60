import type { RouteStep } from '@campus-helper/core/api/route';
import { memo } from 'react';
import { View } from 'react-native';
import { useSetting } from '../../../data/settings/use-settings';
import { formatStepDistance } from '../../../format/distances';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { MANEUVER_ICONS } from './maneuver-icons';

export const TurnList = memo(function TurnList({ steps }: { steps: RouteStep[] }) {
  const units = useSetting('units');
  return (
    <View role="list" aria-label="Turns" className="pt-3">
      {steps.map(({ text, maneuver, distanceM }, index) => (
        <View
          key={index}
          accessible
          role="listitem"
          className="min-h-11 flex-row items-center gap-3 border-t border-border py-2.5"
        >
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
