import type { Database } from '../adapters/database';

/** Entry `n` upgrades user.db from version `n` to `n + 1`. Never change an entry that has been released. */
export const USER_DATABASE_MIGRATIONS: string[][] = [
  [
    'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
    'CREATE TABLE favorites (kind TEXT NOT NULL, target_id TEXT NOT NULL, PRIMARY KEY (kind, target_id)) STRICT',
    `CREATE TABLE diary_entries (
      id TEXT PRIMARY KEY, date TEXT NOT NULL, meal TEXT NOT NULL, servings REAL NOT NULL,
      item_id TEXT, copied_item_id TEXT, name TEXT NOT NULL, hall_name TEXT, serving_text TEXT,
      calories REAL, fat_g REAL, sat_fat_g REAL, carbs_g REAL, sugar_g REAL, protein_g REAL, sodium_mg REAL,
      created_at_ms INTEGER NOT NULL, updated_at_ms INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX diary_entries_by_date ON diary_entries (date, created_at_ms)',
    `CREATE TABLE goals (
      start_date TEXT PRIMARY KEY, calories INTEGER NOT NULL, protein_g INTEGER, carbs_g INTEGER, fat_g INTEGER
    ) STRICT`,
  ],
];

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}

export async function readSchemaVersion(database: Database): Promise<number> {
  const rows = await database.queryRows({ sql: 'PRAGMA user_version' });
  return Number(rows[0]?.[0]);
}

/** Applies the pending migrations, each in one transaction with its version number. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(`user_version is ${storedVersion}; this app supports up to ${migrations.length}`);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.executeBatch([...statements, `PRAGMA user_version = ${index + 1}`].map((sql) => ({ sql })));
  }
}
