import type { ThemedTile } from '@campus-helper/core/api/map';
import { expect, test, vi } from 'vitest';
import { TileCache } from './tile-cache';

const PNG = new Uint8Array(100);
/** The world's north-west corner, which holds the first 32 by 32 tiles of zoom 15. */
const EXTENT = { minX: 0, minY: 0, maxX: 0.001, maxY: 0.001 };

function createCache() {
  const renderTile = vi.fn(() => Promise.resolve(PNG));
  return { renderTile, cache: new TileCache(renderTile, EXTENT, { maxSizeBytes: 200, maxPendingCount: 2 }) };
}

function buildTile(x: number, theme: ThemedTile['theme'] = 'light'): ThemedTile {
  return { theme, z: 15, x, y: 0 };
}

test('concurrent requests for a tile share one render', async () => {
  const { cache, renderTile } = createCache();

  await Promise.all([1, 1, 1].map((x) => cache.getTile(buildTile(x))));

  expect(renderTile).toHaveBeenCalledOnce();
});

test('a later request is served from the cache', async () => {
  const { cache, renderTile } = createCache();

  for (const x of [1, 1]) await cache.getTile(buildTile(x));

  expect(renderTile).toHaveBeenCalledOnce();
});

test('each theme has its own tile', async () => {
  const { cache, renderTile } = createCache();

  await Promise.all([cache.getTile(buildTile(1, 'light')), cache.getTile(buildTile(1, 'dark'))]);

  expect(renderTile).toHaveBeenCalledTimes(2);
});

test('the least recently used tile is evicted at the size limit', async () => {
  const { cache, renderTile } = createCache();

  for (const x of [1, 2, 3, 1]) await cache.getTile(buildTile(x));

  expect(renderTile).toHaveBeenCalledTimes(4);
});

test('all tiles far from the campus share one render', async () => {
  const { cache, renderTile } = createCache();

  for (const x of [1000, 2000, 3000]) await cache.getTile(buildTile(x));

  expect(renderTile).toHaveBeenCalledOnce();
});

test('a tile beyond the queue limit is refused with 503', async () => {
  const { cache } = createCache();

  const tiles = Promise.all([1, 2, 3].map((x) => cache.getTile(buildTile(x))));

  await expect(tiles).rejects.toMatchObject({ statusCode: 503, code: 'tile_queue_full' });
});

test('a failed render is tried again on the next request', async () => {
  const { cache, renderTile } = createCache();
  renderTile.mockRejectedValueOnce(new Error('worker exited'));
  await expect(cache.getTile(buildTile(1))).rejects.toThrow('worker exited');

  expect(await cache.getTile(buildTile(1))).toBe(PNG);
});
