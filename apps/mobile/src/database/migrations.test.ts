import { expect, test } from 'vitest';
import { failAtStatement, recordStatements } from '../../../../test/support/statement-faults';
import { createTestStorage } from '../../../../test/support/test-storage';
import type { Database } from '../adapters/database';
import { migrateDatabase, readSchemaVersion, USER_DATABASE_MIGRATIONS } from './migrations';

const NEXT_MIGRATION = ['ALTER TABLE diary_entries ADD COLUMN note TEXT', 'CREATE TABLE notes (text TEXT) STRICT'];
const MIGRATIONS = [...USER_DATABASE_MIGRATIONS, NEXT_MIGRATION];

async function openEmptyDatabase() {
  const storage = createTestStorage();
  return { storage, database: await storage.databaseFiles.openDatabase('user.db') };
}

function readSchema(database: Database) {
  return database.queryRows({ sql: 'SELECT sql FROM sqlite_schema' });
}

async function readSchemaOfVersion(version: number) {
  const { database } = await openEmptyDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, version));
  return readSchema(database);
}

/** Returns one database for each statement of the migrations, after a run that failed at that statement. */
async function createInterruptedDatabases(): Promise<Database[]> {
  const reference = await openEmptyDatabase();
  const statements = recordStatements(reference.storage);
  await migrateDatabase(reference.database, MIGRATIONS);

  return Promise.all(
    statements.map(async (_statement, index) => {
      const { storage, database } = await openEmptyDatabase();
      failAtStatement(storage, index);
      await expect(migrateDatabase(database, MIGRATIONS)).rejects.toThrow('disk I/O error');
      return database;
    }),
  );
}

test('a failure at any statement leaves exactly the schema of the stored version', async () => {
  for (const database of await createInterruptedDatabases()) {
    expect(await readSchema(database)).toEqual(await readSchemaOfVersion(await readSchemaVersion(database)));
  }
});

test('the next run completes an interrupted migration', async () => {
  const expectedSchema = await readSchemaOfVersion(MIGRATIONS.length);

  for (const database of await createInterruptedDatabases()) {
    await migrateDatabase(database, MIGRATIONS);

    expect(await readSchema(database)).toEqual(expectedSchema);
  }
});
