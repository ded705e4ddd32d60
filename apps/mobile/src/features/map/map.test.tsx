import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';
import { NETWORK_FAULTS } from '../../../../../test/app/fake-backend';
import {
  createCampusPhone,
  downloadOfflineMap,
  dragMap,
  getMapProps,
  launchOnCampus,
  setOfflineMapSwitch,
  tapMap,
} from '../../../../../test/app/map-actions';
import { advanceTime } from '../../../../../test/app/test-phone';
import { enterText, pressButton, pressControl } from '../../../../../test/app/user-actions';
import {
  buildErrorResponse,
  LIBRARY,
  publishSmallCampusMap,
  SMALL_CAMPUS_FOOTPRINTS,
} from '../../../../../test/builders/small-campus';

const BUILDING_ROW_NAME = /Academic|Athletics/;

function listBuildingRows() {
  return screen.getAllByRole('button', { name: BUILDING_ROW_NAME });
}

async function openDirectory(): Promise<void> {
  await launchOnCampus('/map');
  await pressButton('Find building');
}

describe('map', () => {
  test('draws the tiles, a marker per building and the attribution', async () => {
    await launchOnCampus('/map');

    expect(getMapProps().tileLayers).toMatchObject([
      { urlTemplate: 'http://127.0.0.1/v1/map/v1/tiles/light/{z}/{x}/{y}.png', directoryUri: null },
    ]);
    expect(getMapProps().buildings).toHaveLength(3);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('a tap inside a footprint opens that building’s details and outlines it', async () => {
    await launchOnCampus('/map');

    await tapMap([490, 300]);

    expect(screen.getByRole('heading', { name: 'Main Library' })).toBeOnTheScreen();
    expect(screen.getByText('LIB · Academic')).toBeOnTheScreen();
    expect(screen.getByText('Also called Carnegie Hall')).toBeOnTheScreen();
    expect(getMapProps().footprint).toEqual(SMALL_CAMPUS_FOOTPRINTS.library);
  });

  test('centers on a hall that has no building', async () => {
    await launchOnCampus('/map?hallId=truck');

    expect(screen.getByRole('heading', { name: 'Taco Truck' })).toBeOnTheScreen();
    expect(getMapProps().camera.center.lon).toBeCloseTo(0.002698, 6);
  });

  test('closing the details leaves the map where the user dragged it', async () => {
    await launchOnCampus('/map?buildingId=library');
    await dragMap();
    const { camera } = getMapProps();

    await pressButton('Close');

    expect(getMapProps().camera).toBe(camera);
  });

  test('the back button closes the search first and the details second', async () => {
    const phone = await launchOnCampus('/map?buildingId=library');
    await pressButton('Find building');

    await phone.pressBackButton();
    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
    await phone.pressBackButton();
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  test('a double tap on Directions opens one screen', async () => {
    await launchOnCampus('/map?buildingId=library');
    const button = screen.getByRole('button', { name: 'Directions' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    await pressButton('Back');

    expect(screen).toHavePathname('/map');
  });

  test('a link to a building selects it on the Map tab', async () => {
    await launchOnCampus('/buildings/library');

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Map');
    expect(getMapProps().pin).toMatchObject({ lat: LIBRARY.lat, lon: LIBRARY.lon });
  });

  test('a link to an unknown building says so', async () => {
    await launchOnCampus('/buildings/nowhere');

    expect(screen.getByText('Building not found')).toBeOnTheScreen();
  });

  test('asks for a connection on a first run offline', async () => {
    await launchOnCampus('/map', { isOnline: false });

    expect(screen.getByText('Connect once to load campus data')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('is requested by the location button, not by opening the Map', async () => {
    const phone = await launchOnCampus('/map');
    expect(phone.location.promptCount).toBe(0);

    await pressButton('Show my location');

    expect(phone.location.promptCount).toBe(1);
    expect(getMapProps().userPosition).toEqual({ lat: 0, lon: 0 });
  });

  test('a refusal offers the system settings', async () => {
    const phone = await launchOnCampus('/map');
    phone.location.promptAnswer = 'denied';

    await pressButton('Show my location');
    await pressButton('Settings');

    expect(phone.location.openSettingsCount).toBe(1);
  });

  test('updates stop on another tab', async () => {
    const phone = await launchOnCampus('/map');
    await pressButton('Show my location');
    expect(phone.location.listeners.size).toBe(1);

    await pressControl('tab', 'Info');

    expect(phone.location.listeners.size).toBe(0);
  });
});

describe('map unavailable', () => {
  test.each(NETWORK_FAULTS)('is shown after the fault "%s"', async (fault) => {
    const phone = await launchOnCampus('/');
    phone.backend.fault = fault;

    await pressControl('tab', 'Map');
    await advanceTime(10_000);

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  test('is shown when the map view never becomes ready', async () => {
    await launchOnCampus('/map', { adapters: { MapView: () => null } });

    await advanceTime(15_000);

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  test('leaves the directory and the turn list usable in a build without a map', async () => {
    await launchOnCampus('/map', { adapters: { MapView: null } });

    await pressButton('Find building');
    await pressButton(/Main Library/);
    await pressButton('Directions');

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/^Turn left/)).toBeOnTheScreen();
  });
});

describe('directory', () => {
  test.each(['lib', 'Carnegie Hall'])('lists the building with the other name "%s" first', async (query) => {
    await openDirectory();

    await enterText('Find building', query);

    expect(listBuildingRows()[0]).toHaveTextContent(/^Main Library/);
  });

  test('a category shows only its buildings', async () => {
    await openDirectory();

    await pressControl('radio', 'Athletics');

    expect(listBuildingRows()).toEqual([screen.getByRole('button', { name: /Old Gym/ })]);
  });

  test('lists favorite and recent buildings before typing, also after a restart', async () => {
    const phone = await launchOnCampus('/map?buildingId=library');
    await pressButton('Add to favorites');
    await pressButton('Find building');
    await pressButton(/Old Gym/);

    await phone.launchApp('/map');
    await pressButton('Find building');

    const [favorite, recent] = listBuildingRows();
    expect(favorite).toHaveTextContent(/^Main Library/);
    expect(recent).toHaveTextContent(/^Old Gym/);
  });

  test('estimates the walk when location is already allowed', async () => {
    const phone = createCampusPhone();
    phone.location.permission = 'granted';
    await phone.launchApp('/map');

    await pressButton('Find building');

    expect(screen.getByRole('button', { name: /Main Library/ })).toHaveTextContent(/about 8 min/);
  });
});

describe('offline map', () => {
  test('the switch in Settings shows the size, then the finished download', async () => {
    await launchOnCampus('/settings');
    expect(screen.getByText('Works with no signal · 2.4 MB')).toBeOnTheScreen();

    await setOfflineMapSwitch(true);

    expect(screen.getByText('Saved on this phone · 2.4 MB')).toBeOnTheScreen();
  });

  test('shows the progress while the download runs', async () => {
    const phone = createCampusPhone();
    phone.backend.setHandler('/v1/map/v1/graph', () => new Promise(() => undefined));

    await downloadOfflineMap(phone);

    expect(screen.getByRole('progressbar', { name: 'Download progress' })).toHaveAccessibilityValue({ now: 99 });
  });

  test('a launch offline shows the stored tiles and does not read the graph', async () => {
    const phone = createCampusPhone();
    await downloadOfflineMap(phone);
    await phone.setOnline(false);

    await phone.launchApp('/map');

    expect(getMapProps().tileLayers).toMatchObject([{ directoryUri: 'memory:v1/light', maxNativeZoom: 14 }]);
    expect(phone.offlineMapFiles.readPaths).not.toContain('v1/graph');
  });

  test('a map update replaces the download without a visit to the Map', async () => {
    const phone = createCampusPhone();
    await downloadOfflineMap(phone);
    publishSmallCampusMap(phone.backend, 'v2');
    phone.setTime('2026-12-03T12:00');

    await phone.launchApp('/');

    expect(await phone.offlineMapFiles.listDirectories()).toEqual(['v2']);
  });

  test('a failed download says so, and "Try again" completes it', async () => {
    const phone = createCampusPhone();
    phone.backend.setHandler('/v1/map/v1/graph', () => buildErrorResponse(503, 'unavailable'));
    await downloadOfflineMap(phone);
    expect(screen.getByText(/The download stopped/)).toBeOnTheScreen();
    publishSmallCampusMap(phone.backend);

    await pressButton('Try again');

    expect(screen.getByText(/Saved on this phone/)).toBeOnTheScreen();
  });

  test('turning the switch off deletes the download', async () => {
    const phone = createCampusPhone();
    await downloadOfflineMap(phone);

    await setOfflineMapSwitch(false);

    expect(phone.offlineMapFiles.bytesByPath.size).toBe(0);
  });
});
