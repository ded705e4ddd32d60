import {
  footprintsSchema,
  getFootprintsPath,
  getGraphPath,
  getTilePath,
  listOfflineTiles,
  MAP_INFO_PATH,
  mapInfoSchema,
  type MapInfo,
  type ThemedTile,
} from '@campus-helper/core/api/map';
import { getTileAt } from '@campus-helper/core/geo/tiles';
import { decodeGraph } from '@campus-helper/core/routing/graph-format';
import { decode } from 'fast-png';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startBackend, type Backend } from '../../../../test/support/start-backend';

const IMMUTABLE = 'public, max-age=31536000, immutable';

let backend: Backend;
let mapInfo: MapInfo;
let campusTile: ThemedTile;

function fetchPath(path: string): Promise<Response> {
  return fetch(backend.url + path);
}

async function fetchBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetchPath(path)).arrayBuffer());
}

async function fetchMapInfo(): Promise<MapInfo> {
  return mapInfoSchema.parse(await (await fetchPath(MAP_INFO_PATH)).json());
}

beforeAll(async () => {
  backend = await startBackend();
  mapInfo = await fetchMapInfo();
  campusTile = { theme: 'light', ...getTileAt(backend.content.campus, 17) };
});

afterAll(() => backend.stop());

test('/v1/map describes the tiles', () => {
  expect(mapInfo).toMatchObject({
    minZoom: 13,
    maxZoom: 19,
    tileSize: 512,
    attribution: '© OpenStreetMap contributors',
    bounds: backend.content.campus.bounds,
    offline: { maxZoom: 17 },
  });
});

test('/v1/map is revalidated on every use, so that a phone learns of an update', async () => {
  expect((await fetchPath(MAP_INFO_PATH)).headers.get('cache-control')).toBe('public, no-cache');
});

test('a tile is a PNG of 512 by 512 pixels', async () => {
  const image = decode(await fetchBytes(getTilePath(mapInfo.mapVersion, campusTile)));

  expect(image).toMatchObject({ width: 512, height: 512 });
});

test('the graph decodes and holds every building', async () => {
  const graph = decodeGraph(await fetchBytes(getGraphPath(mapInfo.mapVersion)));

  expect(graph.buildings).toHaveLength(backend.content.buildings.length);
});

test('the footprints outline every building of the sample campus', async () => {
  const footprints = footprintsSchema.parse(await (await fetchPath(getFootprintsPath(mapInfo.mapVersion))).json());

  expect(new Set(Object.keys(footprints))).toEqual(new Set(backend.content.buildings.map(({ id }) => id)));
});

test.each([
  ['a tile', (mapVersion: string) => getTilePath(mapVersion, campusTile)],
  ['the graph', getGraphPath],
  ['the footprints', getFootprintsPath],
])('%s of the current mapVersion is immutable', async (_description, getPath) => {
  expect((await fetchPath(getPath(mapInfo.mapVersion))).headers.get('cache-control')).toBe(IMMUTABLE);
});

test('a tile of an outdated mapVersion is served but may not be stored', async () => {
  const response = await fetchPath(getTilePath('outdated', campusTile));

  expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
});

test.each([
  ['graph', getGraphPath],
  ['footprints', getFootprintsPath],
])('the %s path of an outdated mapVersion is not found', async (_description, getPath) => {
  const response = await fetchPath(getPath('outdated'));

  expect([response.status, await response.json()]).toMatchObject([404, { code: 'map_version_outdated' }]);
});

test.each([
  ['sepia/15/0/0', 'theme must be light or dark; received "sepia"'],
  ['light/12/0/0', 'z must be an integer from 13 to 19; received "12"'],
  ['light/20/0/0', 'z must be an integer from 13 to 19; received "20"'],
  ['light/NaN/0/0', 'z must be an integer from 13 to 19; received "NaN"'],
  ['light/13/8192/0', 'x must be an integer from 0 to 8191; received "8192"'],
  ['light/13/1e3/0', 'x must be an integer from 0 to 8191; received "1e3"'],
  ['light/13/0/-1', 'y must be an integer from 0 to 8191; received "-1"'],
])('the tile %s is a bad request', async (tilePath, message) => {
  const response = await fetchPath(`/v1/map/${mapInfo.mapVersion}/tiles/${tilePath}.png`);

  expect([response.status, await response.json()]).toEqual([400, { code: 'bad_request', message }]);
});

test('the size of the offline download becomes exact', async () => {
  const { mapVersion } = mapInfo;
  const tilePaths = listOfflineTiles(mapInfo).map((tile) => getTilePath(mapVersion, tile));
  let sizeBytes = 0;
  for (const path of [getGraphPath(mapVersion), getFootprintsPath(mapVersion), ...tilePaths]) {
    sizeBytes += (await fetchBytes(path)).length;
  }

  await expect
    .poll(async () => (await fetchMapInfo()).offline, { timeout: 10_000 })
    .toEqual({ maxZoom: 17, sizeBytes, isSizeEstimated: false });
});

test('tiles are exempt from the rate limit', async () => {
  const limitedBackend = await startBackend({ variables: { RATE_LIMIT_PER_MINUTE: '1' } });
  onTestFinished(limitedBackend.stop);
  const tileUrl = limitedBackend.url + getTilePath(mapInfo.mapVersion, campusTile);

  const responses = await Promise.all([fetch(tileUrl), fetch(tileUrl), fetch(tileUrl)]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});
