import { describe, expect, test } from '@jest/globals';
import { screen, within } from 'expo-router/testing-library';
import { launchWithDiary, readStoredDiary } from '../../../../../test/app/diary-actions';
import { TestPhone } from '../../../../../test/app/test-phone';
import { enterText, pressButton, pressControl } from '../../../../../test/app/user-actions';
import { buildContent, buildMenuItem } from '../../../../../test/builders/content';
import { buildEntry } from '../../../../../test/builders/diary';
import { createTestDiary } from '../../../../../test/support/test-diary';
import { writeSettings } from '../../data/settings/settings-repository';

const WRAP = buildEntry({ date: '2026-12-01', servings: 1.5, createdAtMs: 1 });
const LATTE = buildEntry({
  id: 'latte',
  date: '2026-12-01',
  itemId: null,
  hallName: null,
  name: 'Latte',
  calories: 190,
});
const LOG_WRAP = 'Log Chicken Wrap from The Commons';

describe('the picker', () => {
  test('logs a usual food in two taps from the diary', async () => {
    const phone = await launchWithDiary({ entries: [WRAP] });

    await pressButton('Add to dinner');
    await pressButton(LOG_WRAP);

    expect((await readStoredDiary(phone)).entries[1]).toMatchObject({
      date: '2026-12-02',
      meal: 'dinner',
      servings: 1,
    });
  });

  test('takes a logged food back with Undo', async () => {
    const phone = await launchWithDiary({ entries: [WRAP], url: '/add-food' });
    await pressButton(LOG_WRAP);

    await pressButton('Undo');

    expect((await readStoredDiary(phone)).entries).toEqual([WRAP]);
  });

  test('keeps its rows in order while foods are logged', async () => {
    await launchWithDiary({ entries: [WRAP, LATTE], url: '/add-food' });

    await pressButton(LOG_WRAP);

    const labels = screen.getAllByRole('button', { name: /^Log / }).map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(['Log Latte', LOG_WRAP]);
  });

  test('logs the current values of a menu item, not those of its last entry', async () => {
    const phone = await launchWithDiary({ entries: [{ ...WRAP, calories: 300 }], url: '/add-food' });

    await pressButton(LOG_WRAP);

    expect((await readStoredDiary(phone)).entries.map((entry) => entry.calories)).toEqual([300, 450]);
  });

  test.each([
    ['chiken', 'Chicken Wrap'],
    ['latte', 'Latte'],
  ])('finds "%s"', async (query, expectedName) => {
    await launchWithDiary({ entries: [WRAP, LATTE], url: '/add-food' });

    await enterText('Search food', query);

    expect(screen.getByRole('button', { name: /^Log / })).toHaveAccessibleName(new RegExp(expectedName));
  });

  test('offers a search without a match as the name of a custom food', async () => {
    await launchWithDiary({ url: '/add-food' });
    await enterText('Search food', 'Pierogi');

    await pressButton('Add custom food');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pierogi');
  });

  test('lists a favorite food', async () => {
    const phone = await launchWithDiary({ url: '/items/wrap' });
    await pressButton('Add to favorites');
    await phone.launchApp('/add-food');

    await pressControl('radio', 'Favorites');

    expect(screen.getByRole('button', { name: LOG_WRAP })).toBeOnTheScreen();
  });

  test('opens an item without calories instead of logging it', async () => {
    const content = buildContent({ menuItems: [buildMenuItem({ calories: null })] });
    await launchWithDiary({ content, entries: [WRAP], url: '/add-food' });

    await pressButton(LOG_WRAP);

    expect(screen).toHavePathname('/items/wrap');
  });

  test.each([
    ['/add-food', [buildMenuItem({ allergens: ['peanuts'] })], 'Contains peanuts'],
    ['/add-food', [], 'Allergens not listed'],
    ['/copy-meal', [buildMenuItem({ allergens: ['peanuts'] })], 'Contains peanuts'],
  ])('flags an excluded or unknown allergen on %s (case %#)', async (url, menuItems, expectedFlag) => {
    const phone = new TestPhone({ content: buildContent({ menuItems }) });
    await writeSettings(await createTestDiary({ entries: [WRAP] }, phone.storage), { excludedAllergens: ['peanuts'] });

    await phone.launchApp(url);

    expect(screen.getByText(expectedFlag)).toBeOnTheScreen();
  });

  test('flags the allergen of the menu item that a custom food was copied from', async () => {
    const phone = new TestPhone({ content: buildContent({ menuItems: [buildMenuItem({ allergens: ['peanuts'] })] }) });
    await writeSettings(await createTestDiary({}, phone.storage), { excludedAllergens: ['peanuts'] });
    await phone.launchApp('/items/wrap');
    await pressButton('Copy as custom food');
    await pressButton('Add to diary');

    await phone.launchApp('/add-food');

    expect(screen.getByText('Contains peanuts')).toBeOnTheScreen();
  });
});

describe('copying a meal', () => {
  async function copyLunchToDinner(): Promise<TestPhone> {
    const phone = await launchWithDiary({ entries: [WRAP, LATTE] });
    await pressButton('Add to dinner');
    await pressButton('Copy a meal');
    await pressButton(/^Lunch, Yesterday/);
    return phone;
  }

  test('keeps the servings, and returns to the diary', async () => {
    await copyLunchToDinner();

    expect(within(screen.getByTestId('meal-dinner')).getByText('865 kcal')).toBeOnTheScreen();
  });

  test('keeps the order of the copies when one is deleted and restored', async () => {
    const phone = await copyLunchToDinner();
    const diary = await readStoredDiary(phone);
    await pressButton(/^Chicken Wrap/);
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(await readStoredDiary(phone)).toEqual(diary);
  });
});

describe('trends', () => {
  const entries = [WRAP, buildEntry({ id: 'earlier', date: '2026-11-10', calories: 1325 })];

  test('averages the chosen period', async () => {
    await launchWithDiary({ entries, url: '/trends' });

    await pressControl('radio', '30 days');

    expect(screen.getByLabelText('1,000 kcal a day. Average of 2 logged days, not counting today')).toBeOnTheScreen();
  });

  test('lists the charted days as text, and opens one', async () => {
    await launchWithDiary({ entries, url: '/trends' });

    await pressButton('Yesterday: 675 of 2,000 kcal');

    expect(screen.getByText('Chicken Wrap')).toBeOnTheScreen();
  });

  test('has no average on the first day', async () => {
    await launchWithDiary({ entries: [buildEntry()], url: '/trends' });

    expect(screen.getByText('No average yet')).toBeOnTheScreen();
  });
});
