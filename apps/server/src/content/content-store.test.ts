import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Content } from '@campus-helper/core/content/schema';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildContent, buildMenuItem } from '../../../../test/builders/content';
import { openContentStore, type ContentStore } from './content-store';

const RELOAD_TIMEOUT = { timeout: 5000 };

function buildFile(version: number, overrides: Partial<Content> = {}): string {
  return JSON.stringify(buildContent({ meta: { ...buildContent().meta, version }, ...overrides }));
}

async function openStore(initialFile: string): Promise<{ store: ContentStore; path: string }> {
  const directory = await mkdtemp(join(tmpdir(), 'content-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'content.json');
  await writeFile(path, initialFile);
  const store = await openContentStore(directory, Fastify().log);
  onTestFinished(store.close);
  return { store, path };
}

function pollFirstError(store: ContentStore) {
  return expect.poll(() => store.getStatus().rejection?.errors[0], RELOAD_TIMEOUT);
}

test('refuses to open a file with errors, and names them', async () => {
  const file = buildFile(1, { menuItems: [buildMenuItem({ hallId: 'd3' })] });

  await expect(openStore(file)).rejects.toThrow('menuItems[0].hallId: no hall has id "d3"');
});

test('passes a newer version to its subscribers within 5 s', async () => {
  const { store, path } = await openStore(buildFile(1));
  const versions: number[] = [];
  store.subscribe((content) => versions.push(content.meta.version));

  await writeFile(path, buildFile(2));

  await expect.poll(() => versions, RELOAD_TIMEOUT).toEqual([2]);
});

test('keeps the last valid content while the file is half-written', async () => {
  const { store, path } = await openStore(buildFile(1));

  await writeFile(path, buildFile(2).slice(0, 500));

  await pollFirstError(store).toContain('content.json: the file is truncated or is not valid JSON');
  expect(store.getContent().meta.version).toBe(1);
});

test('accepts a file once its second half is written', async () => {
  const { store, path } = await openStore(buildFile(1));
  await writeFile(path, buildFile(2).slice(0, 500));
  await vi.waitUntil(() => store.getStatus().rejection, RELOAD_TIMEOUT);

  await writeFile(path, buildFile(2).slice(500), { flag: 'a' });

  await expect.poll(store.getStatus, RELOAD_TIMEOUT).toEqual({ version: 2, rejection: null });
});

test('keeps the last valid content when the file is removed', async () => {
  const { store, path } = await openStore(buildFile(1));

  await rm(path);

  await pollFirstError(store).toBe('content.json: the file does not exist');
  expect(store.getContent().meta.version).toBe(1);
});

test.each([5, 4])('rejects a change to version 5 that is numbered %i', async (version) => {
  const { store, path } = await openStore(buildFile(5));

  await writeFile(path, buildFile(version, { menuItems: [] }));

  await pollFirstError(store).toBe(`meta.version: must be above 5 after a change; received ${version}`);
  expect(store.getContent().menuItems).toHaveLength(1);
});

test('clears the rejection when the served content returns in another layout', async () => {
  const { store, path } = await openStore(buildFile(1));
  await writeFile(path, '{');
  await vi.waitUntil(() => store.getStatus().rejection, RELOAD_TIMEOUT);

  await writeFile(path, JSON.stringify(JSON.parse(buildFile(1)), null, 2));

  await expect.poll(store.getStatus, RELOAD_TIMEOUT).toEqual({ version: 1, rejection: null });
});
