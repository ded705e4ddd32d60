import type { Route, RouteStep } from '../api/route';
import {
  createPlane,
  getBearing,
  getPlaneDistanceM,
  getPoint,
  getPositionAlongLine,
  projectOntoLine,
  type Plane,
  type Position,
} from '../geo/plane';

/** Between two passes of the route near a position, 1 m of gap weighs as much as 4 m of distance along the route. */
const COST_PER_M_ALONG_ROUTE = 0.25;
const BEARING_DISTANCE_M = 15;

interface Segment {
  from: Position;
  to: Position;
  startM: number;
  lengthM: number;
}

/** A route with the distance from its start to each segment and step. */
export interface Track {
  plane: Plane;
  geometry: Position[];
  segments: Segment[];
  steps: (RouteStep & { startM: number; endM: number })[];
  lengthM: number;
}

export interface TrackMatch {
  /** The best estimate of the distance traveled. */
  offsetM: number;
  /** The traveler has passed this offset even if the position is wrong by the whole tolerance. */
  minOffsetM: number;
}

export function createTrack({ geometry, steps }: Pick<Route, 'geometry' | 'steps'>): Track {
  const plane = createPlane(getPoint(geometry, 0)[0]);
  let lengthM = 0;
  const segments = geometry.slice(1).map((to, index) => {
    const from = getPoint(geometry, index);
    const segment = { from, to, startM: lengthM, lengthM: getPlaneDistanceM(plane, from, to) };
    lengthM += segment.lengthM;
    return segment;
  });
  const getStartM = (step: RouteStep | undefined) => (step && segments[step.geometryIndex]?.startM) ?? lengthM;
  return {
    plane,
    geometry,
    segments,
    steps: steps.map((step, index) => ({ ...step, startM: getStartM(step), endM: getStartM(steps[index + 1]) })),
    lengthM,
  };
}

export function getTrackPosition({ plane, geometry }: Track, offsetM: number): Position {
  return getPositionAlongLine(plane, geometry, offsetM);
}

export function getTrackBearing(track: Track, offsetM: number): number {
  const fromM = Math.max(0, Math.min(offsetM, track.lengthM - BEARING_DISTANCE_M));
  return getBearing(track.plane, getTrackPosition(track, fromM), getTrackPosition(track, fromM + BEARING_DISTANCE_M));
}

/** Returns, for each segment that ends after `minOffsetM`, its nearest point to `position` after that offset. */
export function listNearestPoints(track: Track, position: Position, minOffsetM: number) {
  return track.segments
    .filter(({ startM, lengthM }) => startM + lengthM >= minOffsetM)
    .map(({ from, to, startM, lengthM }) => {
      const skippedM = Math.max(0, minOffsetM - startM);
      const start = skippedM > 0 ? getPositionAlongLine(track.plane, [from, to], skippedM) : from;
      const { fraction, distanceM: gapM } = projectOntoLine(track.plane, [start, to], position);
      return { offsetM: startM + skippedM + fraction * (lengthM - skippedM), gapM };
    });
}

/**
 * Matches a position to the first pass of the route that comes within `toleranceM` of it. A later pass counts only
 * once the traveler has progressed to it or the earlier one is out of reach, so a route that doubles back does not
 * skip ahead.
 */
export function matchPosition(
  points: ReturnType<typeof listNearestPoints>,
  { toleranceM, previousOffsetM }: { toleranceM: number; previousOffsetM: number },
): TrackMatch | null {
  const reachablePoints = points.filter(({ gapM }) => gapM <= toleranceM);
  const [firstPoint] = reachablePoints;
  if (!firstPoint) return null;

  const getCost = ({ offsetM, gapM }: typeof firstPoint) =>
    gapM + COST_PER_M_ALONG_ROUTE * Math.abs(offsetM - previousOffsetM);
  const maxOffsetM = Math.max(firstPoint.offsetM + 2 * toleranceM, previousOffsetM + toleranceM);
  const { offsetM } = reachablePoints
    .filter((point) => point.offsetM <= maxOffsetM)
    .reduce((best, point) => (getCost(point) < getCost(best) ? point : best));
  return { offsetM, minOffsetM: firstPoint.offsetM - toleranceM };
}
