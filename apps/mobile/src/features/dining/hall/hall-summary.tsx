import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { useAllowedPosition } from '../../../data/location/use-allowed-position';
import { estimateWalkMinutes, formatWalkEstimate } from '../../../data/location/walk-estimate';
import { joinDetails } from '../../../format/details';
import { RowCard } from '../../../ui/card';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { closesBeforeArrival, type HallState } from '../hours/hall-state';
import { formatNextOpening } from '../hours/hours-text';
import { StatusBadge } from '../hours/status-badge';
import { HallActions } from './hall-actions';
import { HoursRow } from './hours-row';
import { PricesRow } from './prices-row';

/** A longer name is set smaller, so that it does not push the menu off the screen. */
const MAX_LARGE_TITLE_LENGTH = 14;

/** Everything above the menu. */
export const HallSummary = memo(function HallSummary({ hallState }: { hallState: HallState }) {
  const { hall, status, today } = hallState;
  const walkMinutes = estimateWalkMinutes(useAllowedPosition(), hall);
  const nextOpening = formatNextOpening(status, today);
  return (
    <View className="gap-2">
      <View className="pb-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant={hall.name.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'largeTitle'}
            role="heading"
            className="max-w-full"
          >
            {hall.name}
          </Text>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2 py-1">
            <StatusBadge status={status} />
            {nextOpening ? (
              <Text variant="secondary" weight="medium" className="shrink">
                {nextOpening}
              </Text>
            ) : null}
          </View>
        </View>
        <Text variant="secondary" color="textSecondary">
          {joinDetails([
            hall.area,
            hall.addressText,
            walkMinutes !== null && `${formatWalkEstimate(walkMinutes)} on foot`,
          ])}
        </Text>
      </View>
      {closesBeforeArrival(status, walkMinutes) && (
        <Notice icon={ClockAlert} tone="warning">
          Closes before you get there
        </Notice>
      )}
      <HallActions hall={hall} />
      <RowCard>
        <HoursRow hallState={hallState} />
        <PricesRow hall={hall} />
      </RowCard>
    </View>
  );
});
