import { describe, expect, test } from 'vitest';
import {
  buildWay,
  findFixtureOutcome,
  findFixtureRoute,
  type MapFixture,
  type RequestOptions,
} from '../../../../test/builders/street-map';
import type { OsmTags } from '../osm/osm-data';

const DIRECT = '0,0 100,0 200,0';
const DETOUR = '0,0 0,15 200,15 200,0';
const BIKE = { mode: 'bike' } as const;
const STEP_FREE = { avoidStairs: true };

/** Two ways with the same ends. The detour is 15% longer. */
function buildChoice(directTags: OsmTags, detourTags: OsmTags = { highway: 'path' }): MapFixture {
  return { ways: [buildWay(DIRECT, directTags), buildWay(DETOUR, detourTags)] };
}

function buildBarrierChoice(tags: OsmTags): MapFixture {
  return { ...buildChoice({ highway: 'path' }), taggedNodes: [{ point: [100, 0], tags }] };
}

function findChoice(map: MapFixture, options?: RequestOptions): 'direct' | 'detour' {
  return findFixtureRoute(map, [0, 0], [200, 0], options).line === DETOUR ? 'detour' : 'direct';
}

describe('walking', () => {
  test.each<OsmTags>([{ highway: 'service' }, { highway: 'residential' }, { highway: 'primary' }])(
    'prefers a path to %j',
    (tags) => expect(findChoice(buildChoice(tags))).toBe('detour'),
  );

  test.each<OsmTags>([
    { access: 'private' },
    { access: 'customers' },
    { foot: 'no' },
    { indoor: 'yes' },
    { highway: 'motorway' },
    { highway: 'construction' },
  ])('avoids %j', (tags) => expect(findChoice(buildChoice(tags))).toBe('detour'));

  test.each<OsmTags>([
    { access: 'no', foot: 'yes' },
    { highway: 'residential', sidewalk: 'both' },
    { oneway: '-1' },
    { surface: 'gravel' },
    { wheelchair: 'no' },
  ])('uses %j', (tags) => expect(findChoice(buildChoice(tags))).toBe('direct'));

  test('uses a street when the path is much longer', () => {
    const ways = [buildWay(DIRECT, { highway: 'residential' }), buildWay('0,0 0,200 200,200 200,0')];

    expect(findFixtureRoute({ ways }, [0, 0], [200, 0]).line).toBe(DIRECT);
  });

  test('reports the distance and the time at 1.35 m/s', () => {
    expect(findFixtureRoute(buildChoice({}), [0, 0], [200, 0])).toMatchObject({ distanceM: 200, durationS: 148 });
  });
});

describe('biking', () => {
  test.each<OsmTags>([{ highway: 'residential' }, { highway: 'path' }, { highway: 'primary' }])(
    'prefers a cycleway to %j',
    (tags) => expect(findChoice(buildChoice(tags, { highway: 'cycleway' }), BIKE)).toBe('detour'),
  );

  test.each<OsmTags>([
    { highway: 'residential', oneway: '-1' },
    { highway: 'residential', bicycle: 'no' },
    { highway: 'residential', vehicle: 'private' },
    { highway: 'cycleway', bicycle: 'dismount' },
    { highway: 'footway' },
    { highway: 'steps', bicycle: 'yes' },
  ])('rides around %j', (tags) => expect(findChoice(buildChoice(tags), BIKE)).toBe('detour'));

  test.each<OsmTags>([
    { highway: 'residential', oneway: 'yes' },
    { highway: 'residential', oneway: '-1', 'oneway:bicycle': 'no' },
    { highway: 'footway', bicycle: 'yes' },
    { highway: 'cycleway', foot: 'no' },
  ])('rides on %j', (tags) => expect(findChoice(buildChoice(tags), BIKE)).toBe('direct'));

  test.each<OsmTags>([{ oneway: 'yes' }, { junction: 'roundabout' }])('does not ride against %j', (tags) => {
    const map = buildChoice({ highway: 'residential', ...tags });

    expect(findFixtureRoute(map, [200, 0], [0, 0], BIKE).line).toBe('200,0 200,15 0,15 0,0');
  });

  test('goes around the block to a point behind it on a one-way cycleway', () => {
    const map = buildChoice({ highway: 'cycleway', oneway: 'yes', foot: 'no' });

    expect(findFixtureRoute(map, [150, 0], [140, 0], BIKE).line).toBe('150,0 200,0 200,15 0,15 0,0 100,0 140,0');
  });

  test('leaves the junction at the start of a one-way cycleway by any way', () => {
    const map = buildChoice({ highway: 'cycleway', oneway: 'yes', foot: 'no' });

    expect(findFixtureRoute(map, [0, 0], [0, 15], BIKE).line).toBe('0,0 0,15');
  });

  test('does not start on a one-way dead end', () => {
    const ways = [
      buildWay(DIRECT, { highway: 'path' }),
      buildWay('200,0 200,30', { highway: 'cycleway', oneway: 'yes', foot: 'no' }),
    ];

    expect(findFixtureRoute({ ways }, [200, 30], [0, 0], BIKE).line).toBe('200,0 100,0 0,0');
  });

  test('takes walking time where the bike is pushed', () => {
    expect(findFixtureRoute({ ways: [buildWay(DIRECT)] }, [0, 0], [200, 0], BIKE).durationS).toBe(148);
  });
});

