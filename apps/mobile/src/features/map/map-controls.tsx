import { isInsideBounds, type Bounds, type Coordinates } from '@campus-helper/core/geo/coordinates';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { OfflineMapSwitch } from '../../components/offline-map-switch';
import { readPosition } from '../../data/location/read-position';
import { useStoredMap } from '../../data/offline-map/use-stored-map';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ModalSheet } from '../../ui/modal-sheet';
import { Text } from '../../ui/text';
import { useToasts } from '../../ui/toast-store';
import { FLOATING_SHADOW } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useLocationAccess } from './use-location-access';

/** Looks like the search field that it opens. */
export function FindBuildingButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      role="button"
      className="min-h-12 flex-1 flex-row items-center gap-2.5 rounded-button border border-border bg-surface px-3.5 py-2"
      style={FLOATING_SHADOW}
      onPress={onPress}
    >
      <Icon icon={Search} color="textSecondary" size={18} />
      <Text color="textSecondary" className="shrink">
        Find building
      </Text>
    </Touchable>
  );
}

interface LocateButtonProps {
  campusBounds: Bounds;
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ campusBounds, onLocate }: LocateButtonProps) {
  const { locationProvider } = useAdapters();
  const { showToast } = useToasts();
  const ensureLocationAccess = useLocationAccess();

  async function locateUser(): Promise<void> {
    if (!(await ensureLocationAccess())) return;
    const position = await readPosition(locationProvider);
    if (!position) showToast({ message: 'We couldn’t find your location. Check that location services are on.' });
    else if (!isInsideBounds(position, campusBounds)) showToast({ message: 'You’re off campus.' });
    else onLocate(position);
  }

  return (
    <IconButton
      icon={LocateFixed}
      label="Show my location"
      variant="floating"
      color="accent"
      onPress={() => void locateUser()}
    />
  );
}

export function OfflineMapButton() {
  const isStored = Boolean(useStoredMap());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={isStored ? CloudCheck : CloudDownload}
        label="Offline map"
        variant="floating"
        color={isStored ? 'success' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title="Offline map" onClose={() => setIsOpen(false)}>
          <OfflineMapSwitch />
          <Text variant="secondary" color="textSecondary" className="px-1">
            Keeps the campus map and its sidewalks on this phone, and updates them when the map changes. Turning it off
            frees the space.
          </Text>
        </ModalSheet>
      )}
    </>
  );
}
