import { addDays } from '@campus-helper/core/time/iso-date';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildEntry, buildGoal } from '../../../../../test/builders/diary';
import { createTestDiary } from '../../../../../test/support/test-diary';
import { formatBackup, parseBackup } from './backup-file';
import { deleteDiaryData, mergeDiaryData, readDiaryData } from './backup-repository';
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
      const originalData = await readDiaryData(await createTestDiary({ entries, goals: [buildGoal()] }));
      const backup = parseBackup(formatBackup(originalData));
      const newDiary = await createTestDiary();

      if (backup.kind === 'valid') await mergeDiaryData(newDiary, backup.data);

      expect(await readDiaryData(newDiary)).toEqual(originalData);
      expect(originalData.entries).toEqual(expect.arrayContaining(entries));
    }),
  );
});

test('a restore keeps an entry that the backup lacks', async () => {
  const diary = await createTestDiary({ entries: [buildEntry({ id: 'on-phone' })] });

  await mergeDiaryData(diary, { entries: [buildEntry({ id: 'in-backup' })], goals: [] });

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

    await mergeDiaryData(diary, {
      entries: [buildEntry({ name: 'In backup', updatedAtMs: backupUpdatedAtMs })],
      goals: [],
    });

    expect((await readDiaryData(diary)).entries).toMatchObject([{ name: expectedName }]);
  },
);

test('a restore keeps the stored goal of a date', async () => {
  const diary = await createTestDiary({ goals: [buildGoal({ calories: 1800 })] });

  await mergeDiaryData(diary, { entries: [], goals: [buildGoal({ calories: 2600 })] });

  expect((await readDiaryData(diary)).goals).toMatchObject([{ calories: 1800 }]);
});

test('a repeated restore writes nothing', async () => {
  const backup = { entries: [buildEntry()], goals: [buildGoal()] };
  const diary = await createTestDiary();
  await mergeDiaryData(diary, backup);

  expect(await mergeDiaryData(diary, backup)).toEqual({ entries: [], goals: [] });
});

test('deleting the diary removes its entries and goals', async () => {
  const diary = await createTestDiary({ entries: [buildEntry()], goals: [buildGoal()] });

  await deleteDiaryData(diary);

  expect(await readDiaryData(diary)).toEqual({ entries: [], goals: [] });
});
