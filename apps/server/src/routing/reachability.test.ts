import { expect, test } from 'vitest';
import { buildBuilding } from '../../../../test/builders/content';
import { buildFixtureGraph, buildWay, toCoordinates, type Meters } from '../../../../test/builders/street-map';
import { checkReachability } from './reachability';

const PATH = buildWay('0,0 100,0 200,0');

function checkBuildingAt(point: Meters, ways = [PATH]) {
  const buildings = [buildBuilding({ name: 'Alder Hall', ...toCoordinates(point) })];
  return checkReachability(buildFixtureGraph({ ways, buildings }));
}

test('accepts a building 70 m from a path', () => {
  expect(checkBuildingAt([100, 70])).toEqual({ errors: [], warnings: [] });
});

test('warns of a building 80 m from the network, even with an isolated path at its door', () => {
  expect(checkBuildingAt([100, 80], [PATH, buildWay('90,75 110,75')]).warnings).toEqual([
    {
      kind: 'Building over 75 m from any path',
      message: 'buildings[0]: "Alder Hall" is 80 m from the end of its route on foot',
    },
  ]);
});

test('warns of a building that only stairs reach', () => {
  const { warnings } = checkBuildingAt([100, 60], [PATH, buildWay('100,0 100,55', { highway: 'steps' })]);

  expect(warnings.map(({ message }) => message)).toEqual(['buildings[0]: "Alder Hall" is reachable only by stairs']);
});

test('reports an error for the map of another place', () => {
  expect(checkBuildingAt([0, 0], [buildWay('9000,0 9100,0')]).errors).toEqual([
    'campus.bounds: the map has no path or street inside these bounds',
  ]);
});
