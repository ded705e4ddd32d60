import type { MapTheme, ThemedTile } from '@campus-helper/core/api/map';
import { expect, test } from 'vitest';
import { parsePoints } from '../../../../test/builders/street-map';
import type { AreaFeature } from '../map/map-features';
import { getRingArea, type Point } from '../map/plane-geometry';
import type { MapScene } from './map-scene';
import { TilePainter } from './tile-painter';

const TILE: ThemedTile = { theme: 'light', z: 17, x: 37_000, y: 49_000 };
const LAND = '#F1EEE8';

/** Converts pixels of `TILE` to world coordinates. */
function toWorld(x: number, y: number): Point {
  return { x: (TILE.x + x / 512) / 2 ** TILE.z, y: (TILE.y + y / 512) / 2 ** TILE.z };
}

function parseLine(pointsText: string): Point[] {
  return parsePoints(pointsText).map(([x, y]) => toWorld(x, y));
}

function buildSquare(kind: AreaFeature['kind'], min: number, max: number): AreaFeature {
  const outline = parseLine(`${min},${min} ${max},${min} ${max},${max} ${min},${max} ${min},${min}`);
  return { kind, name: undefined, outline, holes: [], size: getRingArea(outline) };
}

/** Paints a tile and returns a function that gives a pixel's color. */
function paintScene(scene: Partial<MapScene>, tile = TILE): (x: number, y: number) => string {
  const pixels = Buffer.from(new TilePainter({ areas: [], lines: [], buildings: [], ...scene }).paintTile(tile));
  return (x, y) => `#${pixels.toString('hex', (y * 512 + x) * 4, (y * 512 + x) * 4 + 3).toUpperCase()}`;
}

test.each<[MapTheme, string]>([
  ['light', LAND],
  ['dark', '#1B1A19'],
])('an empty %s tile has the land color', (theme, expectedColor) => {
  expect(paintScene({}, { ...TILE, theme })(256, 256)).toBe(expectedColor);
});

test('a pond shows on top of the park around it', () => {
  const getColor = paintScene({ areas: [buildSquare('water', 200, 300), buildSquare('green', 100, 400)] });

  expect([getColor(150, 150), getColor(250, 250)]).toEqual(['#DAE8CE', '#BBDAEC']);
});

test("a building's courtyard stays open", () => {
  const building = { ...buildSquare('building', 100, 400), holes: [buildSquare('building', 200, 300).outline] };

  const getColor = paintScene({ areas: [building] });

  expect([getColor(150, 150), getColor(250, 250)]).toEqual(['#DFD8CD', LAND]);
});

test('a road just outside the tile paints its edge into it', () => {
  const getColor = paintScene({ lines: [{ kind: 'mainRoad', name: undefined, points: parseLine('-4,0 -4,512') }] });

  expect(getColor(2, 256)).toBe('#FFFFFF');
});

test('a label on a tile edge is painted like one in the middle of a tile', () => {
  const buildScene = (x: number) => ({ buildings: [{ name: 'Elm Hall', position: toWorld(x, 0), footprintSize: 0 }] });
  const listRowColors = (getColor: (x: number, y: number) => string, startX: number, length: number) =>
    Array.from({ length }, (_, index) => getColor(startX + index, 24));

  const expectedRow = listRowColors(paintScene(buildScene(256)), 206, 100);
  const westHalf = listRowColors(paintScene(buildScene(512)), 462, 50);
  const eastHalf = listRowColors(paintScene(buildScene(512), { ...TILE, x: TILE.x + 1 }), 0, 50);

  expect(expectedRow).toContain('#5E574E');
  expect([...westHalf, ...eastHalf]).toEqual(expectedRow);
});
