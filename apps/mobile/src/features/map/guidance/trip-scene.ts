import { getDistanceM } from '@campus-helper/core/geo/coordinates';
import { getGuidanceProgress } from '@campus-helper/core/guidance/guidance';
import { toCoordinates, type MapScene } from '../directions/plan-scene';
import type { Trip } from './trip';

const ZOOM_BY_MODE = { walk: 18, bike: 17 };
/** Within this distance the marker is drawn on the route line, which hides the noise of the position. */
const SNAP_DISTANCE_M = 15;

/** Returns what the map shows during guidance: the rest of the route, and the traveler in the middle. */
export function getTripScene({ route, guidance, position, reroute, isFollowing }: Trip): MapScene {
  const routePosition = getGuidanceProgress(guidance).position;
  const routePoint = toCoordinates(routePosition);
  const userPosition = position && getDistanceM(position, routePoint) <= SNAP_DISTANCE_M ? routePoint : position;
  const remainingPositions = guidance.track.segments
    .filter(({ startM, lengthM }) => startM + lengthM > guidance.progressM)
    .map(({ to }) => to);
  const center = reroute?.failure === 'start_off_campus' ? routePoint : (userPosition ?? routePoint);

  return {
    routeLine: remainingPositions.length > 0 ? [routePosition, ...remainingPositions] : null,
    pin: route.geometry.map(toCoordinates).at(-1),
    userPosition,
    focus: isFollowing ? { points: [center], maxZoom: ZOOM_BY_MODE[route.mode] } : null,
  };
}
