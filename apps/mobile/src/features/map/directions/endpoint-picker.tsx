import type { Building } from '@campus-helper/core/content/schema';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/adapters';
import type { CurrentPosition } from '../../../data/location/use-current-position';
import { Button } from '../../../ui/button';
import { RowCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { FLOATING_SHADOW } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';
import { useBackButton } from '../../../ui/use-back-button';
import { BuildingFinder } from '../directory/building-finder';
import { getBuildingWaypoint } from '../waypoint';
import { CURRENT_POSITION_NAME, type Endpoint, type EndpointName } from './use-route-plan';

interface EndpointPickerProps {
  name: EndpointName;
  buildings: Building[];
  position: CurrentPosition;
  onSelect: (endpoint: Endpoint) => void;
  /** Null while the map is unavailable. */
  onPickOnMap: (() => void) | null;
  onClose: () => void;
}

export function EndpointPicker({ name, buildings, position, onSelect, onPickOnMap, onClose }: EndpointPickerProps) {
  const { locationProvider } = useAdapters();
  const isDenied = position.kind === 'denied';
  const header = (
    <>
      {isDenied && (
        <Notice icon={LocateOff} action={{ label: 'Settings', onPress: locationProvider.openSettings }}>
          Location access is off.
        </Notice>
      )}
      {position.kind === 'unavailable' && (
        <Notice icon={LocateOff} tone="warning">
          We couldn’t find your location. Check that location services are on.
        </Notice>
      )}
      <RowCard>
        {!isDenied && (
          <ListRow icon={LocateFixed} title={CURRENT_POSITION_NAME} onPress={() => onSelect('current-position')} />
        )}
        {onPickOnMap && <ListRow icon={MapPinned} title="Pick on the map" onPress={onPickOnMap} />}
      </RowCard>
    </>
  );

  return (
    <BuildingFinder
      buildings={buildings}
      title={`Choose a ${name}`}
      header={header}
      onSelect={(building) => onSelect(getBuildingWaypoint(building))}
      onClose={onClose}
    />
  );
}

/** Replaces the endpoint fields while the next tap on the map sets an endpoint. */
export function PickOnMapPrompt({ name, onCancel }: { name: EndpointName; onCancel: () => void }) {
  const prompt = `Tap the map to set the ${name}`;
  useAnnouncement(prompt);
  useBackButton(onCancel);
  return (
    <View
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-1.5 pl-4"
      style={FLOATING_SHADOW}
    >
      <Icon icon={MapPinned} color="accent" />
      <Text weight="medium" isScaleLimited className="flex-1">
        {prompt}
      </Text>
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}
