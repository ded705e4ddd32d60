import { MARKER_SIZE } from '@campus-helper/core/geo/tiles';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePoints } from '../../../../test/builders/street-map';
import type { LineFeature } from '../map/map-features';
import { createBoxAround, doBoxesIntersect, scalePoint, type Point } from '../map/plane-geometry';
import type { Label } from './label';
import { layOutLabels } from './label-layout';
import type { MapScene, SceneBuilding } from './map-scene';
import { getWorldSize } from './map-style';

/** The builders take lengths in points at this zoom. */
const ZOOM = 17;
const CHARACTER_WIDTH = 6;

function buildSceneBuilding(name: string, position: Point, side = 40): SceneBuilding {
  const scale = 1 / getWorldSize(ZOOM);
  return { name, position: scalePoint(position, scale), footprintSize: (side * scale) ** 2 };
}

function buildStreet(name: string, pointsText: string): LineFeature {
  const points = parsePoints(pointsText).map(([x, y]) => scalePoint({ x, y }, 1 / getWorldSize(ZOOM)));
  return { kind: 'street', name, points };
}

function layOutScene(scene: Partial<MapScene>, zoom = ZOOM): Label[] {
  return layOutLabels({ areas: [], lines: [], buildings: [], ...scene }, zoom, (text) => text.length * CHARACTER_WIDTH);
}

function listLines(name: string): string[] | undefined {
  const [label] = layOutScene({ buildings: [buildSceneBuilding(name, { x: 0, y: 0 })] });
  return label?.runs.map(({ text }) => text);
}

test("a building's name is centered just below its marker", () => {
  const labels = layOutScene({ buildings: [buildSceneBuilding('Elm Hall', { x: 100, y: 100 })] });

  expect(labels).toMatchObject([{ name: 'Elm Hall', runs: [{ box: { minX: 76, maxX: 124, minY: 105 } }] }]);
});

test('a name moves above its marker when another marker is below', () => {
  const buildings = [buildSceneBuilding('Elm Hall', { x: 0, y: 100 }), buildSceneBuilding('Shed', { x: 0, y: 115 })];

  expect(layOutScene({ buildings })[0]?.runs).toMatchObject([{ box: { maxY: 95 } }]);
});

test('a long name wraps into even lines', () => {
  expect(listLines('Center for the Performing Arts')).toEqual(['Center for the', 'Performing Arts']);
});

test('no line starts with a dash', () => {
  expect(listLines('Chestnut Hall - North Annex')).toEqual(['Chestnut Hall -', 'North Annex']);
});

test('only large buildings are named when zoomed out', () => {
  const buildings = [buildSceneBuilding('Arena', { x: 0, y: 0 }, 100), buildSceneBuilding('Shed', { x: 900, y: 0 }, 9)];

  expect(layOutScene({ buildings }, 15).map(({ name }) => name)).toEqual(['Arena']);
});

test('the name of a westward street reads from left to right', () => {
  const [label] = layOutScene({ lines: [buildStreet('Oak', '200,0 0,0')] });

  expect(label?.runs.map(({ text, x }) => `${text} ${Math.round(x)}`)).toEqual(['O 94', 'a 100', 'k 106']);
});

test('a name spans street pieces that are each too short for it', () => {
  const lines = [buildStreet('College Avenue', '0,0 60,0'), buildStreet('College Avenue', '60,0 120,0')];

  expect(layOutScene({ lines })).toHaveLength(1);
});

test('a name does not bend around a corner', () => {
  expect(layOutScene({ lines: [buildStreet('College Avenue', '0,0 60,0 60,60')] })).toEqual([]);
});

test('a long street repeats its name at a distance', () => {
  const labels = layOutScene({ lines: [buildStreet('Oak', '0,0 800,0')] });

  expect(labels.map(({ center }) => Math.round(center.x))).toEqual([400, 688, 112]);
});

test('no label overlaps another label or a marker', () => {
  const point = fc.record({ x: fc.nat(300), y: fc.nat(300) });
  const name = fc.lorem({ maxCount: 6 });
  const street = fc
    .tuple(name, fc.array(point, { minLength: 2, maxLength: 4 }))
    .map(([text, points]) => buildStreet(text, points.map(({ x, y }) => `${x},${y}`).join(' ')));

  fc.assert(
    fc.property(fc.array(fc.tuple(name, point)), fc.array(street), (namedPoints, lines) => {
      const buildings = namedPoints.map(([text, position]) => buildSceneBuilding(text, position));
      const occupiedBoxes = namedPoints.map(([, position]) => createBoxAround(position, MARKER_SIZE));

      for (const { runs } of layOutScene({ buildings, lines })) {
        expect(runs.filter(({ box }) => occupiedBoxes.some((other) => doBoxesIntersect(box, other)))).toEqual([]);
        occupiedBoxes.push(...runs.map(({ box }) => box));
      }
    }),
  );
});
