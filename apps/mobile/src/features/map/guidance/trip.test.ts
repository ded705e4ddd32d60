import { expect, test } from 'vitest';
import { buildFixedRoute } from '../../../../../../dev/fakes/fixed-routing-service';
import { buildRouteRequest, parsePoints, toCoordinates, toMeters } from '../../../../../../test/builders/street-map';
import type { Directions } from '../../../data/routes/find-directions';
import { getInstruction } from './instruction';
import { applyPosition, applyReroute, createTrip, type Trip } from './trip';
import { getTripScene } from './trip-scene';

/** The route leads 400 m north and then 250 m west. */
const NEW_TRIP = createTrip(
  buildFixedRoute(toCoordinates([0, 0]), 'walk'),
  buildRouteRequest([0, 0], [-250, 400], { fromBuildingId: 'gym', toBuildingId: 'library', avoidStairs: true }),
);
const WRONG_TURN = '0,100 50,100 60,100 70,100 80,100';
const FAILURE: Directions = { kind: 'failed', code: 'no_connection' };

function walkThrough(pointsText: string, trip = NEW_TRIP): Trip {
  return parsePoints(pointsText).map(toCoordinates).reduce(applyPosition, trip);
}

function answerReroute(trip: Trip, directions: Directions): Trip {
  if (!trip.reroute) throw new Error('The trip has no pending reroute');
  return applyReroute(trip, trip.reroute.request, directions);
}

test.each([
  ['0,0', 'departure', 0],
  ['0,200', 'upcoming', 1],
  ['0,390', 'due', 1],
  ['0,400 -230,400', 'upcoming', 2],
])('after the positions %s, the instruction is %s for step %d', (pointsText, kind, stepIndex) => {
  expect(getInstruction(walkThrough(pointsText))).toMatchObject({ kind, stepIndex });
});

test('gives no turn before the first position', () => {
  expect(getInstruction(NEW_TRIP)).toEqual({ kind: 'locating' });
});

test('gives no turn while the location is approximate', () => {
  const trip = applyPosition(NEW_TRIP, { ...toCoordinates([900, 0]), accuracyM: 2000 });

  expect(getInstruction(trip)).toEqual({ kind: 'locating' });
});

test('a reroute starts at the position and keeps the destination and the options', () => {
  expect(walkThrough(WRONG_TURN).reroute?.request).toEqual({
    ...NEW_TRIP.request,
    from: toCoordinates([80, 100]),
    fromBuildingId: undefined,
  });
});

test('a traveler far from the planned start is rerouted at the first position', () => {
  expect(getInstruction(walkThrough('300,0'))).toEqual({ kind: 'rerouting' });
});

test('a traveler far from any path is not rerouted a second time', () => {
  const reroutedTrip = answerReroute(walkThrough('300,0'), { kind: 'found', route: NEW_TRIP.route });

  expect(walkThrough('300,0', reroutedTrip).reroute).toBeNull();
});

test('further positions do not repeat a pending reroute', () => {
  const trip = walkThrough(WRONG_TURN);

  expect(walkThrough('150,100', trip).reroute).toBe(trip.reroute);
});

test.each([
  ['90,100', 'off-route'],
  ['110,100', 'rerouting'],
])('after a failed reroute at 80,100, the position %s gives %s', (pointsText, kind) => {
  const trip = answerReroute(walkThrough(WRONG_TURN), FAILURE);

  expect(getInstruction(walkThrough(pointsText, trip))).toEqual({ kind });
});

test('a reroute that arrives after a return to the route is ignored', () => {
  const strayTrip = walkThrough(WRONG_TURN);
  const returnedTrip = walkThrough('0,110', strayTrip);

  expect(applyReroute(returnedTrip, strayTrip.reroute?.request ?? NEW_TRIP.request, FAILURE)).toBe(returnedTrip);
});

test('the map shows only the rest of the route', () => {
  expect(getTripScene(walkThrough('0,100')).routeLine?.map(toMeters).join(' ')).toBe('0,100 0,400 -250,400');
});
