import type { Coordinates } from '@campus-helper/core/geo/coordinates';
import { toPosition, type Position } from '@campus-helper/core/geo/plane';
import type { MapOverlays } from '../../../adapters/map-view';
import type { Directions } from '../../../data/routes/find-directions';
import type { MapFocus } from '../base-map/camera';
import type { RoutePlan } from './use-route-plan';

const MAX_ROUTE_ZOOM = 18;
const ENDPOINT_ZOOM = 17;

export interface MapScene extends MapOverlays {
  focus: MapFocus | null;
}

export function toCoordinates([lat, lon]: Position): Coordinates {
  return { lat, lon };
}

/** Returns what the map shows for a plan: the route, the straight line, or the endpoints that are on campus. */
export function getPlanScene({ start, destination }: RoutePlan['waypoints'], directions?: Directions): MapScene {
  if (directions?.kind === 'found') {
    const { geometry } = directions.route;
    const points = geometry.map(toCoordinates);
    return { routeLine: geometry, start: points[0], pin: points.at(-1), focus: { points, maxZoom: MAX_ROUTE_ZOOM } };
  }

  const shownStart = directions?.code === 'start_off_campus' ? null : start;
  const pin = directions?.code === 'destination_off_campus' ? null : destination;
  const points = [shownStart, pin].filter((point) => point !== null);
  const straightLine = directions && points.length === 2 ? points.map(toPosition) : null;
  return { straightLine, start: shownStart, pin, focus: points.length > 0 ? { points, maxZoom: ENDPOINT_ZOOM } : null };
}
