import type { Building } from '@campus-helper/core/content/schema';
import { memo } from 'react';
import { View } from 'react-native';
import { formatWalkEstimate } from '../../../data/location/walk-estimate';
import { joinDetails } from '../../../format/details';
import { CardSegment, type CardPosition } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { getCategoryIcon } from './category-icon';

interface BuildingRowProps extends CardPosition {
  building: Building;
  walkMinutes: number | null;
  onSelect: (building: Building) => void;
}

export const BuildingRow = memo(function BuildingRow({
  building,
  walkMinutes,
  onSelect,
  ...position
}: BuildingRowProps) {
  return (
    <CardSegment {...position}>
      <Touchable role="button" className="flex-row items-center gap-3 px-4 py-2.5" onPress={() => onSelect(building)}>
        <View className="size-9 items-center justify-center rounded-full bg-fill">
          <Icon icon={getCategoryIcon(building.category)} color="textSecondary" size={18} />
        </View>
        <View className="flex-1">
          <Text weight="medium">{building.name}</Text>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="secondary" color="textSecondary" className="shrink">
              {joinDetails([building.abbrev, building.category])}
            </Text>
            {walkMinutes !== null && (
              <Text variant="secondary" color="textSecondary">
                {formatWalkEstimate(walkMinutes)}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
    </CardSegment>
  );
});
