import { useAdapters } from '../../adapters/adapters';
import { useLocationPermission, useRequestLocationPermission } from '../../data/location/use-location-permission';
import { useToasts } from '../../ui/toast-store';

/** Returns a function that obtains the permission for a button that needs it, and explains a refusal. */
export function useLocationAccess(): () => Promise<boolean> {
  const { locationProvider } = useAdapters();
  const { showToast } = useToasts();
  const permission = useLocationPermission();
  const requestPermission = useRequestLocationPermission();

  return async function ensureLocationAccess() {
    if (permission === 'granted' || (await requestPermission()) === 'granted') return true;
    showToast({
      message: 'Location access is off.',
      action: { label: 'Settings', onPress: locationProvider.openSettings },
    });
    return false;
  };
}
