import { expect, test } from 'vitest';
import { FakeBackend } from '../../../../../test/app/fake-backend';
import {
  buildErrorResponse,
  buildMapInfo,
  publishSmallCampusMap,
  SMALL_CAMPUS_CONTENT,
} from '../../../../../test/builders/small-campus';
import { MemoryMapFiles } from '../../../../../test/support/memory-map-files';
import { createHttpClient } from '../../api/http-client';
import { createHttpMapService } from '../../api/http-map-service';
import { readStoredMap } from './stored-map';
import { updateStoredMap, type MapUpdate } from './update-stored-map';

const TILE_COUNT = 16;
/** The tiles, the graph, the footprints and the manifest. */
const FILE_COUNT = TILE_COUNT + 3;

async function setUpStoredVersion1() {
  const backend = new FakeBackend(SMALL_CAMPUS_CONTENT);
  const files = new MemoryMapFiles();
  const mapService = createHttpMapService(createHttpClient('http://127.0.0.1', backend.fetch));
  const downloadVersion = (mapVersion: string, overrides: Partial<MapUpdate> = {}) =>
    updateStoredMap({
      files,
      mapService,
      mapInfo: buildMapInfo(mapVersion),
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...overrides,
    });

  publishSmallCampusMap(backend, 'v1');
  await downloadVersion('v1');
  publishSmallCampusMap(backend, 'v2');
  backend.requestedUrls.length = 0;
  return { backend, files, downloadVersion };
}

function listFiles(files: MemoryMapFiles, mapVersion: string): string[] {
  return [...files.bytesByPath.keys()].filter((path) => path.startsWith(`${mapVersion}/`));
}

test('stores the tiles of both themes under the names that react-native-maps reads', async () => {
  const { files } = await setUpStoredVersion1();

  expect(listFiles(files, 'v1')).toHaveLength(FILE_COUNT);
  expect(listFiles(files, 'v1')).toEqual(expect.arrayContaining(['v1/light/14/8191/8192', 'v1/dark/14/8191/8192']));
});

test('a completed update deletes the previous version', async () => {
  const { files, downloadVersion } = await setUpStoredVersion1();

  await downloadVersion('v2');

  expect(await files.listDirectories()).toEqual(['v2']);
  expect(await readStoredMap(files)).toEqual(buildMapInfo('v2'));
});

test('requests nothing for the version that is stored', async () => {
  const { backend, downloadVersion } = await setUpStoredVersion1();

  await downloadVersion('v1');

  expect(backend.requestedUrls).toEqual([]);
});

test.each([...Array(FILE_COUNT).keys()])('a full disk after %d writes keeps the previous version', async (count) => {
  const { files, downloadVersion } = await setUpStoredVersion1();
  files.remainingWriteCount = count;

  await expect(downloadVersion('v2')).rejects.toThrow('No space left');

  expect((await readStoredMap(files))?.mapVersion).toBe('v1');
  expect(listFiles(files, 'v1')).toHaveLength(FILE_COUNT);
});

test.each(['down', 'html', 'truncated', 'server-error'] as const)('the fault "%s" stores no file', async (fault) => {
  const { backend, files, downloadVersion } = await setUpStoredVersion1();
  backend.fault = fault;

  await expect(downloadVersion('v2')).rejects.toThrow('GET /v1/map/v2/tiles');

  expect(await files.listDirectories()).toEqual(['v1']);
});

test.each([
  ['undecodable', () => new Response('not a graph')],
  ['outdated', () => buildErrorResponse(404, 'map_version_outdated')],
])('an %s graph keeps the previous version', async (_name, respond) => {
  const { backend, files, downloadVersion } = await setUpStoredVersion1();
  backend.setHandler('/v1/map/v2/graph', respond);

  await expect(downloadVersion('v2')).rejects.toThrow('GET /v1/map/v2/graph');

  expect((await readStoredMap(files))?.mapVersion).toBe('v1');
});

test('an interrupted download resumes with the missing tiles', async () => {
  const { backend, files, downloadVersion } = await setUpStoredVersion1();
  files.remainingWriteCount = 10;
  await downloadVersion('v2').catch(() => undefined);
  files.remainingWriteCount = Infinity;
  backend.requestedUrls.length = 0;

  await downloadVersion('v2');

  expect(backend.requestedUrls.filter(({ pathname }) => pathname.endsWith('.png'))).toHaveLength(TILE_COUNT - 10);
});

test('an aborted download writes nothing more', async () => {
  const { files, downloadVersion } = await setUpStoredVersion1();
  const controller = new AbortController();

  const download = downloadVersion('v2', { signal: controller.signal });
  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(listFiles(files, 'v2')).toEqual([]);
});

test('a download with another graph format counts as absent', async () => {
  const { files } = await setUpStoredVersion1();
  const manifest = JSON.stringify({ graphFormatVersion: 0, mapInfo: buildMapInfo('v1') });
  await files.writeFile('v1/manifest.json', new TextEncoder().encode(manifest));

  expect(await readStoredMap(files)).toBeNull();
});
