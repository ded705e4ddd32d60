import { expect, test } from 'vitest';
import { getTilePath, listOfflineTiles, mapInfoSchema } from './map';

test('a tile path has the version, the theme and the coordinates', () => {
  expect(getTilePath('abc', { theme: 'dark', z: 15, x: 1, y: 2 })).toBe('/v1/map/abc/tiles/dark/15/1/2.png');
});

test('the offline download has both themes of each zoom through its limit', () => {
  const bounds = { south: 40, west: -78, north: 40, east: -78 };

  const tiles = listOfflineTiles({ bounds, minZoom: 16, offline: { maxZoom: 17 } });

  expect(tiles.map(({ z, theme }) => `${z} ${theme}`)).toEqual(['16 light', '16 dark', '17 light', '17 dark']);
});

test('a mapVersion that could leave its directory is rejected', () => {
  expect(mapInfoSchema.shape.mapVersion.safeParse('../user').success).toBe(false);
});
