import { getTableColumns, getTableName } from 'drizzle-orm';
import type { UserDatabase } from '../../database/user-database';
import { diaryEntries, goals } from '../../database/user-schema';
import type { DiaryData } from './diary-data';
import type { DiaryEntry } from './entry';
import { readEntries } from './entry-repository';
import { readGoals } from './goal-repository';

const ENTRY_COLUMNS = getTableColumns(diaryEntries);
const ENTRY_KEYS = Object.keys(ENTRY_COLUMNS) as (keyof DiaryEntry)[];
const REPLACE_ENTRY_SQL = `INSERT OR REPLACE INTO ${getTableName(diaryEntries)}
  (${ENTRY_KEYS.map((key) => ENTRY_COLUMNS[key].name).join()}) VALUES (${ENTRY_KEYS.map(() => '?').join()})`;

/** Drizzle's query builder would take seconds for the thousands of entries in a backup. */
function buildReplaceQuery(entry: DiaryEntry) {
  return { toSQL: () => ({ sql: REPLACE_ENTRY_SQL, params: ENTRY_KEYS.map((key) => entry[key]) }) };
}

export async function readDiaryData(database: UserDatabase): Promise<DiaryData> {
  return { entries: await readEntries(database, '0000-01-01', '9999-12-31'), goals: await readGoals(database) };
}

/**
 * Adds the entries and goals that the diary lacks, and replaces an entry whose copy in `backup` was edited later.
 * Runs as one transaction, and returns what it wrote.
 */
export async function mergeDiaryData(database: UserDatabase, backup: DiaryData): Promise<DiaryData> {
  const { orm, write } = database;
  const storedEntries = await orm
    .select({ id: diaryEntries.id, updatedAtMs: diaryEntries.updatedAtMs })
    .from(diaryEntries);
  const updateTimesById = new Map(storedEntries.map(({ id, updatedAtMs }) => [id, updatedAtMs]));
  const storedStartDates = new Set((await readGoals(database)).map((goal) => goal.startDate));

  const newEntries = backup.entries.filter((entry) => entry.updatedAtMs > (updateTimesById.get(entry.id) ?? -Infinity));
  const newGoals = backup.goals.filter((goal) => !storedStartDates.has(goal.startDate));
  await write([...newEntries.map(buildReplaceQuery), ...newGoals.map((goal) => orm.insert(goals).values(goal))]);
  return { entries: newEntries, goals: newGoals };
}

export async function deleteDiaryData({ orm, write }: UserDatabase): Promise<void> {
  await write([orm.delete(diaryEntries), orm.delete(goals)]);
}
