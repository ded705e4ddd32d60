import type { RouteResult, TravelMode } from '@campus-helper/core/api/route';
import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { METERS_PER_DEGREE_LAT, type Position } from '@campus-helper/core/geo/plane';
import type { RoutingService } from '../../apps/mobile/src/adapters/services';

type FixedRoute = Pick<RouteResult, 'distanceM' | 'durationS' | 'steps'> & {
  offsetsM: [east: number, north: number][];
};

const ARRIVAL = { text: 'Arrive at your destination', maneuver: 'arrive', geometryIndex: 2 } as const;

const FIXED_ROUTES: Record<TravelMode, FixedRoute> = {
  walk: {
    distanceM: 650,
    durationS: 480,
    offsetsM: [
      [0, 0],
      [0, 400],
      [-250, 400],
    ],
    steps: [
      { text: 'Head north on Elm Walk', maneuver: 'depart', geometryIndex: 0, distanceM: 400, durationS: 295 },
      { text: 'Turn left at the fountain', maneuver: 'left', geometryIndex: 1, distanceM: 250, durationS: 185 },
      { ...ARRIVAL, distanceM: 0, durationS: 0 },
    ],
  },
  bike: {
    distanceM: 800,
    durationS: 180,
    offsetsM: [
      [0, 0],
      [-300, 0],
      [-300, 500],
    ],
    steps: [
      { text: 'Head west on Mill Road', maneuver: 'depart', geometryIndex: 0, distanceM: 300, durationS: 68 },
      { text: 'Turn right onto the cycleway', maneuver: 'right', geometryIndex: 1, distanceM: 500, durationS: 112 },
      { ...ARRIVAL, distanceM: 0, durationS: 0 },
    ],
  },
};

function offsetCoordinates({ lat, lon }: Coordinates, eastM: number, northM: number): Coordinates {
  const metersPerDegreeLon = METERS_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northM / METERS_PER_DEGREE_LAT, lon: lon + eastM / metersPerDegreeLon };
}

/** Returns the mode's fixed route, laid out from `start` so that it is visible on any campus. */
export function buildFixedRoute(start: Coordinates, mode: TravelMode): RouteResult {
  const { offsetsM, ...route } = FIXED_ROUTES[mode];
  const geometry = offsetsM.map(([eastM, northM]): Position => {
    const { lat, lon } = offsetCoordinates(start, eastM, northM);
    return [lat, lon];
  });
  return { ...route, mode, geometry, roughStretches: [], fetchedAt: '2026-01-01T00:00:00Z' };
}

/** Ignores the destination. */
export const fixedRoutingService: RoutingService = {
  fetchRoute: ({ from, mode }) => Promise.resolve(buildFixedRoute(from, mode)),
};
