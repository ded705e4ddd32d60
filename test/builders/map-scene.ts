import { randomUUID } from 'node:crypto';
import { serialize } from 'node:v8';
import { getSceneExtent, type SceneBuilding, type SerializedScene } from '../../apps/server/src/tiles/map-scene';

/** Builds a scene of labels alone, with a `mapVersion` of its own. */
export function buildSerializedScene(buildings: SceneBuilding[] = []): SerializedScene {
  const scene = { areas: [], lines: [], buildings };
  return { mapVersion: randomUUID(), mapFileHash: 'map-file', bytes: serialize(scene), extent: getSceneExtent(scene) };
}
