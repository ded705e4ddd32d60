import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createRandom } from '../../../../test/builders/random';
import {
  buildWay,
  findFixtureRoute,
  parsePoints,
  toCoordinates,
  toMeters,
  type Meters,
} from '../../../../test/builders/street-map';
import type { Route } from '../api/route';
import { createPlane, getLineLengthM, getPositionAlongLine, toPosition } from '../geo/plane';
import { getGuidanceProgress, startGuidance, updateGuidance, type GuidanceState, type PositionFix } from './guidance';

const STRIDE_M = 1.5;
const TOWN = { ways: [buildWay('0,0 200,0 400,0 400,300 200,300'), buildWay('200,0 200,200 200,300')] };
const LEFT_TURN_ROUTE = findFixtureRoute(TOWN, [0, 0], [200, 200]);
const HAIRPIN_ROUTE = findFixtureRoute({ ways: [buildWay('0,0 200,0 200,4 0,4')] }, [0, 0], [0, 4]);

function buildFix(point: Meters, accuracyM: number | null = 5): PositionFix {
  return { ...toCoordinates(point), accuracyM };
}

/** Returns one position for each stride along the points, each displaced by up to `noiseM`. */
function buildTrace(pointsText: string, { noiseM = 0, seed = 0 } = {}): PositionFix[] {
  const plane = createPlane(0);
  const line = parsePoints(pointsText).map((point) => toPosition(toCoordinates(point)));
  const getRandom = createRandom(seed);
  return Array.from({ length: Math.ceil(getLineLengthM(plane, line) / STRIDE_M) + 1 }, (_, index) => {
    const [eastM, northM] = toMeters(getPositionAlongLine(plane, line, index * STRIDE_M));
    const [errorM, angle] = [noiseM * Math.sqrt(getRandom()), 2 * Math.PI * getRandom()];
    return buildFix([eastM + errorM * Math.cos(angle), northM + errorM * Math.sin(angle)]);
  });
}

function listStates(route: Route, fixes: PositionFix[]): GuidanceState[] {
  let state = startGuidance(route);
  return fixes.map((fix) => (state = updateGuidance(state, fix)));
}

function getFinalState(route: Route, fixes: PositionFix[]): GuidanceState {
  return fixes.reduce(updateGuidance, startGuidance(route));
}

function listStatuses(route: Route, fixes: PositionFix[]): string[] {
  return [...new Set(listStates(route, fixes).map((state) => state.status))];
}

function assertForSeeds(check: (seed: number) => void): void {
  fc.assert(fc.property(fc.integer(), check), { numRuns: 25 });
}

describe('progress', () => {
  test('reports the next step, its distance, and what remains', () => {
    const state = getFinalState(LEFT_TURN_ROUTE, [buildFix([130, 3])]);

    expect(getGuidanceProgress(state)).toMatchObject({
      nextStepIndex: 1,
      distanceToNextStepM: expect.closeTo(70, 0),
      remainingDistanceM: expect.closeTo(270, 0),
      remainingDurationS: expect.closeTo(200, 0),
      bearing: 90,
    });
  });

  test('puts the position on the route line', () => {
    const state = getFinalState(LEFT_TURN_ROUTE, [buildFix([130, 8])]);

    expect(toMeters(getGuidanceProgress(state).position)).toEqual([130, 0]);
  });

  test('keeps a turn as the next step at its corner', () => {
    const state = getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 200,0'));

    expect(getGuidanceProgress(state).nextStepIndex).toBe(1);
  });

  test('advances to the following step after the corner', () => {
    const state = getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 200,0 200,10'));

    expect(getGuidanceProgress(state).nextStepIndex).toBe(2);
  });

  test('never returns to an earlier step under 10 m of noise', () => {
    assertForSeeds((seed) => {
      const states = listStates(LEFT_TURN_ROUTE, buildTrace('0,0 200,0 200,200', { noiseM: 10, seed }));

      const stepIndexes = states.map((state) => getGuidanceProgress(state).nextStepIndex);
      expect(stepIndexes).toEqual([...stepIndexes].sort());
    });
  });

  test('recovers from one position that jumps far ahead', () => {
    const fixes = [...buildTrace('0,0 50,0'), buildFix([200, 100]), ...buildTrace('50,0 80,0')];

    expect(getFinalState(LEFT_TURN_ROUTE, fixes)).toMatchObject({
      status: 'on-route',
      progressM: expect.closeTo(80, 0),
    });
  });

  test('resumes farther along after a shortcut', () => {
    const state = getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 160,0 200,40 200,60'));

    expect(state).toMatchObject({ status: 'on-route', progressM: expect.closeTo(260, 0) });
  });

  test('does not skip ahead on a route that doubles back', () => {
    assertForSeeds((seed) => {
      const states = listStates(HAIRPIN_ROUTE, buildTrace('0,0 170,0', { noiseM: 10, seed }));

      const leadsM = states.map((state, index) => state.progressM - index * STRIDE_M);
      expect(Math.max(...leadsM)).toBeLessThan(12);
    });
  });

  test('keeps up on the way back along the other side of a street', () => {
    const route = findFixtureRoute({ ways: [buildWay('0,0 200,0 200,15 0,15')] }, [0, 0], [0, 15]);

    expect(getFinalState(route, buildTrace('0,0 200,0 200,15 160,15')).progressM).toBeCloseTo(255, 0);
  });

  test('follows a route that doubles back to its end', () => {
    assertForSeeds((seed) => {
      const fixes = buildTrace('0,0 200,0 200,4 0,4', { noiseM: 10, seed });

      expect(listStatuses(HAIRPIN_ROUTE, fixes)).toEqual(['on-route', 'arrived']);
    });
  });
});

