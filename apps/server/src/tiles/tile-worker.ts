import type { ThemedTile } from '@campus-helper/core/api/map';
import { workerData } from 'piscina';
import { encodePng } from './encode-png';
import type { MapScene } from './map-scene';
import { TilePainter } from './tile-painter';

const painter = new TilePainter(workerData as MapScene);

export function renderTile(tile: ThemedTile): Uint8Array {
  return encodePng(painter.paintTile(tile), tile.theme);
}
