import type { Footprints } from '@campus-helper/core/api/map';
import type { Building } from '@campus-helper/core/content/schema';
import { getDistanceM, type Coordinates } from '@campus-helper/core/geo/coordinates';
import { isInsideLines, toPosition } from '@campus-helper/core/geo/plane';

/** About a fingertip at the zoom where the markers appear. */
const TAP_RADIUS_M = 35;

/** Returns the building whose footprint contains `point`, or else the one with a marker near it. */
export function findBuildingAt(point: Coordinates, buildings: Building[], footprints: Footprints): Building | null {
  const candidates = buildings
    .map((building) => ({ building, distanceM: getDistanceM(point, building) }))
    .sort((first, second) => first.distanceM - second.distanceM);

  const match =
    candidates.find(({ building }) => {
      const footprint = footprints[building.id];
      return footprint && isInsideLines(toPosition(point), [footprint.outline, ...footprint.holes]);
    }) ?? candidates.find(({ distanceM }) => distanceM <= TAP_RADIUS_M);
  return match?.building ?? null;
}
