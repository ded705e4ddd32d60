import type { MenuItem } from '@campus-helper/core/content/schema';
import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { launchApp } from '../../../../../test/app/test-phone';
import { pressButton } from '../../../../../test/app/user-actions';
import { buildContent, buildMenuItem } from '../../../../../test/builders/content';

const HALL_URL = '/halls/commons';

function openItem(overrides: Partial<MenuItem> = {}) {
  return launchApp({ content: buildContent({ menuItems: [buildMenuItem(overrides)] }), url: '/items/wrap' });
}

describe('item detail', () => {
  test('shows the serving size, the calories and each nutrient', async () => {
    await openItem({ satFatG: null });

    for (const text of ['per 1 wrap', '450 kcal', '30 g', '42 g', '4 g', '18 g', 'Not listed', '900 mg']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('moves the controls out of the footer when large text makes them tall', async () => {
    await openItem({});

    fireEvent(screen.getByText('1 serving'), 'layout', { nativeEvent: { layout: { height: 400 } } });

    expect(within(screen.getByTestId('body-controls')).getByText('1 serving')).toBeOnTheScreen();
  });

  test('shows 0 kcal for an item with calories 0', async () => {
    await openItem({ calories: 0 });

    expect(screen.getByText('0 kcal')).toBeOnTheScreen();
  });

  test('says "Nutrition not available" for an item without any value', async () => {
    await openItem({
      calories: null,
      fatG: null,
      satFatG: null,
      carbsG: null,
      sugarG: null,
      proteinG: null,
      sodiumMg: null,
    });

    expect(screen.getByText('Nutrition not available')).toBeOnTheScreen();
  });

  test('says that a value above 2,000 kcal looks too high', async () => {
    await openItem({ calories: 2001 });

    expect(screen.getByText(/looks too high/)).toBeOnTheScreen();
  });

  test.each<[string, MenuItem['allergens']]>([
    ['Contains milk, tree nuts', ['milk', 'tree-nuts']],
    ['None declared', []],
    ['Allergens not listed', undefined],
  ])('says "%s" and to ask about cross-contact', async (expectedText, allergens) => {
    await openItem({ allergens });

    expect(screen.getByText(new RegExp(`${expectedText}\\s+Ask staff about cross-contact`))).toBeOnTheScreen();
  });

  test('shows only the diet tags that no allergen contradicts', async () => {
    await openItem({ dietTags: ['vegan', 'halal'], allergens: ['milk'] });

    expect(screen.getByText('Halal')).toBeOnTheScreen();
    expect(screen.queryByText('Vegan')).not.toBeOnTheScreen();
  });

  test('leads to the item’s hall', async () => {
    await launchApp({ url: HALL_URL });
    await pressButton(/^Chicken Wrap/);

    await pressButton(/^Always on the menu/);

    expect(screen).toHavePathname(HALL_URL);
  });

  test('opens no second copy of the hall that it came from', async () => {
    await launchApp({ url: HALL_URL });
    await pressButton(/^Chicken Wrap/);
    await pressButton(/^Always on the menu/);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });
});

describe('deep links', () => {
  test.each([
    ['/halls/removed', 'This hall is no longer listed'],
    ['/items/removed', 'This food is no longer listed'],
  ])('%s says "%s" and leads to Dining', async (url, expectedTitle) => {
    await launchApp({ url });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton('Go to Dining');

    expect(screen).toHavePathname('/');
  });

  test('a link on a first run offline opens once the phone connects', async () => {
    const phone = await launchApp({ url: '/items/wrap', isOnline: false });
    expect(screen.getByText('Connect once to load campus data')).toBeOnTheScreen();

    await phone.setOnline(true);

    expect(screen.getByRole('heading', { name: 'Chicken Wrap' })).toBeOnTheScreen();
  });

  test('takes a valid meal from the link and ignores an invalid date', async () => {
    await launchApp({ url: '/items/wrap?meal=snack&date=2026-02-31' });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Snack');
    expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
  });
});
