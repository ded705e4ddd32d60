import type { Bounds } from '@campus-helper/core/geo/coordinates';
import { expect, test, vi } from 'vitest';
import { OfflineTiles } from './offline-tiles';

/** One tile at each of the five zooms, in two themes. */
const POINT_BOUNDS = { south: 40, west: -78, north: 40, east: -78 };

function createOfflineTiles(bounds: Bounds = POINT_BOUNDS) {
  const getTile = vi.fn(() => Promise.resolve(new Uint8Array(100)));
  return { getTile, offlineTiles: new OfflineTiles(bounds, getTile) };
}

test('the size is an estimate before the tiles are rendered', () => {
  const { offlineTiles } = createOfflineTiles();

  expect(offlineTiles.getSummary()).toEqual({ maxZoom: 17, sizeBytes: 200_000, isSizeEstimated: true });
});

test('concurrent calls measure each tile once', async () => {
  const { offlineTiles } = createOfflineTiles();

  await Promise.all([offlineTiles.renderRemainingTiles(), offlineTiles.renderRemainingTiles()]);

  expect(offlineTiles.getSummary()).toEqual({ maxZoom: 17, sizeBytes: 1000, isSizeEstimated: false });
});

test('rendering resumes after a failure', async () => {
  const { offlineTiles, getTile } = createOfflineTiles();
  getTile.mockRejectedValueOnce(new Error('queue full'));
  await expect(offlineTiles.renderRemainingTiles()).rejects.toThrow('queue full');

  await offlineTiles.renderRemainingTiles();

  expect(offlineTiles.getSummary().sizeBytes).toBe(1000);
});

test('no further tile is rendered after a stop', async () => {
  const { offlineTiles, getTile } = createOfflineTiles();
  const rendering = offlineTiles.renderRemainingTiles();

  offlineTiles.stopRendering();
  await rendering;

  expect(getTile).toHaveBeenCalledOnce();
});

test('the bounds of a whole county lower the zoom limit', () => {
  const { offlineTiles } = createOfflineTiles({ south: 40, west: -78.3, north: 40.3, east: -78 });

  expect(offlineTiles.getSummary().maxZoom).toBe(14);
});
