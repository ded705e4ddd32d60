import type { ThemedTile } from '@campus-helper/core/api/map';
import { expect, test, vi } from 'vitest';
import { buildSerializedScene } from '../../../../test/builders/map-scene';
import { TileCache } from './tile-cache';

const RENDERED_TILE = { png: new Uint8Array(100), fingerprint: 'elm-hall' };
/** Its extent is the world's north-west corner, which holds the first 32 by 32 tiles of zoom 15. */
const SCENE = { ...buildSerializedScene(), extent: { minX: 0, minY: 0, maxX: 0.001, maxY: 0.001 } };
const UPDATED_SCENE = { ...SCENE, mapVersion: 'updated' };

function createCache() {
  const renderTile = vi.fn(() => Promise.resolve(RENDERED_TILE));
  return { renderTile, cache: new TileCache(renderTile, { maxSizeBytes: 200, maxPendingCount: 2 }) };
}

function buildTile(x: number, theme: ThemedTile['theme'] = 'light'): ThemedTile {
  return { theme, z: 15, x, y: 0 };
}

test('concurrent requests for a tile share one render', async () => {
  const { cache, renderTile } = createCache();

  await Promise.all([1, 1, 1].map((x) => cache.getTile(SCENE, buildTile(x))));

  expect(renderTile).toHaveBeenCalledOnce();
});

test('a later request is served from the cache', async () => {
  const { cache, renderTile } = createCache();

  for (const x of [1, 1]) await cache.getTile(SCENE, buildTile(x));

  expect(renderTile).toHaveBeenCalledOnce();
});

test('each theme has its own tile', async () => {
  const { cache, renderTile } = createCache();

  await Promise.all([cache.getTile(SCENE, buildTile(1, 'light')), cache.getTile(SCENE, buildTile(1, 'dark'))]);

  expect(renderTile).toHaveBeenCalledTimes(2);
});

test('the least recently used tile is evicted at the size limit', async () => {
  const { cache, renderTile } = createCache();

  for (const x of [1, 2, 3, 1]) await cache.getTile(SCENE, buildTile(x));

  expect(renderTile).toHaveBeenCalledTimes(4);
});

test('all tiles far from the campus share one render', async () => {
  const { cache, renderTile } = createCache();

  for (const x of [1000, 2000, 3000]) await cache.getTile(SCENE, buildTile(x));

  expect(renderTile).toHaveBeenCalledOnce();
});

test('a tile beyond the queue limit is refused with 503', async () => {
  const { cache } = createCache();

  const tiles = Promise.all([1, 2, 3].map((x) => cache.getTile(SCENE, buildTile(x))));

  await expect(tiles).rejects.toMatchObject({ statusCode: 503, code: 'tile_queue_full' });
});

test('a failed render is tried again on the next request', async () => {
  const { cache, renderTile } = createCache();
  renderTile.mockRejectedValueOnce(new Error('worker exited'));
  await expect(cache.getTile(SCENE, buildTile(1))).rejects.toThrow('worker exited');

  expect(await cache.getTile(SCENE, buildTile(1))).toBe(RENDERED_TILE.png);
});

test('after a map update, the renderer is given the previous tile', async () => {
  const { cache, renderTile } = createCache();
  await cache.getTile(SCENE, buildTile(1));

  await cache.getTile(UPDATED_SCENE, buildTile(1));

  expect(renderTile).toHaveBeenLastCalledWith({
    scene: UPDATED_SCENE,
    tile: buildTile(1),
    previousTile: RENDERED_TILE,
  });
});

test('a request after a map update does not share a render from before it', async () => {
  const { cache, renderTile } = createCache();

  await Promise.all([cache.getTile(SCENE, buildTile(1)), cache.getTile(UPDATED_SCENE, buildTile(1))]);

  expect(renderTile).toHaveBeenCalledTimes(2);
});
