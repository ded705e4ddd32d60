import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildBuilding } from '../../../../test/builders/content';
import {
  buildFootprint,
  buildOsm,
  buildRouteRequest,
  buildWay,
  findFixtureOutcome,
  findFixtureRoute,
  FIXTURE_BOUNDS,
  toCoordinates,
  type MapFixture,
  type Meters,
  type RequestOptions,
} from '../../../../test/builders/street-map';
import { routeResultSchema } from '../api/route';
import type { Building } from '../content/schema';
import { createPlane, getLineLengthM } from '../geo/plane';
import { buildGraph } from './build-graph';
import { createRouter } from './router';

const PATH = buildWay('0,0 100,0 200,0');

describe('snapping', () => {
  test('starts and ends at the nearest points of edges', () => {
    const ways = [PATH, buildWay('100,0 100,100')];

    expect(findFixtureRoute({ ways }, [30, -8], [104, 70]).line).toBe('30,0 100,0 100,70');
  });

  test('prefers the connected network at 10 m to an isolated path at 2 m', () => {
    const ways = [PATH, buildWay('40,12 60,12')];

    expect(findFixtureRoute({ ways }, [50, 10], [200, 0]).line).toBe('50,0 100,0 200,0');
  });

  test('returns the direct segment between two points of one edge', () => {
    expect(findFixtureRoute({ ways: [PATH] }, [80, 3], [20, -3])).toMatchObject({ line: '80,0 20,0', distanceM: 60 });
  });

  test('takes the short way across the seam of a loop', () => {
    const ways = [buildWay('0,0 100,0 100,100 0,100 0,0')];

    expect(findFixtureRoute({ ways }, [10, 0], [0, 10]).line).toBe('10,0 0,0 0,10');
  });

  test('says "You\'re already here" for identical points', () => {
    const route = findFixtureRoute({ ways: [PATH] }, [50, 20], [50, 20]);

    expect(route).toMatchObject({ texts: ["You're already here"], distanceM: 0, durationS: 0 });
  });

  test('goes straight between points on opposite sides of a path', () => {
    const route = findFixtureRoute({ ways: [PATH] }, [50, -20], [50, 20]);

    expect(route).toMatchObject({ line: '50,-20 50,20', distanceM: 40 });
  });
});

describe('failures', () => {
  test.each<[Meters, Meters, string]>([
    [[5000, 0], [0, 0], 'start_off_campus'],
    [[0, 0], [0, -5000], 'destination_off_campus'],
    [[NaN, 0], [0, 0], 'start_off_campus'],
    [[0, 0], [1100, 1100], 'no_route'],
  ])('from %j to %j is %s', (from, to, code) => {
    expect(findFixtureOutcome({ ways: [PATH] }, from, to)).toEqual({ kind: 'failed', code });
  });

  test('a map without paths has no route', () => {
    expect(findFixtureOutcome({ ways: [] }, [0, 0], [10, 0])).toEqual({ kind: 'failed', code: 'no_route' });
  });
});

test('does not bridge the missing nodes of a way that the extract cuts off', () => {
  const osm = buildOsm({ ways: [buildWay('0,0 100,0 150,0 200,0 220,0')] });
  osm.nodes.delete(3);
  const router = createRouter(buildGraph(osm, { bounds: FIXTURE_BOUNDS, buildings: [] }));

  expect(router.findRoute(buildRouteRequest([0, 0], [220, 0]))).toMatchObject({ route: { distanceM: 100 } });
});