describe('leaving the route', () => {
  /** Follows the trace as the app does, with a new route whenever the status becomes off-route. */
  function countReroutes(fixes: PositionFix[]): number {
    let state = startGuidance(LEFT_TURN_ROUTE);
    let rerouteCount = 0;
    for (const fix of fixes) {
      state = updateGuidance(state, fix);
      if (state.status !== 'off-route') continue;
      rerouteCount++;
      state = startGuidance(findFixtureRoute(TOWN, toMeters(toPosition(fix)), [200, 200]));
    }
    return rerouteCount;
  }

  test('10 m of noise causes no reroute', () => {
    assertForSeeds((seed) => {
      expect(countReroutes(buildTrace('0,0 200,0 200,200', { noiseM: 10, seed }))).toBe(0);
    });
  });

  test('a wrong turn causes exactly one reroute', () => {
    assertForSeeds((seed) => {
      expect(countReroutes(buildTrace('0,0 260,0 200,0 200,200', { noiseM: 10, seed }))).toBe(1);
    });
  });

  test('walking back along the route is leaving it', () => {
    expect(getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 150,0 80,0')).status).toBe('off-route');
  });

  test('ignores three stray positions in a row', () => {
    const fixes = [buildFix([50, 0]), ...Array<PositionFix>(3).fill(buildFix([50, -70])), buildFix([55, 0])];

    expect(listStatuses(LEFT_TURN_ROUTE, fixes)).toEqual(['on-route']);
  });

  test.each([
    { accuracyM: 5, status: 'off-route' },
    { accuracyM: 35, status: 'on-route' },
  ])('45 m from the route with an accuracy of $accuracyM m is $status', ({ accuracyM, status }) => {
    const fixes = [buildFix([50, 0]), ...Array<PositionFix>(10).fill(buildFix([50, -45], accuracyM))];

    expect(getFinalState(LEFT_TURN_ROUTE, fixes).status).toBe(status);
  });

  test.each([buildFix([200, 200], 500), buildFix([200, 200], -1), buildFix([NaN, 0])])('ignores the fix %j', (fix) => {
    const state = startGuidance(LEFT_TURN_ROUTE);

    expect(updateGuidance(state, fix)).toBe(state);
  });

  test('approaching the start from far away is not leaving the route', () => {
    expect(listStatuses(LEFT_TURN_ROUTE, buildTrace('0,-90 0,0'))).toEqual(['on-route']);
  });

  test('moving away from the start is leaving the route', () => {
    expect(getFinalState(LEFT_TURN_ROUTE, buildTrace('0,-90 0,-150')).status).toBe('off-route');
  });

  test('resumes when the traveler returns to the route', () => {
    expect(getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 280,0 200,0 200,20')).status).toBe('on-route');
  });
});

describe('arrival', () => {
  test('is recognized near the end, with nothing remaining', () => {
    const state = getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 200,0 200,192'));

    expect(state.status).toBe('arrived');
    expect(getGuidanceProgress(state)).toMatchObject({ remainingDistanceM: 0, remainingDurationS: 0 });
  });

  test.each([
    { accuracyM: 5, status: 'on-route' },
    { accuracyM: 25, status: 'arrived' },
  ])('20 m before the end with an accuracy of $accuracyM m is $status', ({ accuracyM, status }) => {
    expect(getFinalState(LEFT_TURN_ROUTE, [buildFix([200, 180], accuracyM)]).status).toBe(status);
  });

  test('is final', () => {
    expect(getFinalState(LEFT_TURN_ROUTE, buildTrace('0,0 200,0 200,300')).status).toBe('arrived');
  });

  test('is not recognized at the start of a route that ends beside it', () => {
    expect(getFinalState(HAIRPIN_ROUTE, [buildFix([0, 4])]).status).toBe('on-route');
  });

  test('is immediate when the start is the destination', () => {
    const state = startGuidance(findFixtureRoute(TOWN, [50, 0], [50, 0]));

    expect(state.status).toBe('arrived');
    expect(getGuidanceProgress(state).nextStepIndex).toBe(0);
  });
});
