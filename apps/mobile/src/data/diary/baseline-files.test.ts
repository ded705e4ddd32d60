import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createTestStorage } from '../../../../../test/support/test-storage';
import { createUserDatabase } from '../../database/user-database';
import { readFavoriteIds } from '../favorites/favorites-repository';
import { readSettings } from '../settings/settings-repository';
import { parseBackup } from './backup-file';
import { readDiaryData } from './backup-repository';

// Version 1 of the app wrote these files. Every later version must open them, so never regenerate them.
const FIXTURE_DIRECTORY = new URL('../../../../../test/fixtures/', import.meta.url);

const EXPECTED_DATA = {
  entries: [
    {
      id: 'V1StGXR8_Z5jdHi6B-myT',
      date: '2026-12-01',
      meal: 'lunch',
      servings: 1.5,
      itemId: 'wrap',
      name: 'Chicken Wrap',
      hallName: 'The Commons',
      servingText: '1 wrap',
      calories: 450,
      fatG: 18,
      satFatG: 5,
      carbsG: 42,
      sugarG: 4,
      proteinG: 30,
      sodiumMg: 900,
      createdAtMs: 1796144400000,
      updatedAtMs: 1796148000000,
    },
    { itemId: null, name: 'Jalapeño "poppers" 🌶', hallName: null, calories: 210.5, fatG: null, sugarG: 0 },
  ],
  goals: [{ startDate: '2026-09-01', calories: 2200, proteinG: 120, carbsG: null, fatG: null }],
};

async function openBaselineDatabase() {
  const storage = createTestStorage();
  storage.files.set('user.db', new Uint8Array(await readFile(new URL('user-v1.db', FIXTURE_DIRECTORY))));
  return createUserDatabase(storage.databaseFiles);
}

test('reads the diary of a version 1 user.db', async () => {
  expect(await readDiaryData(await openBaselineDatabase())).toMatchObject(EXPECTED_DATA);
});

test('reads the settings of a version 1 user.db', async () => {
  expect(await readSettings(await openBaselineDatabase())).toMatchObject({
    tempUnit: 'C',
    excludedAllergens: ['peanuts'],
  });
});

test('reads the favorites of a version 1 user.db', async () => {
  expect(await readFavoriteIds(await openBaselineDatabase(), 'item')).toEqual(['wrap']);
});

test('reads a version 1 backup', async () => {
  const text = await readFile(new URL('diary-backup-v1.json', FIXTURE_DIRECTORY), 'utf8');

  expect(parseBackup(text)).toMatchObject({
    kind: 'valid',
    data: {
      ...EXPECTED_DATA,
      favorites: [{ kind: 'item', targetId: 'wrap' }],
      dietFilter: { excludedAllergens: ['peanuts'] },
    },
  });
});
