import type { Database, DatabaseFiles, SqlStatement } from '../adapters/database';
import { cachePromise } from './cache-promise';
import { readSchemaVersion } from './migrations';
import { getStorageFailure } from './storage-failure';

/** Raise this when the shape of any cached value changes; the cache is then emptied and downloaded again. */
const CACHE_FORMAT_VERSION = 2;

const HAS_KEY_PREFIX = 'substr(key, 1, length(?1)) = ?1';

export interface CacheEntry<Value> {
  value: Value;
  fetchedAtMs: number;
}

/** Values are validated before they are written, so a read trusts the `Value` that the caller names. */
export interface CacheDatabase {
  readEntry: <Value>(key: string) => Promise<CacheEntry<Value> | null>;
  readValues: <Value>(keyPrefix: string) => Promise<Value[]>;
  writeEntry: (key: string, entry: CacheEntry<unknown>) => Promise<void>;
  /** Replaces all entries whose key starts with `keyPrefix`, in one transaction. */
  replaceEntries: (keyPrefix: string, valuesByKey: Map<string, unknown>, fetchedAtMs: number) => Promise<void>;
}

function buildUpsert(key: string, { value, fetchedAtMs }: CacheEntry<unknown>): SqlStatement {
  return { sql: 'REPLACE INTO cache VALUES (?, ?, ?)', params: [key, JSON.stringify(value), fetchedAtMs] };
}

function createConnection(databaseFiles: DatabaseFiles) {
  const openDatabase = cachePromise(() => databaseFiles.openDatabase('cache.db'));
  const getDatabase = cachePromise(async () => {
    const database = await openDatabase();
    if ((await readSchemaVersion(database)) !== CACHE_FORMAT_VERSION) {
      await database.executeBatch([
        { sql: 'DROP TABLE IF EXISTS cache' },
        { sql: 'CREATE TABLE cache (key TEXT PRIMARY KEY, json TEXT NOT NULL, fetchedAt REAL NOT NULL) STRICT' },
        { sql: `PRAGMA user_version = ${CACHE_FORMAT_VERSION}` },
      ]);
    }
    return database;
  });
  return { openDatabase, getDatabase };
}

/** Opens cache.db on first use. A damaged file is replaced by an empty one, and `onReset` is then called. */
export function createCacheDatabase(databaseFiles: DatabaseFiles, onReset: () => void): CacheDatabase {
  let connection = Promise.resolve(createConnection(databaseFiles));

  async function runOperation<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    const usedConnection = connection;
    const { openDatabase, getDatabase } = await usedConnection;
    try {
      return await operation(await getDatabase());
    } catch (error) {
      // When concurrent operations meet the same damage, only the first replaces the file.
      if (connection === usedConnection) {
        if (!(error instanceof SyntaxError) && getStorageFailure(error) !== 'damaged') throw error;
        connection = openDatabase().then(async (database) => {
          await database.deleteFile();
          return createConnection(databaseFiles);
        });
        onReset();
      }
      return operation(await (await connection).getDatabase());
    }
  }

  return {
    readEntry: <Value>(key: string) =>
      runOperation(async (database) => {
        const [row] = await database.queryRows({
          sql: 'SELECT json, fetchedAt FROM cache WHERE key = ?',
          params: [key],
        });
        return row ? { value: JSON.parse(String(row[0])) as Value, fetchedAtMs: Number(row[1]) } : null;
      }),
    readValues: <Value>(keyPrefix: string) =>
      runOperation(async (database) => {
        const sql = `SELECT json FROM cache WHERE ${HAS_KEY_PREFIX} ORDER BY rowid`;
        const rows = await database.queryRows({ sql, params: [keyPrefix] });
        return rows.map(([json]) => JSON.parse(String(json)) as Value);
      }),
    writeEntry: (key, entry) => runOperation((database) => database.executeBatch([buildUpsert(key, entry)])),
    replaceEntries: (keyPrefix, valuesByKey, fetchedAtMs) =>
      runOperation((database) =>
        database.executeBatch([
          { sql: `DELETE FROM cache WHERE ${HAS_KEY_PREFIX}`, params: [keyPrefix] },
          ...Array.from(valuesByKey, ([key, value]) => buildUpsert(key, { value, fetchedAtMs })),
        ]),
      ),
  };
}
