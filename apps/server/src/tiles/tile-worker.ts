import { deserialize } from 'node:v8';
import type { ThemedTile } from '@campus-helper/core/api/map';
import { workerData } from 'piscina';
import { encodePng } from './encode-png';
import type { MapScene } from './map-scene';
import { TilePainter } from './tile-painter';

const painter = new TilePainter(deserialize(workerData as Uint8Array) as MapScene);

export default function renderTile(tile: ThemedTile): Uint8Array {
  return encodePng(painter.paintTile(tile), tile.theme);
}
