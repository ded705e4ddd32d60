import type { DiaryData } from '../../apps/mobile/src/data/diary/diary-data';
import { insertEntries } from '../../apps/mobile/src/data/diary/entry-repository';
import { writeGoal } from '../../apps/mobile/src/data/diary/goal-repository';
import { createUserDatabase, type UserDatabase } from '../../apps/mobile/src/database/user-database';
import { createTestStorage } from './test-storage';

/** Opens the user.db of `storage`, and writes the given entries and goals to it. */
export async function createTestDiary(
  { entries = [], goals = [] }: Partial<DiaryData> = {},
  storage = createTestStorage(),
): Promise<UserDatabase> {
  const database = createUserDatabase(storage.databaseFiles);
  await insertEntries(database, entries);
  for (const goal of goals) await writeGoal(database, goal);
  return database;
}
