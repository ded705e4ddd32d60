import type { Route } from '@campus-helper/core/api/route';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';
import { useSetting, useUpdateSettings } from '../../../data/settings/use-settings';
import { formatTravelTime } from '../../../format/distances';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Notice } from '../../../ui/notice';
import { SegmentedControl } from '../../../ui/segmented-control';
import { useAnnouncement } from '../../../ui/use-announcement';
import { RouteFailureMessage } from './route-failure';
import { RouteMessage } from './route-message';
import { StepFreeNotes } from './step-free-notes';
import { TripFigures } from './trip-figures';
import type { EndpointName, RoutePlan } from './use-route-plan';

const MODE_SEGMENTS = [
  { value: 'walk', label: 'Walk', icon: Footprints },
  { value: 'bike', label: 'Bike', icon: Bike },
] as const;

interface RouteSummaryProps {
  plan: RoutePlan;
  onEdit: (name: EndpointName) => void;
  onStart: () => void;
}

function RouteOptions({ plan }: { plan: RoutePlan }) {
  const avoidStairs = useSetting('avoidStairs');
  const updateSettings = useUpdateSettings();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <SegmentedControl
        label="Travel mode"
        segments={MODE_SEGMENTS}
        value={plan.mode}
        className="min-w-[150px] flex-1"
        onChange={plan.setMode}
      />
      <Chip
        role="checkbox"
        icon={avoidStairs ? Check : Accessibility}
        label="Avoid stairs"
        isSelected={avoidStairs}
        onPress={() => updateSettings({ avoidStairs: !avoidStairs })}
      />
    </View>
  );
}

function FoundRoute({ route, plan, onStart }: RouteSummaryProps & { route: Route }) {
  useAnnouncement(`${formatTravelTime(route.durationS)} ${route.mode === 'walk' ? 'on foot' : 'by bike'}`);
  return (
    <>
      {route.mode !== plan.mode && (
        <Notice icon={Footprints} tone="warning">
          No bike route is available, so this is the walking route.
        </Notice>
      )}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <TripFigures distanceM={route.distanceM} durationS={route.durationS} />
        {plan.endpoints.destination !== 'current-position' && (
          <Button label="Start" icon={Navigation} className="min-w-28" onPress={onStart} />
        )}
      </View>
      {plan.request?.avoidStairs && <StepFreeNotes route={route} waypoints={plan.waypoints} />}
    </>
  );
}

function RouteStatus(props: RouteSummaryProps) {
  const { plan, onEdit } = props;
  const { missingEndpoint, request, directions } = plan;
  if (missingEndpoint) {
    return (
      <>
        <RouteMessage icon={LocateOff} title="Location unavailable" message="Use a building or a point on the map." />
        <Button label={`Choose a ${missingEndpoint}`} onPress={() => onEdit(missingEndpoint)} />
      </>
    );
  }
  if (!request) return <RouteMessage title="Finding your location…" />;
  if (!directions) return <RouteMessage title="Finding a route…" />;
  if (directions.kind === 'failed') {
    const { isFetching: isRetrying, retry: onRetry } = plan;
    return <RouteFailureMessage code={directions.code} {...{ request, isRetrying, onRetry, onEdit }} />;
  }
  if (directions.route.distanceM === 0) return <RouteMessage icon={CircleCheck} title="You’re already here" />;
  return <FoundRoute route={directions.route} {...props} />;
}

/** The part of the Directions sheet above the turn list. */
export function RouteSummary(props: RouteSummaryProps) {
  return (
    <View className="gap-3">
      <RouteOptions plan={props.plan} />
      <RouteStatus {...props} />
    </View>
  );
}