describe('entrances', () => {
  const buildEntrance = (point: Meters, stepFree?: boolean) => ({ ...toCoordinates(point), stepFree });

  function routeToHall(hall: Partial<Building>, options: RequestOptions = {}, map: MapFixture = { ways: [PATH] }) {
    const buildings = [buildBuilding({ id: 'hall', name: 'Alder Hall', ...toCoordinates([150, 20]), ...hall })];
    return findFixtureRoute({ ...map, buildings }, [0, 0], [150, 20], { toBuildingId: 'hall', ...options });
  }

  const ENTRANCES = [buildEntrance([130, 1], false), buildEntrance([150, 1]), buildEntrance([170, 1], true)];

  test('ends at the nearest entrance, and reports its steps', () => {
    expect(routeToHall({ entrances: ENTRANCES })).toMatchObject({ distanceM: 130, toEntrance: 'steps' });
  });

  test('ends at a farther step-free entrance when avoiding stairs', () => {
    const route = routeToHall({ entrances: ENTRANCES }, { avoidStairs: true });

    expect(route).toMatchObject({ distanceM: 170, toEntrance: 'step-free' });
  });

  test('prefers an unknown entrance to one with steps when avoiding stairs', () => {
    const route = routeToHall({ entrances: ENTRANCES.slice(0, 2) }, { avoidStairs: true });

    expect(route).toMatchObject({ distanceM: 150, toEntrance: 'unknown' });
  });

  test('reports steps when avoiding stairs and every entrance has them', () => {
    expect(routeToHall({ entrances: ENTRANCES.slice(0, 1) }, { avoidStairs: true }).toEntrance).toBe('steps');
  });

  test('does not call an entrance step-free when only stairs lead to it', () => {
    const ways = [PATH, buildWay('100,0 100,15', { highway: 'steps' }), buildWay('100,15 140,15')];

    const route = routeToHall({ entrances: [buildEntrance([140, 15], true)] }, { avoidStairs: true }, { ways });

    expect(route.toEntrance).toBe('unknown');
  });

  test('passes an entrance that is far from the marker for one that is near it', () => {
    expect(routeToHall({ entrances: [buildEntrance([60, 1]), buildEntrance([170, 1])] }).distanceM).toBe(170);
  });

  test('uses entranceLat and entranceLon', () => {
    const { lat, lon } = toCoordinates([180, 1]);

    expect(routeToHall({ entranceLat: lat, entranceLon: lon }).distanceM).toBe(180);
  });

  test("uses the footprint's public entrance when the content lists none", () => {
    const map: MapFixture = {
      ways: [PATH, buildFootprint('130,2 170,2 170,40 130,40')],
      taggedNodes: [
        { point: [130, 2], tags: { entrance: 'emergency' } },
        { point: [170, 2], tags: { entrance: 'main', wheelchair: 'yes' } },
      ],
    };

    expect(routeToHall({}, {}, map)).toMatchObject({ distanceM: 170, toEntrance: 'step-free' });
  });

  test('ends beside the marker of a building without entrances', () => {
    expect(routeToHall({})).toMatchObject({ distanceM: 150, toEntrance: 'unknown' });
  });

  test('uses the coordinates for an unknown building id', () => {
    const route = routeToHall({ entrances: ENTRANCES }, { toBuildingId: 'demolished' });

    expect(route).toMatchObject({ distanceM: 150, toEntrance: 'unknown' });
  });

  test('says "You\'re already here" from a building to itself', () => {
    expect(routeToHall({ entrances: ENTRANCES }, { fromBuildingId: 'hall' }).texts).toEqual(["You're already here"]);
  });
});

describe('on random maps', () => {
  const gridLineArbitrary = fc.nat(5).map((index) => 40 * index);
  const wayArbitrary = fc.record({
    points: fc.array(fc.tuple(gridLineArbitrary, gridLineArbitrary), { minLength: 2, maxLength: 4 }),
    tags: fc.record({
      highway: fc.constantFrom('footway', 'path', 'steps', 'cycleway', 'residential'),
      oneway: fc.constantFrom('no', 'yes'),
      foot: fc.constantFrom('yes', 'yes', 'no'),
      name: fc.constantFrom('', 'Mill Lane'),
    }),
  });
  const pointArbitrary = fc.tuple(fc.nat(200), fc.nat(200));
  const optionsArbitrary = fc.record({ mode: fc.constantFrom('walk', 'bike'), avoidStairs: fc.boolean() });
  const routeArbitrary = fc
    .tuple(fc.array(wayArbitrary, { maxLength: 25, size: 'max' }), pointArbitrary, pointArbitrary, optionsArbitrary)
    .map(([ways, from, to, options]) => findFixtureOutcome({ ways }, from, to, options))
    .filter((outcome) => outcome.kind === 'found')
    .map((outcome) => outcome.route);

  test('a route satisfies the response schema', () => {
    fc.assert(
      fc.property(routeArbitrary, (route) => {
        expect(routeResultSchema.safeParse({ ...route, fetchedAt: '2026-12-02T12:00:00Z' }).error).toBeUndefined();
      }),
    );
  });

  test("a step's distance is the length of its part of the geometry", () => {
    fc.assert(
      fc.property(routeArbitrary, ({ steps, geometry }) => {
        steps.slice(0, -1).forEach(({ geometryIndex, distanceM }, index) => {
          const line = geometry.slice(geometryIndex, (steps[index + 1]?.geometryIndex ?? 0) + 1);
          expect(Math.abs(getLineLengthM(createPlane(0), line) - distanceM)).toBeLessThan(1.5);
        });
      }),
    );
  });

  test('the steps add up to the distance', () => {
    fc.assert(
      fc.property(routeArbitrary, ({ steps, distanceM }) => {
        expect(steps.reduce((totalM, step) => totalM + step.distanceM, 0)).toBe(distanceM);
      }),
    );
  });
});
