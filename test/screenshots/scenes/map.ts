import type { Building, Content } from '@campus-helper/core/content/schema';
import { getDistanceM } from '@campus-helper/core/geo/coordinates';
import type { Page } from 'playwright-core';
import { changePreviewSettings } from '../../browser/browser-phone';
import { replaceResponse, stallRequests, type Scene } from '../scene';

const LOCATION_ALLOWED = { isLocationRequested: true };
const LOCATION_DENIED = { isLocationDenied: true };
const WALK_DISTANCE_M = 400;
const SLOW_STEP_TIMEOUT = { timeout: 120_000 };

/** Returns a building a few minutes from the center of the campus, with a step-free entrance if any has one. */
function findDestination({ buildings, campus }: Content): Building {
  const getScore = (building: Building) =>
    Math.abs(getDistanceM(campus, building) - WALK_DISTANCE_M) -
    (building.entrances?.some(({ stepFree }) => stepFree) ? 100 : 0);
  return buildings.reduce((best, building) => (getScore(building) < getScore(best) ? building : best));
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function waitForTiles(page: Page): Promise<void> {
  await page.locator('.leaflet-tile-loaded').first().waitFor();
  await page.waitForTimeout(700);
  await page.waitForFunction(() => !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'));
}

async function openMap(page: Page, query = ''): Promise<void> {
  await page.goto(`/map${query}`);
  await waitForTiles(page);
}

async function openDirections(page: Page, content: Content, expectedText: string | RegExp): Promise<void> {
  await page.goto(`/directions?buildingId=${findDestination(content).id}`);
  await page.getByText(expectedText).first().waitFor();
}

async function openRoute(page: Page, content: Content): Promise<void> {
  await openDirections(page, content, /· Arrive/);
  await waitForTiles(page);
}

async function startWalk(page: Page, content: Content, walkSpeedMPerS: number): Promise<void> {
  await openRoute(page, content);
  await pressButton(page, 'Start');
  await page.getByText(/^Go \d/).waitFor();
  await changePreviewSettings(page, { walkSpeedMPerS });
}

async function startDownload(page: Page): Promise<void> {
  await pressButton(page, 'Offline map');
  await page.getByRole('switch').click();
}

/** Lets `count` tile requests through, then stalls or fails the rest. */
async function limitTiles(page: Page, count: number, rest: 'stall' | 'fail'): Promise<void> {
  let requestCount = 0;
  await page.route('**/tiles/**', (route) => {
    if (++requestCount <= count) return route.continue();
    return rest === 'fail' ? route.abort() : undefined;
  });
}

function buildFailureScene(name: string, status: number, code: string, expectedText: string): Scene {
  return {
    name,
    async open(page, content) {
      await replaceResponse(page, '/v1/route', { code, message: code }, status);
      await openDirections(page, content, expectedText);
      await waitForTiles(page);
    },
  };
}

const mapScenes: Scene[] = [
  { name: 'map-campus', open: (page) => openMap(page) },
  {
    name: 'map-building',
    settings: LOCATION_ALLOWED,
    async open(page, content) {
      await page.goto(`/buildings/${findDestination(content).id}`);
      await waitForTiles(page);
    },
  },
  {
    name: 'map-building-long-name',
    open(page, { buildings }) {
      const { id } = buildings.reduce((first, second) => (second.name.length > first.name.length ? second : first));
      return openMap(page, `?buildingId=${id}`);
    },
  },
  {
    name: 'map-building-with-halls',
    open: (page, { halls }) => openMap(page, `?buildingId=${halls.find((hall) => hall.buildingId)?.buildingId}`),
  },
  { name: 'map-hall', open: (page, { halls }) => openMap(page, `?hallId=${halls[0]?.id}`) },
  {
    name: 'map-directory',
    settings: LOCATION_ALLOWED,
    async open(page, content) {
      await openMap(page, `?buildingId=${findDestination(content).id}`);
      await pressButton(page, 'Add to favorites');
      await pressButton(page, 'Find building');
      await page
        .getByRole('button', { name: /about \d+ min/ })
        .nth(2)
        .click();
      await pressButton(page, 'Find building');
      await page.getByText('Recent', { exact: true }).waitFor();
    },
  },
  ...Object.entries({ 'map-search': 'hall', 'map-search-no-match': 'zzzzzz' }).map(([name, query]) => ({
    name,
    async open(page: Page) {
      await page.goto('/map');
      await pressButton(page, 'Find building');
      await page.getByRole('searchbox').fill(query);
    },
  })),
  {
    name: 'map-download-progress',
    hasStalledImages: true,
    async open(page) {
      await openMap(page);
      await limitTiles(page, 40, 'stall');
      await startDownload(page);
      await page.getByText(/^[1-9]\d?%$/).waitFor();
    },
  },
  {
    name: 'map-download-failed',
    async open(page) {
      await openMap(page);
      await limitTiles(page, 4, 'fail');
      await startDownload(page);
      await page.getByText('The download stopped').waitFor();
    },
  },
  {
    name: 'map-offline',
    async open(page) {
      await openMap(page);
      await changePreviewSettings(page, { isOffline: true });
    },
  },
  {
    name: 'map-unavailable',
    async open(page) {
      await replaceResponse(page, '/v1/map', {}, 500);
      await page.goto('/map');
      await page.getByText('Map unavailable').waitFor();
    },
  },
  {
    name: 'map-location-denied',
    settings: LOCATION_DENIED,
    async open(page) {
      await openMap(page);
      await pressButton(page, 'Show my location');
    },
  },
  {
    name: 'map-first-run-offline',
    settings: { isOffline: true },
    async open(page) {
      await page.goto('/map');
      await page.getByText('Connect once to load campus data').waitFor();
    },
  },
  {
    name: 'map-link-not-found',
    async open(page) {
      await page.goto('/buildings/no-such-building');
      await page.getByText('Building not found').waitFor();
    },
  },
];

const directionsScenes: Scene[] = [
  { name: 'directions-walk', open: openRoute },
  {
    name: 'directions-turns',
    async open(page, content) {
      await openRoute(page, content);
      await page.getByRole('radio', { name: 'Bike' }).click();
      await page.getByText(/· Arrive/).waitFor();
      await waitForTiles(page);
      await pressButton(page, 'Show more');
    },
  },
  {
    name: 'directions-step-free',
    async open(page, content) {
      await openRoute(page, content);
      await page.getByRole('checkbox', { name: 'Avoid stairs' }).click();
      await page.getByText('Slopes and curbs are not checked.').waitFor();
      await waitForTiles(page);
    },
  },
  {
    name: 'directions-start-picker',
    settings: LOCATION_DENIED,
    open: (page, content) => openDirections(page, content, 'Pick on the map'),
  },
  {
    name: 'directions-pick-on-map',
    settings: LOCATION_DENIED,
    async open(page, content) {
      await openDirections(page, content, 'Pick on the map');
      await pressButton(page, 'Pick on the map');
      await waitForTiles(page);
    },
  },
  {
    name: 'directions-loading',
    async open(page, content) {
      await stallRequests(page, '/v1/route');
      await openDirections(page, content, 'Finding a route…');
      await waitForTiles(page);
    },
  },
  {
    name: 'directions-needs-connection',
    async open(page, content) {
      await page.route('**/v1/route?*', (route) => route.abort());
      await openDirections(page, content, 'Route needs connection');
      await waitForTiles(page);
    },
  },
  buildFailureScene('directions-unavailable', 503, 'unavailable', 'Directions temporarily unavailable'),
  buildFailureScene('directions-off-campus', 422, 'start_off_campus', 'Start is off campus'),
  {
    name: 'directions-bike-fallback',
    async open(page, content) {
      await openRoute(page, content);
      await page.route('**/v1/route?*mode=bike*', (route) =>
        route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
      );
      await page.getByRole('radio', { name: 'Bike' }).click();
      await page.getByText('No bike route is available').waitFor();
      await waitForTiles(page);
    },
  },
  {
    name: 'directions-without-map',
    async open(page, content) {
      await replaceResponse(page, '/v1/map', {}, 500);
      await openDirections(page, content, /· Arrive/);
    },
  },
  {
    name: 'guidance-turn',
    async open(page, content) {
      await startWalk(page, content, 20);
      await page.getByText(/^In \d/).waitFor();
      await changePreviewSettings(page, { walkSpeedMPerS: 0 });
      await waitForTiles(page);
    },
  },
  {
    name: 'guidance-arrived',
    async open(page, content) {
      await startWalk(page, content, 100);
      await page.getByText('You’ve arrived').waitFor(SLOW_STEP_TIMEOUT);
      await waitForTiles(page);
    },
  },
];

export default [...mapScenes, ...directionsScenes];
