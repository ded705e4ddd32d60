import type { Route } from '../api/route';
import { getBearing, getPlaneDistanceM, type Plane, type Position } from '../geo/plane';
import { WALK_SPEED_M_PER_S } from './speeds';
import { getCompassDirection } from './turn-list/phrases';

const MAX_SAME_PLACE_M = 3;

export type RouteLine = Pick<Route, 'distanceM' | 'durationS' | 'geometry' | 'steps'>;

/** Returns the line between two positions that no path connects, because both are nearest to the same point of one. */
export function getStraightLine(plane: Plane, from: Position, to: Position): RouteLine {
  const arrival = { maneuver: 'arrive', distanceM: 0, durationS: 0 } as const;
  const distanceM = Math.round(getPlaneDistanceM(plane, from, to));
  if (distanceM <= MAX_SAME_PLACE_M) {
    const step = { ...arrival, text: "You're already here", geometryIndex: 0 };
    return { distanceM: 0, durationS: 0, geometry: [to], steps: [step] };
  }

  const durationS = Math.round(distanceM / WALK_SPEED_M_PER_S);
  const text = `Head ${getCompassDirection(getBearing(plane, from, to))}, straight to your destination`;
  return {
    distanceM,
    durationS,
    geometry: [from, to],
    steps: [
      { text, maneuver: 'depart', geometryIndex: 0, distanceM, durationS },
      { ...arrival, text: 'Arrive at your destination', geometryIndex: 1 },
    ],
  };
}
