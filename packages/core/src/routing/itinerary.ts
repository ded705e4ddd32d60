import { getPoint, type Position } from '../geo/plane';
import type { Edge, Profile, Traversal } from './graph';
import type { Snap } from './snapping';

/** A shorter piece of an edge at either end of a route is only the rounding of the snapped position. */
export const MIN_END_LEG_M = 0.3;

/** The travel along one edge, or along a part of it at either end of a route. */
export interface Leg {
  edge: Edge;
  isForward: boolean;
  traversal: Traversal;
  lengthM: number;
  /** Where the leg starts: as an index into the geometry, and as the distance and the time from the route's start. */
  geometryIndex: number;
  startM: number;
  startS: number;
}

export interface Itinerary {
  start: Snap;
  end: Snap;
  legs: Leg[];
  geometry: Position[];
  distanceM: number;
  durationS: number;
}

export function getTraversal(edge: Edge, profile: Profile, isForward: boolean): Traversal | null {
  const traversals = edge.type.traversals[profile];
  return isForward ? traversals.forward : traversals.backward;
}

export function getStartNode({ edge, isForward }: Leg): number {
  return isForward ? edge.fromNode : edge.toNode;
}

export function createItinerary(start: Snap, end: Snap): Itinerary {
  return { start, end, legs: [], geometry: [start.position], distanceM: 0, durationS: 0 };
}

function appendPoint(geometry: Position[], point: Position): void {
  const lastPoint = getPoint(geometry, geometry.length - 1);
  if (point[0] !== lastPoint[0] || point[1] !== lastPoint[1]) geometry.push(point);
}

/** Appends the travel along `edge`: all of it, or only after `from` or before `to`, which lie on it. */
export function appendLeg(
  itinerary: Itinerary,
  profile: Profile,
  edge: Edge,
  isForward: boolean,
  from?: Snap,
  to?: Snap,
): void {
  const low = isForward ? from : to;
  const high = isForward ? to : from;
  const lengthM = (high?.offsetM ?? edge.lengthM) - (low?.offsetM ?? 0);
  const traversal = getTraversal(edge, profile, isForward);
  if (!traversal || ((from || to) && lengthM < MIN_END_LEG_M)) return;

  const { legs, geometry, distanceM: startM, durationS: startS } = itinerary;
  legs.push({ edge, isForward, traversal, lengthM, geometryIndex: geometry.length - 1, startM, startS });
  itinerary.distanceM += lengthM;
  itinerary.durationS += lengthM / traversal.speedMPerS;

  const firstIndex = low ? low.segmentIndex + 1 : 0;
  const lastIndex = high ? high.segmentIndex : edge.points.length - 1;
  for (let count = 0; count <= lastIndex - firstIndex; count++) {
    appendPoint(geometry, getPoint(edge.points, isForward ? firstIndex + count : lastIndex - count));
  }
  if (to) appendPoint(geometry, to.position);
}
