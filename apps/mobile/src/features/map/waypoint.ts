import type { Building, Hall } from '@campus-helper/core/content/schema';
import type { Coordinates } from '@campus-helper/core/geo/coordinates';

/** A named point that the map shows or that a route connects. */
export interface Waypoint extends Coordinates {
  name: string;
  buildingId?: string;
}

/** The route parameters that name a building or a dining hall. */
export interface TargetParameters {
  buildingId?: string;
  hallId?: string;
}

/** A building, a hall inside one, or a hall that has none. */
export interface MapTarget {
  waypoint: Waypoint;
  building: Building | undefined;
  hall: Hall | undefined;
}

export function getBuildingWaypoint({ id, name, lat, lon }: Building): Waypoint {
  return { name, lat, lon, buildingId: id };
}

/** Returns null when the parameters name nothing, or nothing that the content has. */
export function findMapTarget(parameters: TargetParameters, buildings: Building[], halls: Hall[]): MapTarget | null {
  const hall = halls.find(({ id }) => id === parameters.hallId);
  const building = buildings.find(({ id }) => id === (hall ? hall.buildingId : parameters.buildingId));
  if (hall) {
    return { waypoint: { name: hall.name, lat: hall.lat, lon: hall.lon, buildingId: building?.id }, building, hall };
  }
  return building ? { waypoint: getBuildingWaypoint(building), building, hall } : null;
}
