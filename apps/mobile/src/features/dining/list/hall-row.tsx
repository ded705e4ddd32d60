import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { View } from 'react-native';
import { useFavoriteIds } from '../../../data/favorites/use-favorites';
import { formatWalkEstimate } from '../../../data/location/walk-estimate';
import { joinDetails, joinSpokenParts } from '../../../format/details';
import { CardSegment, type CardPosition } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { FavoriteName } from '../food/favorite-name';
import { closesBeforeArrival, type HallState } from '../hours/hall-state';
import { formatDayHours, formatNextOpening, formatStatus } from '../hours/hours-text';
import { StatusBadge } from '../hours/status-badge';
import { HoursTimeline } from './hours-timeline';

function formatRowHours({ dayHours }: HallState): string[] {
  if (dayHours.kind === 'open') return formatDayHours(dayHours);
  return dayHours.kind === 'closed' ? [dayHours.closedNote ?? 'Closed today'] : [];
}

function formatRowDetail({ hall, status, today }: HallState, venueName?: string): string {
  const nextOpening = formatNextOpening(status, today);
  return venueName ? joinDetails([`Includes ${venueName}`, nextOpening]) : (nextOpening ?? hall.area);
}

interface HallRowProps extends CardPosition {
  hallState: HallState;
  venueName?: string;
  walkMinutes: number | null;
}

export const HallRow = memo(function HallRow({ hallState, venueName, walkMinutes, isFirst, isLast }: HallRowProps) {
  const { hall, status } = hallState;
  const isFavorite = useFavoriteIds('hall').includes(hall.id);
  const isOutOfReach = closesBeforeArrival(status, walkMinutes);
  const detail = isOutOfReach ? 'Closes before you get there' : formatRowDetail(hallState, venueName);
  const hours = formatRowHours(hallState);
  const walkEstimate = walkMinutes === null ? null : formatWalkEstimate(walkMinutes);
  const labelParts = [
    hall.name,
    formatStatus(status),
    detail,
    ...hours,
    walkEstimate && `${walkEstimate} on foot`,
    isFavorite && 'favorite',
  ];

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        role="button"
        aria-label={joinSpokenParts(labelParts)}
        className="gap-1 px-4 py-3"
        onPress={() => router.navigate({ pathname: '/halls/[hallId]', params: { hallId: hall.id } })}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <FavoriteName name={hall.name} isFavorite={isFavorite} weight="semibold" />
          <StatusBadge status={status} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant="secondary"
            weight={isOutOfReach ? 'medium' : 'regular'}
            color={isOutOfReach ? 'warning' : 'textSecondary'}
            className="shrink"
          >
            {detail}
          </Text>
          <View className="shrink flex-row flex-wrap gap-x-1">
            {hours.map((period, index) => (
              <Text key={period} variant="secondary" color="textSecondary" className="shrink">
                {index < hours.length - 1 ? `${period},` : period}
              </Text>
            ))}
          </View>
        </View>
        <View className="flex-row items-center justify-end gap-2 py-0.5">
          {status.kind !== 'unpublished' && <HoursTimeline hallState={hallState} />}
          {walkEstimate ? (
            <View className="min-w-[96px] flex-row items-center justify-end gap-1">
              <Icon icon={Footprints} color="textSecondary" size={13} />
              <Text variant="caption" color="textSecondary">
                {walkEstimate}
              </Text>
            </View>
          ) : null}
        </View>
      </Touchable>
    </CardSegment>
  );
});
