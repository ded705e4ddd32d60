import { createHash } from 'node:crypto';
import { deserialize } from 'node:v8';
import type { ThemedTile } from '@campus-helper/core/api/map';
import { encodePng } from './encode-png';
import type { MapScene, SerializedScene } from './map-scene';
import { TilePainter } from './tile-painter';

export interface RenderedTile {
  png: Uint8Array;
  /** A hash of everything that the tile shows. */
  fingerprint: string;
}

export interface TileTask {
  scene: SerializedScene;
  tile: ThemedTile;
  /** The same tile of an earlier scene. It is returned as it is when `scene` shows the same there. */
  previousTile?: RenderedTile;
}

let current: { mapVersion: string; painter: TilePainter } | undefined;

export default function renderTile({ scene, tile, previousTile }: TileTask): RenderedTile {
  if (current?.mapVersion !== scene.mapVersion) {
    current = { mapVersion: scene.mapVersion, painter: new TilePainter(deserialize(scene.bytes) as MapScene) };
  }
  const { painter } = current;
  // The content file affects only the labels; everything else comes from the map file.
  const labelsJson = JSON.stringify(painter.listLabels(tile));
  const fingerprint = createHash('sha256').update(scene.mapFileHash).update(labelsJson).digest('base64');
  if (fingerprint === previousTile?.fingerprint) return previousTile;
  return { png: encodePng(painter.paintTile(tile), tile.theme), fingerprint };
}
