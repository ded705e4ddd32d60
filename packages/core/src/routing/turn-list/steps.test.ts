import { describe, expect, test } from 'vitest';
import { buildBuilding } from '../../../../../test/builders/content';
import {
  buildFootprint,
  buildWay,
  findFixtureRoute,
  toCoordinates,
  type Meters,
  type RequestOptions,
  type WayFixture,
} from '../../../../../test/builders/street-map';

const MAIN_PATH = buildWay('0,0 100,0 200,0');
const LEFT_PATH = buildWay('100,0 100,100');
const MILL_LANE = { highway: 'residential', name: 'Mill Lane' };
const ALDER_HALL = buildFootprint('110,10 140,10 140,30 110,30', { name: 'Alder Hall' });

/** Returns the texts between the start at 0,0 and the arrival. */
function listTurnTexts(ways: WayFixture[], to: Meters, options?: RequestOptions): string[] {
  return findFixtureRoute({ ways }, [0, 0], to, options).texts.slice(1, -1);
}

test('a step has its maneuver, geometry index, distance and duration', () => {
  expect(findFixtureRoute({ ways: [MAIN_PATH, LEFT_PATH] }, [0, 0], [100, 50]).steps).toEqual([
    { text: 'Head east', maneuver: 'depart', geometryIndex: 0, distanceM: 100, durationS: 74 },
    { text: 'Turn left', maneuver: 'left', geometryIndex: 1, distanceM: 50, durationS: 37 },
    { text: 'Arrive at your destination', maneuver: 'arrive', geometryIndex: 2, distanceM: 0, durationS: 0 },
  ]);
});

describe('junctions', () => {
  test('omits a junction that the route passes straight through', () => {
    expect(listTurnTexts([MAIN_PATH, LEFT_PATH], [200, 0])).toEqual([]);
  });

  test('omits a corner without a junction', () => {
    expect(listTurnTexts([buildWay('0,0 100,0'), LEFT_PATH], [100, 100])).toEqual([]);
  });

  test('omits a gentle bend past a side path', () => {
    expect(listTurnTexts([buildWay('0,0 100,0 200,-50'), LEFT_PATH], [200, -50])).toEqual([]);
  });

  test('announces the turn at the end of a path', () => {
    expect(listTurnTexts([buildWay('0,0 100,0 100,-100'), LEFT_PATH], [100, -100])).toEqual(['Turn right']);
  });

  test.each<[Meters, string]>([
    [[200, 15], 'Keep left'],
    [[200, -60], 'Bear right'],
    [[20, 40], 'Turn sharply left'],
  ])('announces a branch to %j as "%s"', (end, text) => {
    expect(listTurnTexts([MAIN_PATH, buildWay(`100,0 ${end.join()}`)], end)).toEqual([text]);
  });

  test('joins two turns in quick succession', () => {
    const ways = [MAIN_PATH, buildWay('100,0 100,12 100,100'), buildWay('100,12 200,12')];

    expect(listTurnTexts(ways, [200, 12])).toEqual(['Turn left, then turn right']);
  });

  test('omits the sidestep at a staggered junction', () => {
    const ways = [buildWay('0,0 100,0'), buildWay('100,-50 100,0 100,4 100,50'), buildWay('100,4 200,4')];

    expect(listTurnTexts(ways, [200, 4])).toEqual([]);
  });

  test('announces a sidestep to a parallel path', () => {
    const ways = [MAIN_PATH, buildWay('100,0 100,4 100,50'), buildWay('100,4 200,4')];

    expect(listTurnTexts(ways, [200, 4])).toEqual(['Turn left, then turn right']);
  });
});

