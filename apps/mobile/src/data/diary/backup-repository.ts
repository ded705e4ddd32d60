import { getTableColumns, getTableName } from 'drizzle-orm';
import type { UserDatabase } from '../../database/user-database';
import { diaryEntries, favorites, goals } from '../../database/user-schema';
import type { DietFilter } from '../diet/diet-filter';
import { getFavoriteKey, readFavorites, type Favorite } from '../favorites/favorites-repository';
import { buildSettingsQueries, readSettings } from '../settings/settings-repository';
import type { DiaryData } from './diary-data';
import type { DiaryEntry } from './entry';
import { readEntries } from './entry-repository';
import { readGoals } from './goal-repository';

/** What a student takes to another phone. */
export interface Backup extends DiaryData {
  favorites: Favorite[];
  dietFilter: DietFilter;
}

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

export async function readBackup(database: UserDatabase): Promise<Backup> {
  const { requiredDietTags, excludedAllergens } = await readSettings(database);
  return {
    ...(await readDiaryData(database)),
    favorites: await readFavorites(database),
    dietFilter: { requiredDietTags, excludedAllergens },
  };
}

/** Returns what the phone lacks of `backup`, including each entry whose copy in `backup` was edited later. */
async function findAdditions(database: UserDatabase, backup: Backup, storedFilter: DietFilter): Promise<Backup> {
  const storedEntries = await database.orm
    .select({ id: diaryEntries.id, updatedAtMs: diaryEntries.updatedAtMs })
    .from(diaryEntries);
  const updateTimesById = new Map(storedEntries.map(({ id, updatedAtMs }) => [id, updatedAtMs]));
  const storedStartDates = new Set((await readGoals(database)).map((goal) => goal.startDate));
  const storedFavoriteKeys = new Set((await readFavorites(database)).map(getFavoriteKey));
  const { requiredDietTags, excludedAllergens } = backup.dietFilter;
  return {
    entries: backup.entries.filter((entry) => entry.updatedAtMs > (updateTimesById.get(entry.id) ?? -Infinity)),
    goals: backup.goals.filter((goal) => !storedStartDates.has(goal.startDate)),
    favorites: backup.favorites.filter((favorite) => !storedFavoriteKeys.has(getFavoriteKey(favorite))),
    dietFilter: {
      requiredDietTags: requiredDietTags.filter((tag) => !storedFilter.requiredDietTags.includes(tag)),
      excludedAllergens: excludedAllergens.filter((allergen) => !storedFilter.excludedAllergens.includes(allergen)),
    },
  };
}

/** Adds `backup` to the phone's data in one transaction that removes nothing, and returns what it added. */
export async function mergeBackup(database: UserDatabase, backup: Backup): Promise<Backup> {
  const { orm, write } = database;
  const storedFilter = await readSettings(database);
  const additions = await findAdditions(database, backup, storedFilter);
  await write([
    ...additions.entries.map(buildReplaceQuery),
    ...additions.goals.map((goal) => orm.insert(goals).values(goal)),
    ...additions.favorites.map((favorite) => orm.insert(favorites).values(favorite)),
    ...buildSettingsQueries(database, {
      requiredDietTags: [...new Set([...storedFilter.requiredDietTags, ...additions.dietFilter.requiredDietTags])],
      excludedAllergens: [...new Set([...storedFilter.excludedAllergens, ...additions.dietFilter.excludedAllergens])],
    }),
  ]);
  return additions;
}

export async function deleteDiaryData({ orm, write }: UserDatabase): Promise<void> {
  await write([orm.delete(diaryEntries), orm.delete(goals)]);
}
