import { describe, expect, test, vi } from 'vitest';
import { createTestStorage, DISK_FULL_MESSAGE, type TestStorage } from '../../../../test/support/test-storage';
import { createCacheDatabase } from './cache-database';

const ENTRY = { value: { tempC: 4 }, fetchedAtMs: 1000 };
const NEW_ENTRY = { value: { tempC: 9 }, fetchedAtMs: 2000 };

async function openFilledCache() {
  const storage = createTestStorage();
  const onReset = vi.fn();
  const cache = createCacheDatabase(storage.databaseFiles, onReset);
  await cache.writeEntry('weather', ENTRY);
  return { storage, cache, onReset };
}

/** Runs `sql` on cache.db while the app is closed, then opens the cache as a launch does. */
async function reopenAfterStatement(storage: TestStorage, sql: string) {
  const database = await storage.databaseFiles.openDatabase('cache.db');
  await database.executeBatch([{ sql }]);
  return createCacheDatabase(storage.databaseFiles, () => undefined);
}

/** Fails every statement as SQLite does on a damaged page, until the file is deleted. */
function damageOpenFile(storage: TestStorage): void {
  const damagedBytes = storage.files.get('cache.db');
  storage.onStatement = () => {
    if (storage.files.get('cache.db') === damagedBytes) throw new Error('database disk image is malformed');
  };
}

describe('damage in the middle of a run', () => {
  test('makes a read find nothing', async () => {
    const { storage, cache } = await openFilledCache();
    damageOpenFile(storage);

    expect(await cache.readEntry('weather')).toBeNull();
  });

  test('sends a write to a new file', async () => {
    const { storage, cache } = await openFilledCache();
    damageOpenFile(storage);

    await cache.writeEntry('weather', NEW_ENTRY);

    expect(await cache.readEntry('weather')).toEqual(NEW_ENTRY);
  });

  test('resets the cache once for concurrent operations', async () => {
    const { storage, cache, onReset } = await openFilledCache();
    damageOpenFile(storage);

    await Promise.all([cache.readEntry('weather'), cache.readValues('content/'), cache.writeEntry('feed', ENTRY)]);

    expect(onReset).toHaveBeenCalledOnce();
  });
});

test('a row with invalid JSON empties the cache', async () => {
  const { storage } = await openFilledCache();

  const cache = await reopenAfterStatement(storage, `UPDATE cache SET json = '{"tempC":'`);

  expect(await cache.readEntry('weather')).toBeNull();
});

test('a full disk is not taken for damage', async () => {
  const { storage, cache } = await openFilledCache();
  storage.fillDisk();

  await expect(cache.writeEntry('weather', NEW_ENTRY)).rejects.toThrow(DISK_FULL_MESSAGE);

  expect(await cache.readEntry('weather')).toEqual(ENTRY);
});

describe('the format version', () => {
  test('keeps the entries when it is current', async () => {
    const { storage } = await openFilledCache();

    const cache = createCacheDatabase(storage.databaseFiles, () => undefined);

    expect(await cache.readEntry('weather')).toEqual(ENTRY);
  });

  test.each([0, 99])('discards the entries when it is %d', async (version) => {
    const { storage } = await openFilledCache();

    const cache = await reopenAfterStatement(storage, `PRAGMA user_version = ${version}`);

    expect(await cache.readEntry('weather')).toBeNull();
  });

  test('is current again after an outdated file is rebuilt', async () => {
    const { storage } = await openFilledCache();
    const rebuiltCache = await reopenAfterStatement(storage, 'PRAGMA user_version = 0');
    await rebuiltCache.writeEntry('weather', NEW_ENTRY);

    const cache = createCacheDatabase(storage.databaseFiles, () => undefined);

    expect(await cache.readEntry('weather')).toEqual(NEW_ENTRY);
  });
});
