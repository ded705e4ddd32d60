import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countTiles, getTileAt, listTiles, projectToWorld, unprojectFromWorld } from './tiles';

const BOUNDS = { south: 39.99, west: -78.01, north: 40.01, east: -77.99 };

const coordinatesInBounds = fc.record({
  lat: fc.double({ min: BOUNDS.south, max: BOUNDS.north, noNaN: true }),
  lon: fc.double({ min: BOUNDS.west, max: BOUNDS.east, noNaN: true }),
});

test('finds the standard tile of a position', () => {
  expect(getTileAt({ lat: 51.5074, lon: -0.1278 }, 10)).toEqual({ z: 10, x: 511, y: 340 });
});

test('keeps the poles and the antimeridian on the grid', () => {
  expect(getTileAt({ lat: -90, lon: 180 }, 2)).toEqual({ z: 2, x: 3, y: 3 });
});

test('lists the lowest zoom first', () => {
  expect(listTiles({ south: 1, west: -1, north: 2, east: 1 }, 0, 1)).toEqual([
    { z: 0, x: 0, y: 0 },
    { z: 1, x: 0, y: 0 },
    { z: 1, x: 1, y: 0 },
  ]);
});

test('counts as many tiles as it lists', () => {
  expect(countTiles(BOUNDS, 17)).toBe(listTiles(BOUNDS, 17, 17).length);
});

test('the listed tiles cover every position in the bounds', () => {
  const tiles = listTiles(BOUNDS, 13, 16);

  fc.assert(
    fc.property(coordinatesInBounds, fc.integer({ min: 13, max: 16 }), (coordinates, z) => {
      expect(tiles).toContainEqual(getTileAt(coordinates, z));
    }),
  );
});

test('unprojecting reverses projecting', () => {
  fc.assert(
    fc.property(coordinatesInBounds, ({ lat, lon }) => {
      expect(unprojectFromWorld(projectToWorld({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 9),
        lon: expect.closeTo(lon, 9),
      });
    }),
  );
});
