import { expect, test } from 'vitest';
import { getRoutePath, routeResultSchema } from './route';

const STEP = { text: 'Head north', maneuver: 'depart', geometryIndex: 0, distanceM: 5, durationS: 4 };
const RESULT = {
  mode: 'walk',
  distanceM: 5,
  durationS: 4,
  geometry: [[40, -75]],
  steps: [STEP],
  fetchedAt: '2026-12-02T12:00:00Z',
};

test('reads a future maneuver as straight', () => {
  const result = routeResultSchema.parse({ ...RESULT, steps: [{ ...STEP, maneuver: 'elevator', floor: 2 }] });

  expect(result.steps[0]?.maneuver).toBe('straight');
});

test('reads a future kind of entrance as unknown', () => {
  expect(routeResultSchema.parse({ ...RESULT, toEntrance: 'lift' }).toEntrance).toBe('unknown');
});

test('rejects a step outside the geometry', () => {
  expect(routeResultSchema.safeParse({ ...RESULT, steps: [{ ...STEP, geometryIndex: 1 }] }).success).toBe(false);
});

test('writes a request with its building id escaped', () => {
  const [from, to] = [
    { lat: 40.1, lon: -75.2 },
    { lat: 1e-7, lon: 2 },
  ];

  expect(getRoutePath({ from, to, mode: 'bike', toBuildingId: 'a&b', avoidStairs: true })).toBe(
    '/v1/route?from=40.100000,-75.200000&to=0.000000,2.000000&mode=bike&toBuildingId=a%26b&avoidStairs=true',
  );
});
