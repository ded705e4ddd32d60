import type { Content } from '@campus-helper/core/content/schema';
import { expect, test } from 'vitest';
import { buildContent, buildHall, buildMenuItem } from '../../../../../test/builders/content';
import { failAtStatement, recordStatements } from '../../../../../test/support/statement-faults';
import { createTestStorage, type TestStorage } from '../../../../../test/support/test-storage';
import { createCacheDatabase } from '../../database/cache-database';
import { importContent } from './content-repository';

const OLD_CONTENT = buildContent({ halls: [buildHall(), buildHall({ id: 'closed-cafe' })] });
const NEW_CONTENT = buildContent({
  halls: [buildHall(), buildHall({ id: 'new-cafe' })],
  menuItems: [buildMenuItem({ name: 'Turkey Wrap' })],
});

async function openCache(content: Content) {
  const storage = createTestStorage();
  const cache = createCacheDatabase(storage.databaseFiles, () => undefined);
  await importContent(cache, content, 0);
  return { storage, cache };
}

/** Reads every cached value as the next launch would. */
function readStoredValues(storage: TestStorage): Promise<unknown[]> {
  return createCacheDatabase(storage.databaseFiles, () => undefined).readValues('');
}

async function countImportStatements(): Promise<number> {
  const { storage, cache } = await openCache(OLD_CONTENT);
  const statements = recordStatements(storage);
  await importContent(cache, NEW_CONTENT, 1);
  return statements.length;
}

test('a failure at any statement of an import leaves the old content', async () => {
  expect.hasAssertions();
  const statementCount = await countImportStatements();
  for (let index = 0; index < statementCount; index++) {
    const { storage, cache } = await openCache(OLD_CONTENT);
    const oldValues = await readStoredValues(storage);
    failAtStatement(storage, index);

    await expect(importContent(cache, NEW_CONTENT, 1)).rejects.toThrow('disk I/O error');

    expect(await cache.readValues('')).toEqual(oldValues);
    expect(await readStoredValues(storage)).toEqual(oldValues);
  }
});

test('an import over old content gives the same cache as a first import', async () => {
  const firstImport = await openCache(NEW_CONTENT);
  const { storage, cache } = await openCache(OLD_CONTENT);

  await importContent(cache, NEW_CONTENT, 1);

  expect(await readStoredValues(storage)).toEqual(await readStoredValues(firstImport.storage));
});

test('an import keeps the entries that are not content', async () => {
  const { cache } = await openCache(OLD_CONTENT);
  await cache.writeEntry('weather', { value: 'cloudy', fetchedAtMs: 5 });

  await importContent(cache, NEW_CONTENT, 1);

  expect(await cache.readEntry('weather')).toEqual({ value: 'cloudy', fetchedAtMs: 5 });
});
