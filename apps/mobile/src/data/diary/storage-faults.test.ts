import { describe, expect, test } from 'vitest';
import { buildContent } from '../../../../../test/builders/content';
import { buildBackup, buildEntry, buildGoal } from '../../../../../test/builders/diary';
import { createTestDiary } from '../../../../../test/support/test-diary';
import { failAtStatement, recordStatements } from '../../../../../test/support/statement-faults';
import { createTestStorage } from '../../../../../test/support/test-storage';
import { createCacheDatabase } from '../../database/cache-database';
import { createUserDatabase, type UserDatabase } from '../../database/user-database';
import { importContent } from '../content/content-repository';
import { deleteDiaryData, mergeBackup, readBackup, readDiaryData } from './backup-repository';
import { deleteEntries, insertEntries, updateEntry } from './entry-repository';
import { writeGoal } from './goal-repository';

const OLD_DATA = { entries: [buildEntry({ id: 'old-1' }), buildEntry({ id: 'old-2' })], goals: [buildGoal()] };
const NEW_ENTRIES = [buildEntry({ id: 'new-1' }), buildEntry({ id: 'new-2' })];
const EDITED_ENTRY = buildEntry({ id: 'old-1', servings: 3, updatedAtMs: Date.parse('2027-01-01') });
const NEW_GOAL = buildGoal({ startDate: '2026-12-02' });
const BACKUP = buildBackup({
  entries: [...NEW_ENTRIES, EDITED_ENTRY],
  goals: [NEW_GOAL],
  favorites: [{ kind: 'item', targetId: 'wrap' }],
  dietFilter: { requiredDietTags: ['vegan'], excludedAllergens: ['peanuts'] },
});

const WRITES: Record<string, (database: UserDatabase) => Promise<unknown>> = {
  'copying a meal': (database) => insertEntries(database, NEW_ENTRIES),
  'editing an entry': (database) => updateEntry(database, EDITED_ENTRY),
  'deleting entries': (database) => deleteEntries(database, OLD_DATA.entries),
  'saving a goal': (database) => writeGoal(database, NEW_GOAL),
  'deleting all data': deleteDiaryData,
  'a restore': (database) => mergeBackup(database, BACKUP),
};

describe.each(Object.entries(WRITES))('%s', (_name, write) => {
  async function countStatements(): Promise<number> {
    const storage = createTestStorage();
    const database = await createTestDiary(OLD_DATA, storage);
    const statements = recordStatements(storage);
    await write(database);
    return statements.length;
  }

  test('leaves the old state after a failure at any statement', async () => {
    expect.hasAssertions();
    const statementCount = await countStatements();
    for (let index = 0; index < statementCount; index++) {
      const storage = createTestStorage();
      const database = await createTestDiary(OLD_DATA, storage);
      failAtStatement(storage, index);

      await expect(write(database)).rejects.toThrow();

      expect(await readBackup(database)).toEqual(buildBackup(OLD_DATA));
    }
  });
});

test('a diary write during a failing content refresh survives', async () => {
  const storage = createTestStorage();
  const database = await createTestDiary(OLD_DATA, storage);
  const cache = createCacheDatabase(storage.databaseFiles, () => undefined);
  await importContent(cache, buildContent(), 0);
  let diaryWrite: Promise<void> | undefined;
  storage.onStatement = (_statement, fileName) => {
    if (fileName !== 'cache.db') return;
    if (diaryWrite) throw new Error('disk I/O error');
    diaryWrite = insertEntries(database, NEW_ENTRIES);
  };

  await expect(importContent(cache, buildContent(), 1)).rejects.toThrow('disk I/O error');
  await diaryWrite;

  const { entries } = await readDiaryData(createUserDatabase(storage.databaseFiles));
  expect(entries).toEqual([...OLD_DATA.entries, ...NEW_ENTRIES]);
});
