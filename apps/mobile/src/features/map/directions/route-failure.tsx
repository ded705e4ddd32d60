import type { RouteRequest } from '@campus-helper/core/api/route';
import { getDistanceM } from '@campus-helper/core/geo/coordinates';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStoredMap } from '../../../data/offline-map/use-stored-map';
import type { RouteFailure } from '../../../data/routes/find-directions';
import { useSetting } from '../../../data/settings/use-settings';
import { formatRouteDistance } from '../../../format/distances';
import { Button } from '../../../ui/button';
import { FactLine } from '../fact-line';
import { RouteMessage } from './route-message';
import type { EndpointName } from './use-route-plan';

/** `endpoint` is the one whose change can help. Without it, trying again can. */
const FAILURES = {
  no_connection: { icon: WifiOff, title: 'Route needs connection', endpoint: null },
  backend_unavailable: { icon: CloudOff, title: 'Directions temporarily unavailable', endpoint: null },
  start_off_campus: { icon: MapPinOff, title: 'Start is off campus', endpoint: 'start' },
  destination_off_campus: { icon: MapPinOff, title: 'Destination is off campus', endpoint: 'destination' },
  no_route: { icon: RouteOff, title: 'No route found', endpoint: 'start' },
  no_step_free_route: { icon: Accessibility, title: 'No step-free route found', endpoint: 'start' },
} as const;

interface RouteFailureProps {
  code: RouteFailure;
  request: RouteRequest;
  isRetrying: boolean;
  onRetry: () => void;
  onEdit: (name: EndpointName) => void;
}

export function RouteFailureMessage({ code, request, isRetrying, onRetry, onEdit }: RouteFailureProps) {
  const units = useSetting('units');
  const hasOfflineMap = Boolean(useStoredMap());
  const { icon, title, endpoint } = FAILURES[code === 'no_route' && request.avoidStairs ? 'no_step_free_route' : code];
  const distanceText = formatRouteDistance(getDistanceM(request.from, request.to), units);

  return (
    <>
      <RouteMessage icon={icon} title={title} message={`${distanceText} in a straight line`} />
      {!endpoint && !hasOfflineMap && (
        <FactLine
          icon={CloudDownload}
          text="For next time, turn on “Offline map and directions” on the Map or in Settings."
        />
      )}
      {endpoint ? (
        <Button label={`Choose another ${endpoint}`} onPress={() => onEdit(endpoint)} />
      ) : (
        <Button variant="secondary" label="Try again" isBusy={isRetrying} onPress={onRetry} />
      )}
    </>
  );
}
