import type { Building } from '@campus-helper/core/content/schema';
import { projectToWorld } from '@campus-helper/core/geo/tiles';
import type { AreaFeature, MapFeatures } from '../map/map-features';
import { getBoundingBox, type Box, type Point } from '../map/plane-geometry';

export interface SceneBuilding {
  name: string;
  position: Point;
  /** Zero when the map file has no footprint for the building. */
  footprintSize: number;
}

/** Everything that tiles show, in world coordinates. It is plain data, so that it can be posted to a worker. */
export interface MapScene extends MapFeatures {
  /** The directory's buildings, largest footprint first. */
  buildings: SceneBuilding[];
}

/** A `MapScene` as the main thread hands it to the tile worker. */
export interface SerializedScene {
  mapVersion: string;
  mapFileHash: string;
  /** From `v8.serialize`. They are in shared memory, so that posting them with each tile copies nothing. */
  bytes: Uint8Array;
  /** Encloses all features, in world coordinates. */
  extent: Box;
}

export function createScene(
  features: MapFeatures,
  buildings: Building[],
  footprintsById: Map<string, AreaFeature>,
): MapScene {
  return {
    ...features,
    buildings: buildings
      .map((building) => ({
        name: building.name,
        position: projectToWorld(building),
        footprintSize: footprintsById.get(building.id)?.size ?? 0,
      }))
      .sort((first, second) => second.footprintSize - first.footprintSize),
  };
}

export function getSceneExtent({ areas, lines, buildings }: MapScene): Box {
  return getBoundingBox([
    ...areas.flatMap(({ outline }) => outline),
    ...lines.flatMap(({ points }) => points),
    ...buildings.map(({ position }) => position),
  ]);
}
