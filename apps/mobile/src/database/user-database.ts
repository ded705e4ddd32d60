import type { Query } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { DatabaseFiles, SqlValue } from '../adapters/database';
import { cachePromise } from './cache-promise';
import { migrateDatabase, USER_DATABASE_MIGRATIONS } from './migrations';

export interface UserDatabase {
  /** Await a select to run it. Pass an insert, update or delete to `write` without awaiting it. */
  orm: Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'insert' | 'update' | 'delete'>;
  /** Runs the queries in one transaction. */
  write: (queries: { toSQL: () => Query }[]) => Promise<void>;
}

/** Opens and migrates user.db on first use. A damaged or newer file rejects every call and is left as it is. */
export function createUserDatabase(databaseFiles: DatabaseFiles): UserDatabase {
  const openDatabase = cachePromise(() => databaseFiles.openDatabase('user.db'));
  const getDatabase = cachePromise(async () => {
    const database = await openDatabase();
    await migrateDatabase(database, USER_DATABASE_MIGRATIONS);
    return database;
  });

  const orm = drizzle(async (sql, params: SqlValue[], method) => {
    // queryRows bypasses the write queue, and the proxy driver's transactions take no lock.
    if (method !== 'all') throw new Error(`method must be "all"; received "${method}". Pass changes to write().`);
    const database = await getDatabase();
    return { rows: await database.queryRows({ sql, params }) };
  });

  return {
    orm,
    async write(queries) {
      if (queries.length === 0) return;
      const statements = queries.map((query) => {
        const { sql, params } = query.toSQL();
        return { sql, params: params as SqlValue[] };
      });
      const database = await getDatabase();
      await database.executeBatch(statements);
    },
  };
}
