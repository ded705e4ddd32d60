import {
  getFootprintsPath,
  getGraphPath,
  getTilePath,
  listOfflineTiles,
  type Footprints,
  type MapInfo,
} from '@campus-helper/core/api/map';
import { toPosition } from '@campus-helper/core/geo/plane';
import { decodeGraph, encodeGraph } from '@campus-helper/core/routing/graph-format';
import { createRouter } from '@campus-helper/core/routing/router';
import { parseRouteQuery } from '../../apps/server/src/routing/route-query';
import { buildJsonResponse, type FakeBackend } from '../app/fake-backend';
import { buildBuilding, buildContent, buildHall } from './content';
import { buildFixtureGraph, buildWay, FIXTURE_BOUNDS, parsePoints, toCoordinates } from './street-map';

const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

export const LIBRARY = buildBuilding({
  id: 'library',
  name: 'Main Library',
  abbrev: 'LIB',
  aliases: ['Carnegie Hall'],
  ...toCoordinates([405, 300]),
  entrances: [{ ...toCoordinates([400, 300]), stepFree: true }],
});
const GYM = buildBuilding({ id: 'gym', name: 'Old Gym', category: 'Athletics', ...toCoordinates([-5, 0]) });
const LIBERAL_ARTS = buildBuilding({ id: 'arts', name: 'Liberal Arts', ...toCoordinates([200, -10]) });
const BUILDINGS = [LIBERAL_ARTS, LIBRARY, GYM];

/** A campus at 0°, 0°: a path leads 400 m east from the gym and 300 m north to the library. */
export const SMALL_CAMPUS_CONTENT = buildContent({
  campus: { ...buildContent().campus, lat: 0, lon: 0, bounds: FIXTURE_BOUNDS },
  buildings: BUILDINGS,
  halls: [
    buildHall({ buildingId: 'library', ...toCoordinates([405, 305]) }),
    buildHall({ id: 'truck', name: 'Taco Truck', ...toCoordinates([300, 5]) }),
  ],
});

const SHARED_PATH_TAGS = { highway: 'cycleway', foot: 'designated' };

export const SMALL_CAMPUS_GRAPH = encodeGraph(
  buildFixtureGraph({
    buildings: BUILDINGS,
    ways: [
      buildWay('0,0 400,0 500,0', { ...SHARED_PATH_TAGS, name: 'Elm Walk' }),
      buildWay('400,0 400,300', { ...SHARED_PATH_TAGS, name: 'Oak Walk' }),
    ],
  }),
);

const LIBRARY_OUTLINE = parsePoints('400,280 500,280 500,320 400,320 400,280').map(toCoordinates).map(toPosition);
export const SMALL_CAMPUS_FOOTPRINTS: Footprints = { library: { outline: LIBRARY_OUTLINE, holes: [] } };

/** Its offline download has 16 tiles. */
export function buildMapInfo(mapVersion: string): MapInfo {
  return {
    mapVersion,
    minZoom: 13,
    maxZoom: 19,
    tileSize: 512,
    attribution: '© OpenStreetMap contributors',
    bounds: FIXTURE_BOUNDS,
    offline: { maxZoom: 14, sizeBytes: 2_400_000, isSizeEstimated: false },
  };
}

/** Makes `backend` serve the campus's map files, and routes from the real router. */
export function publishSmallCampusMap(backend: FakeBackend, mapVersion = 'v1'): MapInfo {
  const mapInfo = buildMapInfo(mapVersion);
  backend.setHandler('/v1/map', () => buildJsonResponse(mapInfo));
  backend.setHandler(getGraphPath(mapVersion), () => new Response(SMALL_CAMPUS_GRAPH.slice()));
  backend.setHandler(getFootprintsPath(mapVersion), () => buildJsonResponse(SMALL_CAMPUS_FOOTPRINTS));
  for (const tile of listOfflineTiles(mapInfo)) {
    backend.setHandler(getTilePath(mapVersion, tile), () => new Response(PNG_BYTES));
  }
  backend.setHandler('/v1/route', buildRouteResponse);
  return mapInfo;
}

export function buildRouteResponse(url: URL): Response {
  const request = parseRouteQuery(Object.fromEntries(url.searchParams));
  const outcome = createRouter(decodeGraph(SMALL_CAMPUS_GRAPH)).findRoute(request);
  if (outcome.kind === 'failed') return buildErrorResponse(422, outcome.code);
  return buildJsonResponse({ ...outcome.route, fetchedAt: '2026-12-02T17:00:00Z' });
}

export function buildErrorResponse(status: number, code: string): Response {
  return buildJsonResponse({ code, message: code }, { status });
}
