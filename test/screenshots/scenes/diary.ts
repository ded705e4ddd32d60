import type { Content } from '@campus-helper/core/content/schema';
import type { Page } from 'playwright-core';
import { formatBackup } from '../../../apps/mobile/src/data/diary/backup-file';
import type { DiaryEntry } from '../../../apps/mobile/src/data/diary/entry';
import type { DatedGoal } from '../../../apps/mobile/src/data/diary/goal-repository';
import { swipeRowLeft, restoreBackupText } from '../../browser/diary-actions';
import { buildBackup, buildDiaryHistory, buildEntry, buildGoal } from '../../builders/diary';
import type { Scene } from '../scene';

const MACRONUTRIENT_GOAL = buildGoal({ calories: 2100, proteinG: 110, carbsG: 250, fatG: 70 });

const LONG_CUSTOM_ENTRY = buildEntry({
  id: 'long-custom',
  name: 'Grandma’s slow-cooked sweet potato and black bean enchiladas',
  itemId: null,
  hallName: null,
  meal: 'breakfast',
  calories: 1480,
  fatG: null,
  createdAtMs: 0,
});

/** 80 days of 40 usual foods, with some days skipped and today's dinner still to come. */
function buildEntries({ menuItems, halls }: Content): DiaryEntry[] {
  const candidates = menuItems.filter(({ calories }) => calories != null && calories > 80 && calories < 450);
  const items = candidates.filter((_, index) => index % Math.ceil(candidates.length / 40) === 0);
  return buildDiaryHistory({ items, halls, endDate: '2026-12-02', dayCount: 80 })
    .filter(({ date }) => !/-(11|27)$/.test(date))
    .slice(0, -3);
}

async function openDiary(page: Page, path: string, entries: DiaryEntry[], goals: DatedGoal[] = []): Promise<void> {
  await page.goto('/settings');
  await restoreBackupText(page, formatBackup(buildBackup({ entries, goals })));
  await page.getByText(/^Restored/).waitFor();
  await page.goto(path);
}

/** A screen with a diary history behind it. */
function createScene(name: string, path: string, reachState: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    async open(page, content) {
      await openDiary(page, path, buildEntries(content));
      await reachState(page);
    },
  };
}

/** A screen as a new user sees it. */
function createEmptyScene(name: string, path: string, reachState: (page: Page) => Promise<unknown>): Scene {
  return { name, open: (page) => page.goto(path).then(async () => void (await reachState(page))) };
}

const waitForText = (text: string | RegExp) => (page: Page) => page.getByText(text).first().waitFor();
const getFirstRow = (page: Page) => page.getByRole('button', { name: /serving.*kcal$/ }).first();

export default [
  createScene('diary-day', '/diary', waitForText('Protein')),
  createScene('diary-day-past', '/diary?date=2026-11-18', waitForText('Protein')),
  createEmptyScene('diary-day-empty', '/diary', waitForText('Nothing logged today')),
  {
    name: 'diary-day-above-goal',
    async open(page, content) {
      await openDiary(page, '/diary', [...buildEntries(content), LONG_CUSTOM_ENTRY], [MACRONUTRIENT_GOAL]);
      await page
        .getByRole('button', { name: LONG_CUSTOM_ENTRY.name })
        .evaluate((row) => row.scrollIntoView({ block: 'nearest' }));
    },
  },
  createScene('diary-day-undo', '/diary', async (page) => {
    await swipeRowLeft(page, getFirstRow(page));
    await page.getByText(/^Deleted/).waitFor();
  }),
  {
    name: 'diary-day-damaged',
    async open(page) {
      await page.goto('/diary');
      await page.getByText('Nothing logged today').waitFor();
      await page.evaluate(`new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const store = target.result.transaction('keyval', 'readwrite').objectStore('keyval');
          store.put(new Uint8Array(4096).fill(7), 'user.db').onsuccess = () => resolve();
        };
      })`);
      await page.reload();
      await page.getByText('Your diary didn’t open').waitFor();
    },
  },
  createScene('diary-entry', '/diary', async (page) => {
    await getFirstRow(page).click();
    await page.getByText('Save changes').waitFor();
  }),
  {
    name: 'diary-entry-custom',
    async open(page) {
      await openDiary(page, '/entries/long-custom', [LONG_CUSTOM_ENTRY]);
      await page.getByText('Save changes').waitFor();
    },
  },
  createEmptyScene('diary-entry-errors', '/custom-food', async (page) => {
    await page.getByLabel('Fat', { exact: true }).fill('12abc');
    await page.getByRole('button', { name: 'Add to diary' }).click();
    await page.getByText('Name required').waitFor();
  }),
  createScene('diary-picker', '/add-food?meal=dinner', async (page) => {
    await page.getByRole('button', { name: /^Log / }).first().click();
    await page.getByText(/^Added/).waitFor();
  }),
  createScene('diary-picker-search', '/add-food?meal=dinner', async (page) => {
    await page.getByRole('searchbox').fill('chicken');
    await page.getByText(/^Campus dining/).waitFor();
  }),
  createEmptyScene('diary-picker-empty', '/add-food', waitForText('No recent foods yet')),
  {
    ...createEmptyScene('diary-picker-offline', '/add-food', async (page) => {
      await page.getByRole('searchbox').fill('chicken');
      await page.getByText('Custom foods work without a connection.').waitFor();
    }),
    settings: { isOffline: true },
  },
  createScene('diary-picker-copy-meal', '/copy-meal?meal=dinner', waitForText(/^Yesterday/)),
  {
    name: 'diary-trends',
    async open(page, content) {
      await openDiary(page, '/trends', buildEntries(content), [MACRONUTRIENT_GOAL]);
      await page.getByText('Daily average').waitFor();
    },
  },
  {
    name: 'diary-trends-90-days',
    async open(page, content) {
      await openDiary(page, '/trends', buildEntries(content), [buildGoal({ startDate: '2026-10-20', calories: 2400 })]);
      await page.getByRole('radio', { name: '90 days' }).click();
    },
  },
  createEmptyScene('diary-trends-empty', '/trends', waitForText('No days to show yet')),
  createEmptyScene('settings', '/settings', waitForText('Calorie goal')),
  createEmptyScene('settings-errors', '/settings', async (page) => {
    await page.getByLabel('Calorie goal').fill('500');
    await restoreBackupText(page, 'Date,Meal,Food');
    await page.getByRole('button', { name: 'Save goals' }).click();
    await page.getByText('Enter 800 to 6,000').waitFor();
  }),
] satisfies Scene[];
