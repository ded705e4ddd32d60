import { addDays } from '@campus-helper/core/time/iso-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildBackup, buildEntry, buildGoal } from '../../../../../test/builders/diary';
import { createTestDiary } from '../../../../../test/support/test-diary';
import { writeSettings } from '../settings/settings-repository';
import { formatBackup, parseBackup } from './backup-file';
import { deleteDiaryData, mergeBackup, readBackup, readDiaryData } from './backup-repository';
import type { DiaryEntry } from './entry';
import { MEALS } from './meals';

const anyDate = fc.nat(3).map((dayCount) => addDays('2026-12-30', dayCount));
const anyText = fc.string({ unit: 'grapheme', minLength: 1 });
const anyAmount = fc.option(fc.double({ min: 0, max: 1e5, noNaN: true }));
const anyTimeMs = fc.oneof(
  fc.constant(0),
  fc.nat(2 ** 31 - 1).map((seconds) => seconds * 1000),
);
const anyEntry = fc.record<DiaryEntry>(
  {
    id: anyText,
    date: anyDate,
    meal: fc.constantFrom(...MEALS),
    servings: fc.integer({ min: 1, max: 20 }).map((halves) => halves / 2),
    itemId: fc.option(anyText),
    copiedItemId: fc.option(anyText),
    name: anyText,
    hallName: fc.option(anyText),
    servingText: fc.option(anyText),
    calories: anyAmount,
    fatG: anyAmount,
    satFatG: anyAmount,
    carbsG: anyAmount,
    sugarG: anyAmount,
    proteinG: anyAmount,
    sodiumMg: anyAmount,
    createdAtMs: anyTimeMs,
    updatedAtMs: anyTimeMs,
  },
  { noNullPrototype: true },
);

test('a backup restores every entry unchanged and in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(anyEntry, { selector: (entry) => entry.id }), async (entries) => {
      const originalData = await readBackup(await createTestDiary({ entries, goals: [buildGoal()] }));
      const backup = parseBackup(formatBackup(originalData));
      const newDiary = await createTestDiary();

      if (backup.kind === 'valid') await mergeBackup(newDiary, backup.data);

      expect(await readBackup(newDiary)).toEqual(originalData);
      expect(originalData.entries).toEqual(expect.arrayContaining(entries));
    }),
  );
});

test('a restore keeps an entry that the backup lacks', async () => {
  const diary = await createTestDiary({ entries: [buildEntry({ id: 'on-phone' })] });

  await mergeBackup(diary, buildBackup({ entries: [buildEntry({ id: 'in-backup' })] }));

  expect((await readDiaryData(diary)).entries.map((entry) => entry.id)).toEqual(['on-phone', 'in-backup']);
});

test.each([
  { backupUpdatedAtMs: 1, expectedName: 'On phone' },
  { backupUpdatedAtMs: 2, expectedName: 'On phone' },
  { backupUpdatedAtMs: 3, expectedName: 'In backup' },
])(
  'of two copies of an entry, a restore keeps the one edited last: %j',
  async ({ backupUpdatedAtMs, expectedName }) => {
    const diary = await createTestDiary({ entries: [buildEntry({ name: 'On phone', updatedAtMs: 2 })] });

    await mergeBackup(
      diary,
      buildBackup({ entries: [buildEntry({ name: 'In backup', updatedAtMs: backupUpdatedAtMs })] }),
    );

    expect((await readDiaryData(diary)).entries).toMatchObject([{ name: expectedName }]);
  },
);

test('a restore keeps the stored goal of a date', async () => {
  const diary = await createTestDiary({ goals: [buildGoal({ calories: 1800 })] });

  await mergeBackup(diary, buildBackup({ goals: [buildGoal({ calories: 2600 })] }));

  expect((await readDiaryData(diary)).goals).toMatchObject([{ calories: 1800 }]);
});

const FULL_BACKUP = buildBackup({
  entries: [buildEntry()],
  goals: [buildGoal()],
  favorites: [
    { kind: 'item', targetId: 'wrap' },
    { kind: 'hall', targetId: 'commons' },
  ],
  dietFilter: { requiredDietTags: ['vegan'], excludedAllergens: ['peanuts'] },
});

test('a restore on a new phone brings back the favorites and the filters', async () => {
  const diary = await createTestDiary();

  await mergeBackup(diary, FULL_BACKUP);

  expect(await readBackup(diary)).toEqual(FULL_BACKUP);
});

test('a restore keeps an allergen that only the phone excludes', async () => {
  const diary = await createTestDiary();
  await writeSettings(diary, { excludedAllergens: ['milk'] });

  await mergeBackup(diary, FULL_BACKUP);

  expect((await readBackup(diary)).dietFilter.excludedAllergens).toEqual(['milk', 'peanuts']);
});

test('a repeated restore adds nothing', async () => {
  const diary = await createTestDiary();
  await mergeBackup(diary, FULL_BACKUP);

  expect(await mergeBackup(diary, FULL_BACKUP)).toEqual(buildBackup());
});

test('deleting the diary removes its entries and goals', async () => {
  const diary = await createTestDiary({ entries: [buildEntry()], goals: [buildGoal()] });

  await deleteDiaryData(diary);

  expect(await readDiaryData(diary)).toEqual({ entries: [], goals: [] });
});
