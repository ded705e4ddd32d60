import type { RouteRequest, TravelMode } from '@campus-helper/core/api/route';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { useMemo, useState } from 'react';
import { useCurrentPosition, type CurrentPosition } from '../../../data/location/use-current-position';
import { useDirections, type DirectionsQuery } from '../../../data/routes/use-directions';
import { useSetting } from '../../../data/settings/use-settings';
import type { Waypoint } from '../waypoint';

export const CURRENT_POSITION_NAME = 'My location';

export type EndpointName = 'start' | 'destination';
export type Endpoint = Waypoint | 'current-position';

export interface RoutePlan extends DirectionsQuery {
  endpoints: Record<EndpointName, Endpoint>;
  /** An endpoint at the current position is null while that position is unknown. */
  waypoints: Record<EndpointName, Waypoint | null>;
  /** The endpoint that the user has to choose, because the position is denied or unavailable. */
  missingEndpoint: EndpointName | null;
  position: CurrentPosition;
  mode: TravelMode;
  request: RouteRequest | null;
  setMode: (mode: TravelMode) => void;
  setEndpoint: (name: EndpointName, endpoint: Endpoint) => void;
  swapEndpoints: () => void;
  refreshPosition: () => void;
}

function buildRequest(start: Waypoint, destination: Waypoint, mode: TravelMode, avoidStairs: boolean): RouteRequest {
  return {
    from: { lat: start.lat, lon: start.lon },
    to: { lat: destination.lat, lon: destination.lon },
    fromBuildingId: start.buildingId,
    toBuildingId: destination.buildingId,
    mode,
    avoidStairs,
  };
}

/** Holds the user's choices on the Directions screen, and finds the route for them. */
export function useRoutePlan(initialDestination: Waypoint, campusBounds: Bounds): RoutePlan {
  const [endpoints, setEndpoints] = useState<RoutePlan['endpoints']>({
    start: 'current-position',
    destination: initialDestination,
  });
  const [mode, setMode] = useState<TravelMode>('walk');
  const avoidStairs = useSetting('avoidStairs');

  const positionEndpoint = (['start', 'destination'] as const).find((name) => endpoints[name] === 'current-position');
  const { position, refresh: refreshPosition } = useCurrentPosition(positionEndpoint !== undefined);
  const coordinates = position.kind === 'found' ? position.coordinates : null;
  const isPositionMissing = position.kind === 'denied' || position.kind === 'unavailable';

  const waypoints = useMemo(() => {
    const resolveEndpoint = (endpoint: Endpoint) =>
      endpoint === 'current-position' ? coordinates && { ...coordinates, name: CURRENT_POSITION_NAME } : endpoint;
    return { start: resolveEndpoint(endpoints.start), destination: resolveEndpoint(endpoints.destination) };
  }, [endpoints, coordinates]);
  const { start, destination } = waypoints;
  const request = start && destination && buildRequest(start, destination, mode, avoidStairs);

  return {
    ...useDirections(request, campusBounds),
    endpoints,
    waypoints,
    missingEndpoint: isPositionMissing ? (positionEndpoint ?? null) : null,
    position,
    mode,
    request,
    setMode,
    setEndpoint(name, endpoint) {
      if (endpoint === 'current-position') refreshPosition();
      setEndpoints((previous) => ({ ...previous, [name]: endpoint }));
    },
    swapEndpoints: () => setEndpoints({ start: endpoints.destination, destination: endpoints.start }),
    refreshPosition,
  };
}
