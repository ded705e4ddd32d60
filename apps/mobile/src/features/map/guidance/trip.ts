import type { Route, RouteRequest } from '@campus-helper/core/api/route';
import { getDistanceM, type Coordinates } from '@campus-helper/core/geo/coordinates';
import {
  startGuidance,
  updateGuidance,
  type GuidanceState,
  type PositionFix,
} from '@campus-helper/core/guidance/guidance';
import type { Directions, RouteFailure } from '../../../data/routes/find-directions';

/** A planned route can start at a building far from the traveler, who then needs a route from where they are. */
const MAX_INITIAL_GAP_M = 100;
/** After a failed reroute, the next attempt waits until the traveler has moved this far. */
const RETRY_DISTANCE_M = 25;
/** With precise location turned off for the app, the phone reports an accuracy of a kilometer or more. */
const APPROXIMATE_ACCURACY_M = 500;

/** The state of guidance, from "Start" until it ends. */
export interface Trip {
  /** The planned request, from which a reroute takes the destination and the options. */
  request: RouteRequest;
  route: Route;
  rerouteCount: number;
  guidance: GuidanceState;
  /** Null before the first position, and while the phone has none or only an approximate one. */
  position: Coordinates | null;
  /** Present while the traveler is off the route. `failure` is null while the request is pending. */
  reroute: { request: RouteRequest; failure: RouteFailure | null } | null;
  /** False after the user has dragged the map. */
  isFollowing: boolean;
}

export function createTrip(route: Route, request: RouteRequest): Trip {
  const guidance = startGuidance(route);
  return { request, route, rerouteCount: 0, guidance, position: null, reroute: null, isFollowing: true };
}

function needsReroute({ status, closestGapM }: GuidanceState, rerouteCount: number): boolean {
  const isFarFromPlannedRoute = rerouteCount === 0 && Number.isFinite(closestGapM) && closestGapM > MAX_INITIAL_GAP_M;
  return status === 'off-route' || isFarFromPlannedRoute;
}

function getReroute({ request, route, reroute }: Trip, position: Coordinates): Trip['reroute'] {
  if (reroute && (!reroute.failure || getDistanceM(reroute.request.from, position) < RETRY_DISTANCE_M)) return reroute;
  return { request: { ...request, from: position, fromBuildingId: undefined, mode: route.mode }, failure: null };
}

export function applyPosition(trip: Trip, fix: PositionFix): Trip {
  if ((fix.accuracyM ?? 0) >= APPROXIMATE_ACCURACY_M) return { ...trip, position: null };
  const position = { lat: fix.lat, lon: fix.lon };
  const guidance = updateGuidance(trip.guidance, fix);
  const reroute = needsReroute(guidance, trip.rerouteCount) ? getReroute(trip, position) : null;
  return { ...trip, position, guidance, reroute };
}

/** Ignores the result of a request that is no longer pending, as when the traveler has returned to the route. */
export function applyReroute(trip: Trip, request: RouteRequest, directions: Directions): Trip {
  if (trip.reroute?.request !== request) return trip;
  if (directions.kind === 'failed') return { ...trip, reroute: { request, failure: directions.code } };
  const { route } = directions;
  return { ...trip, route, rerouteCount: trip.rerouteCount + 1, guidance: startGuidance(route), reroute: null };
}
