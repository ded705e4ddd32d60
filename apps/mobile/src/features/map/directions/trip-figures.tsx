import { View } from 'react-native';
import { useAdapters } from '../../../adapters/adapters';
import { useSetting } from '../../../data/settings/use-settings';
import { useClockValue } from '../../../data/use-clock';
import { formatTime } from '../../../format/dates';
import { formatRouteDistance, formatTravelTime } from '../../../format/distances';
import { Text } from '../../../ui/text';

/** The travel time, above the distance and the time of arrival. */
export function TripFigures({ distanceM, durationS }: { distanceM: number; durationS: number }) {
  const { clock } = useAdapters();
  const units = useSetting('units');
  // Whole minutes, so that the time of arrival equals the clock plus the travel time as both are shown.
  const durationMs = Math.max(1, Math.round(durationS / 60)) * 60_000;
  const arrivalTime = useClockValue((nowMs) => formatTime(nowMs + durationMs, clock.getTimeZone()));
  return (
    <View accessible className="min-w-36 flex-1">
      <Text variant="headline">{formatTravelTime(durationS)}</Text>
      <Text variant="secondary" color="textSecondary">
        {formatRouteDistance(distanceM, units)} · Arrive {arrivalTime}
      </Text>
    </View>
  );
}
