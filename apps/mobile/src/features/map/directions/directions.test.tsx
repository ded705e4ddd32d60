import { describe, expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { fixedRoutingService } from '../../../../../../dev/fakes/fixed-routing-service';
import {
  createCampusPhone,
  downloadOfflineMap,
  getMapProps,
  launchOnCampus,
  tapMap,
} from '../../../../../../test/app/map-actions';
import { advanceTime, type TestPhone } from '../../../../../../test/app/test-phone';
import { pressButton, pressControl } from '../../../../../../test/app/user-actions';
import { buildErrorResponse, buildRouteResponse } from '../../../../../../test/builders/small-campus';
import { toCoordinates, toMeters } from '../../../../../../test/builders/street-map';

const LIBRARY_URL = '/directions?buildingId=library';
const WITH_FIXED_ROUTE = { adapters: { routingService: fixedRoutingService } };

function getLastRouteQuery(phone: TestPhone): Record<string, string> {
  const url = phone.backend.requestedUrls.findLast(({ pathname }) => pathname === '/v1/route');
  return Object.fromEntries(url?.searchParams ?? []);
}

async function launchWithRouteHandler(handler: (url: URL) => Response | Promise<Response>): Promise<TestPhone> {
  const phone = createCampusPhone();
  phone.backend.setHandler('/v1/route', handler);
  await phone.launchApp(LIBRARY_URL);
  return phone;
}

async function launchWithLocationDenied(): Promise<TestPhone> {
  const phone = createCampusPhone();
  phone.location.promptAnswer = 'denied';
  await phone.launchApp('/map?buildingId=library');
  await pressButton('Directions');
  return phone;
}

describe('planning', () => {
  test('shows the time, the distance and the turns from the current position', async () => {
    await launchOnCampus(LIBRARY_URL, WITH_FIXED_ROUTE);

    expect(screen.getByRole('button', { name: 'Start: My location' })).toBeOnTheScreen();
    expect(screen.getByText('8 min')).toBeOnTheScreen();
    expect(screen.getByText('0.4 mi · Arrive 12:08 PM')).toBeOnTheScreen();
    expect(screen.getByText('Turn left at the fountain')).toBeOnTheScreen();
  });

  test('acceptance check 6: with location denied, Directions opens a start-point picker', async () => {
    await launchWithLocationDenied();

    expect(screen.getByRole('heading', { name: 'Choose a start' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Old Gym/ })).toBeOnTheScreen();
  });

  test('acceptance check 7: switching from walk to bike updates the route, and the time is shorter', async () => {
    await launchOnCampus(LIBRARY_URL, WITH_FIXED_ROUTE);
    await pressButton('Start: My location');
    await pressButton(/Old Gym/);
    expect(screen.getByText('8 min')).toBeOnTheScreen();
    expect(screen.getByText(/^0.4 mi/)).toBeOnTheScreen();

    await pressControl('radio', 'Bike');

    expect(screen.getByText('3 min')).toBeOnTheScreen();
    expect(screen.getByText(/^0.5 mi/)).toBeOnTheScreen();
    expect(getMapProps().routeLine?.map(toMeters).join(' ')).toBe('-5,0 -305,0 -305,500');
  });

  test('guidance does not start while location is denied', async () => {
    await launchWithLocationDenied();
    await pressButton(/Old Gym/);

    await pressButton('Start');

    expect(screen.getByText('Location access is off.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End' })).toBeNull();
  });

  test('the start can be picked on the map', async () => {
    const phone = await launchWithLocationDenied();

    await pressButton('Pick on the map');
    await tapMap([100, 0]);

    expect(screen.getByRole('button', { name: 'Start: Point on the map' })).toBeOnTheScreen();
    expect(getLastRouteQuery(phone).from).toBe('0.000000,0.000899');
  });

  test('opens the picker when the phone has no position', async () => {
    const phone = createCampusPhone();
    phone.location.position = null;

    await phone.launchApp(LIBRARY_URL);

    expect(screen.getByText(/We couldn’t find your location/)).toBeOnTheScreen();
  });

  test('Swap reverses the start and the destination', async () => {
    const phone = await launchOnCampus(LIBRARY_URL);

    await pressButton('Swap');

    expect(screen.getByRole('button', { name: 'Start: Main Library' })).toBeOnTheScreen();
    expect(getLastRouteQuery(phone)).toMatchObject({ fromBuildingId: 'library', to: '0.000000,0.000000' });
  });

  test.each([
    ['commons', 'library'],
    ['truck', undefined],
  ])('a route to the hall "%s" has the building id %s', async (hallId, buildingId) => {
    const phone = await launchOnCampus(`/directions?hallId=${hallId}`);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(getLastRouteQuery(phone).toBuildingId).toBe(buildingId);
  });

  test('says "You’re already here" when the start is the destination', async () => {
    await launchWithLocationDenied();

    await pressButton(/Main Library/);

    expect(screen.getByText('You’re already here')).toBeOnTheScreen();
  });

  test('shows the bike route when the walk response arrives last', async () => {
    await launchWithRouteHandler(async (url) => {
      if (url.searchParams.get('mode') === 'walk') await new Promise((resolve) => setTimeout(resolve, 5_000));
      return buildRouteResponse(url);
    });

    await pressControl('radio', 'Bike');
    await advanceTime(5_000);

    expect(screen.getByText('3 min')).toBeOnTheScreen();
  });

  test('"Avoid stairs" is remembered, and reports the entrance before departure', async () => {
    const phone = await launchOnCampus(LIBRARY_URL);
    await pressControl('checkbox', 'Avoid stairs');

    await phone.launchApp(LIBRARY_URL);

    expect(screen.getByText('Main Library: step-free entrance')).toBeOnTheScreen();
    expect(screen.getByText('Slopes and curbs are not checked.')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('offline, shows the straight line and mentions the switch', async () => {
    const phone = await launchOnCampus('/map?buildingId=library');
    await phone.setOnline(false);

    await pressButton('Directions');

    expect(screen.getByText('Route needs connection')).toBeOnTheScreen();
    expect(screen.getByText('0.3 mi in a straight line')).toBeOnTheScreen();
    expect(screen.getByText(/Offline map and directions/)).toBeOnTheScreen();
    expect(getMapProps().straightLine).toHaveLength(2);
  });

  test('finds the route when the connection returns', async () => {
    const phone = await launchOnCampus('/map?buildingId=library');
    await phone.setOnline(false);
    await pressButton('Directions');

    await phone.setOnline(true);

    expect(screen.getByText('9 min')).toBeOnTheScreen();
  });

  test('shows the straight line after a timeout of 10 s', async () => {
    const phone = await launchOnCampus('/map?buildingId=library');
    phone.backend.fault = 'slow';
    await pressButton('Directions');

    await advanceTime(9_000);
    expect(screen.getByText('Finding a route…')).toBeOnTheScreen();
    await advanceTime(1_000);
    expect(screen.getByText('0.3 mi in a straight line')).toBeOnTheScreen();
  });

  test.each([500, 429])('status %d shows "Directions temporarily unavailable"', async (status) => {
    await launchWithRouteHandler(() => buildErrorResponse(status, 'error'));

    expect(screen.getByText('Directions temporarily unavailable')).toBeOnTheScreen();
  });

  test('a position off campus shows "Start is off campus"', async () => {
    const phone = createCampusPhone();
    phone.location.position = toCoordinates([5_000, 0]);

    await phone.launchApp(LIBRARY_URL);

    expect(screen.getByText('Start is off campus')).toBeOnTheScreen();
  });

  test('a failed bike route falls back to walking with a notice', async () => {
    await launchWithRouteHandler((url) =>
      url.searchParams.get('mode') === 'bike' ? buildErrorResponse(422, 'no_route') : buildRouteResponse(url),
    );

    await pressControl('radio', 'Bike');

    expect(screen.getByText('No bike route is available, so this is the walking route.')).toBeOnTheScreen();
    expect(screen.getByText('9 min')).toBeOnTheScreen();
  });

  test('says when there is no step-free route', async () => {
    await launchWithRouteHandler(() => buildErrorResponse(422, 'no_route'));

    await pressControl('checkbox', 'Avoid stairs');

    expect(screen.getByText('No step-free route found')).toBeOnTheScreen();
  });

  test('with the offline map, a launch offline still finds the route', async () => {
    const phone = createCampusPhone();
    await downloadOfflineMap(phone);
    await phone.setOnline(false);

    await phone.launchApp(LIBRARY_URL);

    expect(screen.getByText('9 min')).toBeOnTheScreen();
  });
});
