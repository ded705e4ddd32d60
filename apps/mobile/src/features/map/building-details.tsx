import type { Building, Hall } from '@campus-helper/core/content/schema';
import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Footprints from 'lucide-react-native/icons/footprints';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { FavoriteButton } from '../../components/favorite-button';
import { estimateWalkMinutes, formatWalkEstimate } from '../../data/location/walk-estimate';
import { formatCount } from '../../format/numbers';
import { joinDetails } from '../../format/details';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { FactLine } from './fact-line';
import type { MapTarget } from './waypoint';

interface BuildingDetailsProps {
  target: MapTarget;
  halls: Hall[];
  position: Coordinates | null;
  onClose: () => void;
}

function describeTarget({ building, hall }: MapTarget): string {
  const parts = hall
    ? ['Dining', building?.name ?? hall.area, hall.addressText]
    : [building?.abbrev, building?.category, building?.addressText];
  return joinDetails([...new Set(parts)]);
}

function countStepFreeEntrances(building: Building | undefined): number {
  return building?.entrances?.filter(({ stepFree }) => stepFree).length ?? 0;
}

/** The content of the Map's sheet. */
export function BuildingDetails({ target, halls, position, onClose }: BuildingDetailsProps) {
  const { waypoint, building, hall } = target;
  const aliases = hall ? [] : (building?.aliases ?? []);
  const buildingHalls = hall ? [] : halls.filter(({ buildingId }) => buildingId === building?.id);
  const stepFreeCount = countStepFreeEntrances(building);
  const walkMinutes = estimateWalkMinutes(position, waypoint);
  const params = hall ? { hallId: hall.id } : { buildingId: building?.id };
  useAnnouncement(`Showing ${waypoint.name}`);

  return (
    <View className="gap-3">
      <View>
        <View className="-mt-1 flex-row items-start">
          <Text variant="headline" role="heading" className="flex-1 pt-1.5">
            {waypoint.name}
          </Text>
          <IconButton icon={X} label="Close" variant="fill" className="-mb-1.5 -mr-1" onPress={onClose} />
        </View>
        <Text variant="secondary" color="textSecondary" className="pt-0.5">
          {describeTarget(target)}
        </Text>
        {aliases.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            Also called {aliases.join(', ')}
          </Text>
        )}
      </View>
      {(walkMinutes !== null || stepFreeCount > 0) && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {walkMinutes !== null && <FactLine icon={Footprints} text={`${formatWalkEstimate(walkMinutes)} walk`} />}
          {stepFreeCount > 0 && (
            <FactLine icon={Accessibility} color="success" text={formatCount(stepFreeCount, 'step-free entrance')} />
          )}
        </View>
      )}
      <View className="flex-row gap-2.5">
        <Button
          label="Directions"
          icon={Footprints}
          className="flex-1"
          onPress={() => router.navigate({ pathname: '/directions', params })}
        />
        {!hall && building && (
          <View className="w-[52px] items-center justify-center rounded-button bg-fill">
            <FavoriteButton kind="building" targetId={building.id} variant="fill" />
          </View>
        )}
      </View>
      {buildingHalls.length > 0 && (
        <View className="-mb-1 flex-row flex-wrap gap-x-2">
          {buildingHalls.map(({ id, name }) => (
            <Chip
              key={id}
              role="button"
              icon={Utensils}
              label={name}
              onPress={() => router.navigate(`/halls/${encodeURIComponent(id)}`, { withAnchor: true })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
