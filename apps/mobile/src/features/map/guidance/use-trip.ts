import type { Route, RouteRequest } from '@campus-helper/core/api/route';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePositionUpdates } from '../../../data/location/use-position-updates';
import { useFindDirections } from '../../../data/routes/use-directions';
import { applyPosition, applyReroute, createTrip, type Trip } from './trip';

interface TripControls {
  /** Null outside guidance. */
  trip: Trip | null;
  startTrip: (route: Route, request: RouteRequest) => void;
  endTrip: () => void;
  setIsFollowing: (isFollowing: boolean) => void;
}

/** Feeds the phone's positions and the reroutes into a `Trip`. Location stops on arrival and at `endTrip`. */
export function useTrip(campusBounds: Bounds): TripControls {
  const [trip, setTrip] = useState<Trip | null>(null);
  const updateTrip = (update: (trip: Trip) => Trip) => setTrip((previous) => previous && update(previous));

  usePositionUpdates(trip !== null && trip.guidance.status !== 'arrived', {
    onPosition: (fix) => updateTrip((previous) => applyPosition(previous, fix)),
    onError: () => updateTrip((previous) => ({ ...previous, position: null })),
  });

  const findDirections = useFindDirections(campusBounds);
  const requestReroute = useEffectEvent((request: RouteRequest) => {
    void findDirections(request).then((directions) => {
      updateTrip((previous) => applyReroute(previous, request, directions));
    });
  });
  const rerouteRequest = trip?.reroute?.request;
  useEffect(() => {
    if (rerouteRequest) requestReroute(rerouteRequest);
  }, [rerouteRequest]);

  return {
    trip,
    startTrip: (route, request) => setTrip(createTrip(route, request)),
    endTrip: () => setTrip(null),
    setIsFollowing: (isFollowing) => updateTrip((previous) => ({ ...previous, isFollowing })),
  };
}
