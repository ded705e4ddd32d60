import type { ThemedTile } from '@campus-helper/core/api/map';
import { expect, test } from 'vitest';
import { buildSerializedScene } from '../../../../test/builders/map-scene';
import renderTile from './tile-worker';

const TILE: ThemedTile = { theme: 'light', z: 17, x: 37_000, y: 49_000 };

/** Has one building in the middle of `TILE`, and one ten tiles to the east. */
function buildScene(nearName: string, farName: string) {
  const buildBuilding = (name: string, tileOffset: number) => ({
    name,
    position: { x: (TILE.x + tileOffset) / 2 ** TILE.z, y: (TILE.y + 0.5) / 2 ** TILE.z },
    footprintSize: 0,
  });
  return buildSerializedScene([buildBuilding(nearName, 0.5), buildBuilding(farName, 10.5)]);
}

const previousTile = renderTile({ scene: buildScene('Elm Hall', 'Oak Hall'), tile: TILE });

test('a tile is reused when a building elsewhere is renamed', () => {
  expect(renderTile({ scene: buildScene('Elm Hall', 'Ash Hall'), tile: TILE, previousTile })).toBe(previousTile);
});

test('a tile is painted again when a building on it is renamed', () => {
  const { png } = renderTile({ scene: buildScene('Ash Hall', 'Oak Hall'), tile: TILE, previousTile });

  expect(png).not.toEqual(previousTile.png);
});

test('a tile is painted again when the map file changes', () => {
  const scene = { ...buildScene('Elm Hall', 'Oak Hall'), mapFileHash: 'new-map-file' };

  expect(renderTile({ scene, tile: TILE, previousTile })).not.toBe(previousTile);
});
