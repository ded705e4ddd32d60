import { expect, test } from 'vitest';
import { buildBuilding } from '../../../../test/builders/content';
import { buildFootprint, buildOsm, toCoordinates, toMeters, type Meters } from '../../../../test/builders/street-map';
import { formatFootprints, matchFootprints } from './footprints';
import { extractFeatures } from './map-features';

const COMPLEX = '0,0 100,0 100,100 0,100';
const WING = '10,10 30,10 30,30 10,30';

function findOutline(position: Meters): string | undefined {
  const { areas } = extractFeatures(buildOsm({ ways: [buildFootprint(COMPLEX), buildFootprint(WING)] }));
  const footprints = formatFootprints(matchFootprints([buildBuilding({ id: 'a', ...toCoordinates(position) })], areas));
  return footprints.a?.outline.slice(0, -1).map(toMeters).join(' ');
}

test('a building gets the footprint around its position', () => {
  expect(findOutline([70, 70])).toBe(COMPLEX);
});

test('a building inside two footprints gets the smaller one', () => {
  expect(findOutline([20, 20])).toBe(WING);
});

test('a building just outside a wall gets that footprint', () => {
  expect(findOutline([108, 50])).toBe(COMPLEX);
});

test('a building far from every wall gets no footprint', () => {
  expect(findOutline([112, 50])).toBeUndefined();
});
