import { TRAVEL_MODES, type TravelMode } from '@campus-helper/core/api/route';
import { getPlaneDistanceM } from '@campus-helper/core/geo/plane';
import type { Graph, GraphBuilding } from '@campus-helper/core/routing/graph';
import { createSnapper, MAX_BUILDING_DISTANCE_M, type Snapper } from '@campus-helper/core/routing/snapping';
import { formatValue, type Problems, type Warning } from '../content/validation/problems';
import { findNetworkErrors } from './network-errors';

const MODE_PHRASES: Record<TravelMode, string> = { walk: 'on foot', bike: 'by bike' };

/** Returns how far from the building's marker a route can end, or `Infinity` when no path is near. */
function getArrivalDistanceM({ plane }: Graph, snapper: Snapper, building: GraphBuilding, mode: TravelMode) {
  const snaps = snapper.snapBuilding(building, mode);
  const distancesM = snaps.map((snap) => getPlaneDistanceM(plane, snap.position, building.position));
  return distancesM.length > 0 ? Math.max(...distancesM) : Infinity;
}

/** Lists the buildings that routes do not come close to. */
export function checkReachability(graph: Graph): Problems {
  const errors = findNetworkErrors(graph);
  if (errors.length > 0) return { errors, warnings: [] };

  const snapper = createSnapper(graph);
  const warnings = graph.buildings.flatMap((building, index): Warning[] => {
    const subject = `buildings[${index}]: ${formatValue(building.name)}`;
    for (const mode of TRAVEL_MODES) {
      const distanceM = getArrivalDistanceM(graph, snapper, building, mode);
      if (distanceM <= MAX_BUILDING_DISTANCE_M) continue;
      const problem =
        distanceM === Infinity ? 'has no route' : `is ${Math.round(distanceM)} m from the end of its route`;
      const kind = `Building over ${MAX_BUILDING_DISTANCE_M} m from any path`;
      return [{ kind, message: `${subject} ${problem} ${MODE_PHRASES[mode]}` }];
    }
    if (snapper.snapBuilding(building, 'walk-step-free').length > 0) return [];
    return [{ kind: 'Building without a step-free route', message: `${subject} is reachable only by stairs` }];
  });
  return { errors: [], warnings };
}