describe('names', () => {
  test('names a building near the turn', () => {
    expect(listTurnTexts([MAIN_PATH, LEFT_PATH, ALDER_HALL], [100, 100])).toEqual(['Turn left at Alder Hall']);
  });

  test("takes an unnamed footprint's name from the directory", () => {
    const ways = [MAIN_PATH, LEFT_PATH, buildFootprint('110,10 190,10 190,90 110,90')];
    const buildings = [buildBuilding({ name: 'Birch Library', ...toCoordinates([180, 80]) })];

    expect(findFixtureRoute({ ways, buildings }, [0, 0], [100, 100]).texts[1]).toBe('Turn left at Birch Library');
  });

  test('names the next landmark when none is near', () => {
    expect(findFixtureRoute({ ways: [MAIN_PATH, LEFT_PATH, ALDER_HALL] }, [0, 0], [100, 100]).texts[0]).toBe(
      'Head east toward Alder Hall',
    );
  });

  test('does not name the same landmark at two turns in a row', () => {
    const ways = [MAIN_PATH, buildWay('100,0 100,40 100,100'), buildWay('100,40 300,40'), ALDER_HALL];

    expect(listTurnTexts(ways, [300, 40])).toEqual(['Turn left at Alder Hall', 'Turn right']);
  });

  test('prefers the street that is entered to a building', () => {
    const ways = [MAIN_PATH, buildWay('100,0 100,100', MILL_LANE), ALDER_HALL];

    expect(listTurnTexts(ways, [100, 100])).toEqual(['Turn left onto Mill Lane']);
  });

  test('names a sidewalk after its street', () => {
    const ways = [MAIN_PATH, buildWay('100,0 100,100', { footway: 'sidewalk' }), buildWay('108,5 108,100', MILL_LANE)];

    expect(listTurnTexts(ways, [100, 100])).toEqual(['Turn left along Mill Lane']);
  });

  test('names the destination and its side', () => {
    const buildings = [buildBuilding({ id: 'hall', name: 'Alder Hall', ...toCoordinates([50, 20]) })];

    const route = findFixtureRoute({ ways: [MAIN_PATH], buildings }, [200, 0], [50, 20], { toBuildingId: 'hall' });

    expect(route.texts.at(-1)).toBe('Arrive at Alder Hall, on your right');
  });
});

describe('crossings', () => {
  test('announces a street that the path crosses', () => {
    expect(listTurnTexts([MAIN_PATH, buildWay('100,-50 100,0 100,50', MILL_LANE)], [200, 0])).toEqual([
      'Cross Mill Lane',
    ]);
  });

  test('announces a divided street once', () => {
    const halves = ['100,-50 100,0 100,50', '120,-50 120,0 120,50'].map((points) => buildWay(points, MILL_LANE));

    expect(listTurnTexts([buildWay('0,0 100,0 120,0 200,0'), ...halves], [200, 0])).toEqual(['Cross Mill Lane']);
  });

  test('joins the turn onto a crossing with the crossing', () => {
    const ways = [MAIN_PATH, buildWay('100,0 100,8 100,100'), buildWay('50,8 100,8 200,8', MILL_LANE)];

    expect(listTurnTexts(ways, [100, 100])).toEqual(['Turn left and cross Mill Lane']);
  });
});

describe('stairs and dismounting', () => {
  const buildLine = (...middle: WayFixture[]) => [
    buildWay('0,0 100,0', { highway: 'path' }),
    ...middle,
    buildWay('150,0 200,0', { highway: 'path' }),
  ];

  test.each([
    { points: '100,0 150,0', text: 'Take the stairs up' },
    { points: '150,0 100,0', text: 'Take the stairs down' },
  ])('says "$text" for stairs that rise along $points', ({ points, text }) => {
    expect(listTurnTexts(buildLine(buildWay(points, { highway: 'steps', incline: 'up' })), [200, 0])).toEqual([text]);
  });

  test.each([
    { secondStart: '110,0', text: 'Take the stairs' },
    { secondStart: '145,0', text: 'Take 2 sets of stairs' },
  ])('says "$text" for flights from 100,0 and $secondStart', ({ secondStart, text }) => {
    const flights = ['100,0 105,0', `${secondStart} 150,0`].map((points) => buildWay(points, { highway: 'steps' }));

    expect(listTurnTexts(buildLine(...flights, buildWay(`105,0 ${secondStart}`)), [200, 0])).toEqual([text]);
  });

  test('says where to walk the bike and where to ride again', () => {
    const ways = buildLine(buildWay('100,0 150,0', { bicycle: 'no' }));

    expect(listTurnTexts(ways, [200, 0], { mode: 'bike' })).toEqual(['Walk your bike', 'Get on your bike']);
  });

  test('says to walk the bike from the start', () => {
    expect(findFixtureRoute({ ways: [MAIN_PATH] }, [0, 0], [200, 0], { mode: 'bike' }).texts[0]).toBe(
      'Walk your bike east',
    );
  });

  test('says to carry the bike on stairs', () => {
    const ways = buildLine(buildWay('100,0 150,0', { highway: 'steps', incline: 'down' }));

    expect(listTurnTexts(ways, [200, 0], { mode: 'bike' })[0]).toBe('Walk your bike, then carry it down the stairs');
  });
});