describe('barriers', () => {
  test.each<OsmTags>([{ barrier: 'gate' }, { barrier: 'bollard' }, { barrier: 'gate', access: 'no', foot: 'yes' }])(
    'a walk passes %j',
    (tags) => expect(findChoice(buildBarrierChoice(tags))).toBe('direct'),
  );

  test.each<OsmTags>([
    { barrier: 'gate', access: 'private' },
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'fence' },
  ])('a walk goes around %j', (tags) => expect(findChoice(buildBarrierChoice(tags))).toBe('detour'));

  test.each<OsmTags>([{ barrier: 'stile' }, { barrier: 'gate', wheelchair: 'no' }])(
    'a step-free walk goes around %j',
    (tags) => expect(findChoice(buildBarrierChoice(tags), STEP_FREE)).toBe('detour'),
  );

  test('a bike is walked through a gate that is closed to bikes', () => {
    const route = findFixtureRoute(buildBarrierChoice({ barrier: 'gate', bicycle: 'no' }), [0, 0], [200, 0], BIKE);

    expect(route.texts).toContain('Walk your bike, then get on your bike');
  });

  test('a route leads up to a locked gate', () => {
    const map = buildBarrierChoice({ barrier: 'gate', locked: 'yes' });

    expect(findFixtureRoute(map, [0, 0], [95, 0]).line).toBe('0,0 95,0');
  });
});

describe('avoiding stairs', () => {
  test.each<OsmTags>([{ wheelchair: 'no' }, { surface: 'gravel' }, { surface: 'sett' }, { smoothness: 'very_bad' }])(
    'avoids %j',
    (tags) => expect(findChoice(buildChoice(tags), STEP_FREE)).toBe('detour'),
  );

  test.each(['walk', 'bike'] as const)('takes a ramp of any length in place of stairs: %s', (mode) => {
    const ramp = '100,0 100,900 104,900 104,0';
    const ways = ['0,0 100,0', '104,0 200,0', ramp].map((points) => buildWay(points, { highway: 'path' }));
    ways.push(buildWay('100,0 104,0', { highway: 'steps' }));

    expect(findFixtureRoute({ ways }, [0, 0], [200, 0], { mode, ...STEP_FREE }).line).toBe(`0,0 ${ramp} 200,0`);
  });

  test('names a stretch that it cannot avoid', () => {
    const ways = [
      buildWay('0,0 100,0'),
      buildWay('100,0 120,0', { surface: 'dirt', name: 'Creek Trail' }),
      buildWay('120,0 140,0', { surface: 'gravel', name: 'Creek Trail' }),
      buildWay('140,0 200,0'),
    ];

    expect(findFixtureRoute({ ways }, [0, 0], [200, 0], STEP_FREE).roughStretches).toEqual([
      { name: 'Creek Trail', surface: 'unpaved', distanceM: 40 },
    ]);
  });

  test('starts on the stair-free network when the nearest path is reachable only by stairs', () => {
    const ways = [buildWay(DIRECT), buildWay('100,0 100,10', { highway: 'steps' }), buildWay('100,10 150,10')];

    expect(findFixtureRoute({ ways }, [150, 11], [0, 0], STEP_FREE).line).toBe('150,0 100,0 0,0');
  });

  test('finds no route from the foot of a dead-end staircase to its top', () => {
    const ways = [buildWay(DIRECT), buildWay('100,0 100,10', { highway: 'steps' })];

    expect(findFixtureOutcome({ ways }, [100, 0], [100, 10], STEP_FREE)).toEqual({ kind: 'failed', code: 'no_route' });
  });

  test('finds no route when the stair-free network is far from the nearest path', () => {
    const ways = [buildWay(DIRECT), buildWay('100,0 100,80', { highway: 'steps' }), buildWay('100,80 150,80')];

    expect(findFixtureOutcome({ ways }, [150, 80], [0, 0], STEP_FREE)).toEqual({ kind: 'failed', code: 'no_route' });
  });
});
