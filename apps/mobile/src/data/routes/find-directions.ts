import { ROUTE_ERROR_CODES, type Route, type RouteErrorCode, type RouteRequest } from '@campus-helper/core/api/route';
import { isInsideBounds, type Bounds, type Coordinates } from '@campus-helper/core/geo/coordinates';
import type { Router } from '@campus-helper/core/routing/router';
import { getServiceFailure } from '../../adapters/service-error';
import type { RoutingService } from '../../adapters/services';

const ROUTE_TIMEOUT_MS = 10_000;
/** The offline map gives the same route, so a slow backend is not worth a long wait. */
const ROUTE_TIMEOUT_WITH_OFFLINE_MAP_MS = 3_000;

export type RouteFailure = RouteErrorCode | 'no_connection' | 'backend_unavailable';

/** A found route's `mode` is "walk" when a bike route was requested and failed. */
export type Directions = { kind: 'found'; route: Route } | { kind: 'failed'; code: RouteFailure };

export interface RouteSources {
  campusBounds: Bounds;
  isOnline: boolean;
  routingService: RoutingService;
  /** Null without the offline map. */
  loadRouter: (() => Promise<Router>) | null;
}

function classifyError(error: unknown): RouteFailure {
  const failure = getServiceFailure(error);
  if (failure?.kind === 'unreachable' || failure?.kind === 'timeout') return 'no_connection';
  const backendCode = failure?.kind === 'http' ? failure.code : null;
  return ROUTE_ERROR_CODES.find((code) => code === backendCode) ?? 'backend_unavailable';
}

async function fetchDirections(request: RouteRequest, sources: RouteSources): Promise<Directions> {
  if (!sources.isOnline) return { kind: 'failed', code: 'no_connection' };
  const timeoutMs = sources.loadRouter ? ROUTE_TIMEOUT_WITH_OFFLINE_MAP_MS : ROUTE_TIMEOUT_MS;
  try {
    return { kind: 'found', route: await sources.routingService.fetchRoute(request, timeoutMs) };
  } catch (error) {
    return { kind: 'failed', code: classifyError(error) };
  }
}

function hasFailedWith(directions: Directions, codes: RouteFailure[]): boolean {
  return directions.kind === 'failed' && codes.includes(directions.code);
}

async function findDirectionsInMode(request: RouteRequest, sources: RouteSources): Promise<Directions> {
  const directions = await fetchDirections(request, sources);
  if (!sources.loadRouter || !hasFailedWith(directions, ['no_connection', 'backend_unavailable'])) return directions;
  // With an unreadable graph, the backend's failure stands.
  const router = await sources.loadRouter().catch(() => null);
  return router?.findRoute(request) ?? directions;
}

/** The backend receives six decimals, and the phone's router must get the same input to give the same route. */
function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** Asks the backend, then the offline map. A failed bike route is replaced by a walking route. Never rejects. */
export async function findDirections(exactRequest: RouteRequest, sources: RouteSources): Promise<Directions> {
  const request = { ...exactRequest, from: roundCoordinates(exactRequest.from), to: roundCoordinates(exactRequest.to) };
  // A position off campus, such as the user's home, never leaves the phone.
  if (!request.fromBuildingId && !isInsideBounds(request.from, sources.campusBounds)) {
    return { kind: 'failed', code: 'start_off_campus' };
  }
  if (!request.toBuildingId && !isInsideBounds(request.to, sources.campusBounds)) {
    return { kind: 'failed', code: 'destination_off_campus' };
  }

  const directions = await findDirectionsInMode(request, sources);
  const canWalkInstead = request.mode === 'bike' && hasFailedWith(directions, ['no_route', 'backend_unavailable']);
  return canWalkInstead ? findDirectionsInMode({ ...request, mode: 'walk' }, sources) : directions;
}
