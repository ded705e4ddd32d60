import { serialize } from 'node:v8';
import type { Building } from '@campus-helper/core/content/schema';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { buildGraph } from '@campus-helper/core/routing/build-graph';
import { encodeGraph } from '@campus-helper/core/routing/graph-format';
import { createScene, getSceneExtent } from '../tiles/map-scene';
import { formatFootprints, matchFootprints } from './footprints';
import { parseMapFile, type MapFile } from './load-osm';
import { extractFeatures } from './map-features';
import type { Box } from './plane-geometry';

/** The map file, and the parts of the content file that a map depends on. */
export interface MapSource {
  file: MapFile;
  bounds: Bounds;
  buildings: Building[];
}

export interface MapData {
  graphBytes: Uint8Array;
  footprintsJson: string;
  /** A serialized `MapScene`, which only the tile worker reads. */
  sceneBytes: Uint8Array;
  extent: Box;
}

export default async function buildMapData({ file, bounds, buildings }: MapSource): Promise<MapData> {
  const osm = await parseMapFile(file);
  const features = extractFeatures(osm);
  const footprintsById = matchFootprints(buildings, features.areas);
  const scene = createScene(features, buildings, footprintsById);
  return {
    graphBytes: encodeGraph(buildGraph(osm, { bounds, buildings })),
    footprintsJson: JSON.stringify(formatFootprints(footprintsById)),
    sceneBytes: serialize(scene),
    extent: getSceneExtent(scene),
  };
}
