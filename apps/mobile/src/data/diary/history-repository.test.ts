import { listDates } from '@campus-helper/core/time/iso-date';
import { expect, test } from 'vitest';
import { buildEntry } from '../../../../../test/builders/diary';
import { createTestDiary } from '../../../../../test/support/test-diary';
import type { DiaryEntry } from './entry';
import { readEarlierEntries, readFoodHistory } from './history-repository';

/** The entries are logged in the order given. */
function createDiary(...overrides: Partial<DiaryEntry>[]) {
  const entries = overrides.map((entry, index) => buildEntry({ id: `entry-${index}`, createdAtMs: index, ...entry }));
  return createTestDiary({ entries });
}

async function readHistory(...overrides: Partial<DiaryEntry>[]) {
  return readFoodHistory(await createDiary(...overrides), 'breakfast', '2026-12-02');
}

function listItemIds(entries: DiaryEntry[]): (string | null)[] {
  return entries.map((entry) => entry.itemId);
}

test('lists each recent food once, the last logged first', async () => {
  const { recent } = await readHistory({ itemId: 'soup' }, { itemId: 'wrap' }, { itemId: 'soup' });

  expect(listItemIds(recent)).toEqual(['soup', 'wrap']);
});

test('lists the recent foods of one meal', async () => {
  const { recentAtMeal } = await readHistory({ itemId: 'oats', meal: 'breakfast' }, { itemId: 'wrap', meal: 'lunch' });

  expect(listItemIds(recentAtMeal)).toEqual(['oats']);
});

test('lists the foods logged more than once, the most frequent first', async () => {
  const itemIds = ['soup', 'soup', 'soup', 'wrap', 'wrap', 'cake'];

  const { frequent } = await readHistory(...itemIds.map((itemId) => ({ itemId })));

  expect(listItemIds(frequent)).toEqual(['soup', 'wrap']);
});

test('does not count entries older than 90 days as frequent', async () => {
  const { frequent } = await readHistory({ date: '2026-08-01' }, { date: '2026-08-02' });

  expect(frequent).toEqual([]);
});

test('lists a custom food once, with its latest values', async () => {
  const { custom } = await readHistory(
    { itemId: null, name: 'latte', calories: 150 },
    { itemId: null, name: 'Latte', calories: 190 },
    { itemId: 'wrap' },
  );

  expect(custom).toMatchObject([{ name: 'Latte', calories: 190 }]);
});

test('reads the 30 logged days before a date, however long ago they are', async () => {
  const diary = await createDiary(...[...listDates('2026-01-01', 31), '2026-12-02'].map((date) => ({ date })));

  const entries = await readEarlierEntries(diary, '2026-12-02');

  expect(entries.map((entry) => entry.date)).toEqual(listDates('2026-01-02', 30).reverse());
});
