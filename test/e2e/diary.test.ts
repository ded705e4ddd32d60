import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { restoreBackupText, swipeRowLeft } from '../browser/diary-actions';
import { setUpBrowserPhone } from './set-up-browser-phone';

const openPhone = setUpBrowserPhone();

const DINNER_TIME = '2026-12-02T18:30';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await findButton(page, name).first().click();
}

/** Returns the accessible names of the open day's entries, once there are `expectedCount`. */
async function readEntryLabels(page: Page, expectedCount: number): Promise<(string | null)[]> {
  const rows = findButton(page, /, [\d.]+ servings?, [\d,]+ kcal$/);
  await expect.poll(() => rows.count(), { timeout: 15_000 }).toBe(expectedCount);
  return Promise.all((await rows.all()).map((row) => row.getAttribute('aria-label')));
}

async function downloadText(page: Page, buttonName: RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}

test('a meal logged from the Dining list survives a swipe with undo and a reload', async () => {
  const { page, backend } = await openPhone({ time: DINNER_TIME });
  await page.goto('/');
  await pressButtons(page, /, Open/, /, \d+ kcal/);
  const name = await page.getByRole('heading').first().textContent();
  await pressButtons(page, 'More servings', /^Add to diary/, 'Back', /^My diary/);
  const labels = await readEntryLabels(page, 1);

  await swipeRowLeft(page, findButton(page, /1\.5 servings/));
  await page.getByText('Nothing logged today').waitFor();
  await pressButtons(page, 'Undo');
  await readEntryLabels(page, 1);
  await page.reload();

  expect(await readEntryLabels(page, 1)).toEqual(labels);
  expect(labels[0]).toContain(`${name}, ${backend.content.halls[0]?.name}, 1.5 servings`);
});

test('a student filters a menu, logs and copies a meal, reads trends, exports, deletes all and restores', async () => {
  const { page } = await openPhone({ time: DINNER_TIME });
  await page.goto('/');
  await pressButtons(page, /, Open/, 'Diet and allergens');
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await pressButtons(page, 'Done');
  for (const index of [0, 1, 2]) await findButton(page, /^Log /).nth(index).click();
  await pressButtons(page, 'Back', /^My diary/);
  const dinnerLabels = await readEntryLabels(page, 3);

  await page.getByRole('radio', { name: /^Thursday/ }).click();
  await pressButtons(page, 'Add to dinner', 'Copy a meal', /^Dinner, Today/);
  expect(await readEntryLabels(page, 3)).toEqual(dinnerLabels);

  await pressButtons(page, 'Trends');
  await page.getByRole('img', { name: /1 day of 7 logged/ }).waitFor();

  await pressButtons(page, 'Back', 'Settings');
  const csvText = await downloadText(page, /^Export as CSV/);
  expect(csvText.match(/^2026-12-0[23],Dinner,/gm)).toHaveLength(6);

  const backupText = await downloadText(page, /^Back up diary/);
  await pressButtons(page, 'Delete all diary data', 'Back');
  await page.getByText('Nothing logged on this day').waitFor();

  await pressButtons(page, 'Settings');
  await restoreBackupText(page, backupText);
  await page.getByText('Restored 6 entries').waitFor();
  await pressButtons(page, 'Back');
  expect(await readEntryLabels(page, 3)).toEqual(dinnerLabels);
});
