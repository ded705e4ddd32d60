import { createHash } from 'node:crypto';
import { serialize } from 'node:v8';
import type { Building } from '@campus-helper/core/content/schema';
import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { buildGraph } from '@campus-helper/core/routing/build-graph';
import { encodeGraph } from '@campus-helper/core/routing/graph-format';
import { findNetworkErrors } from '../routing/network-errors';
import { createScene, getSceneExtent, type SerializedScene } from '../tiles/map-scene';
import { STYLE_FINGERPRINT } from '../tiles/map-style';
import { formatFootprints, matchFootprints } from './footprints';
import { parseMapFile, type MapFile } from './load-osm';
import { extractFeatures } from './map-features';

const HASH_LENGTH = 16;

/** The map file, and the parts of the content file that a map depends on. */
export interface MapSource {
  file: MapFile;
  bounds: Bounds;
  buildings: Building[];
}

export interface MapData {
  graphBytes: Uint8Array;
  footprintsJson: string;
  scene: SerializedScene;
}

export default async function buildMapData({ file, bounds, buildings }: MapSource): Promise<MapData> {
  const osm = await parseMapFile(file);
  const graph = buildGraph(osm, { bounds, buildings });
  const [error] = findNetworkErrors(graph);
  if (error) throw new Error(error);

  const features = extractFeatures(osm);
  const footprintsById = matchFootprints(buildings, features.areas);
  const scene = createScene(features, buildings, footprintsById);
  const graphBytes = encodeGraph(graph);
  const footprintsJson = JSON.stringify(formatFootprints(footprintsById));
  const mapFileHash = hashParts([file.bytes]);
  // Only what phones download counts, so that a new alias or address does not outdate their offline maps.
  const labelsJson = JSON.stringify(scene.buildings);
  const mapVersion = hashParts([mapFileHash, STYLE_FINGERPRINT, labelsJson, graphBytes, footprintsJson]);
  return {
    graphBytes,
    footprintsJson,
    scene: { mapVersion, mapFileHash, bytes: copyToSharedMemory(serialize(scene)), extent: getSceneExtent(scene) },
  };
}

function hashParts(parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

function copyToSharedMemory(bytes: Uint8Array): Uint8Array {
  const sharedBytes = new Uint8Array(new SharedArrayBuffer(bytes.length));
  sharedBytes.set(bytes);
  return sharedBytes;
}
