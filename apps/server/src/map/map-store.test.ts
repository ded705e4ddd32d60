import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Content } from '@campus-helper/core/content/schema';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildBuilding } from '../../../../test/builders/content';
import { createBackendEnvironment } from '../../../../test/support/backend-environment';
import { openMapStore } from './map-store';

const RELOAD_TIMEOUT = { timeout: 10_000 };

/** Opens a store on a copy of the sample campus. */
async function openStore() {
  const environment = await createBackendEnvironment();
  onTestFinished(environment.dispose);
  let { content } = environment;
  const listeners: ((content: Content) => void)[] = [];
  const contentStore = { getContent: () => content, subscribe: listeners.push.bind(listeners) };
  const store = await openMapStore(environment.campusDirectory, contentStore, Fastify().log);
  onTestFinished(store.close);

  const firstMap = store.getMap();
  return {
    store,
    firstMap,
    content,
    mapPath: join(environment.campusDirectory, 'map.osm'),
    publishChanges(changes: Partial<Content>) {
      content = { ...content, ...changes };
      for (const listener of listeners) listener(content);
    },
    expectNewVersion: () => expect.poll(() => store.getMap().mapVersion, RELOAD_TIMEOUT).not.toBe(firstMap.mapVersion),
    pollRejection: () => expect.poll(() => store.getStatus().rejection, RELOAD_TIMEOUT),
  };
}

test('the store does not open with a truncated map file, and names it', async () => {
  const { campusDirectory, content, dispose } = await createBackendEnvironment();
  onTestFinished(dispose);
  await writeFile(join(campusDirectory, 'map.osm'), '<osm><node');

  const opening = openMapStore(campusDirectory, { getContent: () => content, subscribe: vi.fn() }, Fastify().log);

  await expect(opening).rejects.toThrow('map.osm: truncated or invalid');
});

test('the same files give the same mapVersion after a restart', async () => {
  const [first, second] = [await openStore(), await openStore()];

  expect(second.firstMap.mapVersion).toBe(first.firstMap.mapVersion);
});

test('a replaced map file gives a new mapVersion', async () => {
  const { mapPath, expectNewVersion } = await openStore();

  await writeFile(mapPath, (await readFile(mapPath, 'utf8')).replaceAll('"grass"', '"forest"'));

  await expectNewVersion();
});

test('a renamed building gives a new mapVersion', async () => {
  const { content, publishChanges, expectNewVersion } = await openStore();

  publishChanges({ buildings: content.buildings.map((building) => ({ ...building, name: `New ${building.name}` })) });

  await expectNewVersion();
});

test('new bounds give a new mapVersion', async () => {
  const { content, publishChanges, expectNewVersion } = await openStore();
  const { bounds } = content.campus;

  publishChanges({ campus: { ...content.campus, bounds: { ...bounds, north: bounds.north + 0.001 } } });

  await expectNewVersion();
});

test('a change to the menus keeps the map', async () => {
  const { store, firstMap, mapPath, publishChanges, pollRejection } = await openStore();

  publishChanges({ menuItems: [] });
  // Changes are handled in order, so this rejection shows that the store has handled the menus.
  await rm(mapPath);
  await pollRejection().toContain('no map file found');

  expect(store.getMap()).toBe(firstMap);
});

test('a new alias keeps the mapVersion', async () => {
  const { store, firstMap, content, publishChanges } = await openStore();

  publishChanges({ buildings: content.buildings.map((building) => ({ ...building, aliases: ['The Annex'] })) });

  await expect.poll(() => store.getMap() !== firstMap, RELOAD_TIMEOUT).toBe(true);
  expect(store.getMap().mapVersion).toBe(firstMap.mapVersion);
});

test('a map file of another town is reported and the last good map is kept', async () => {
  const { store, firstMap, mapPath, pollRejection } = await openStore();

  await writeFile(mapPath, (await readFile(mapPath, 'utf8')).replaceAll('lat="4', 'lat="1'));

  await pollRejection().toBe('campus.bounds: the map has no path or street inside these bounds');
  expect(store.getMap()).toBe(firstMap);
});

test('a half-written map file is reported and the last good map is kept', async () => {
  const { store, firstMap, mapPath, pollRejection } = await openStore();

  await writeFile(mapPath, '<osm><node');

  await pollRejection().toMatch(/^map\.osm: truncated or invalid/);
  expect(store.getMap()).toBe(firstMap);
});

test('the rejection clears when the map file is restored', async () => {
  const { mapPath, pollRejection } = await openStore();
  const validXml = await readFile(mapPath);
  await writeFile(mapPath, '');
  await pollRejection().toContain('the file is empty');

  await writeFile(mapPath, validXml);

  await pollRejection().toBeNull();
});

test('a new building is picked up while the map file is unusable', async () => {
  const { content, mapPath, publishChanges, expectNewVersion } = await openStore();
  await writeFile(mapPath, '');
  const { lat, lon } = content.campus;

  publishChanges({ buildings: [...content.buildings, buildBuilding({ id: 'annex', lat, lon })] });

  await expectNewVersion();
});
