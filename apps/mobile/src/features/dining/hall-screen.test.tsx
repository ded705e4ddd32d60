import type { Content } from '@campus-helper/core/content/schema';
import { describe, expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { listTexts } from '../../../../../test/app/list-order';
import { launchApp } from '../../../../../test/app/test-phone';
import { enterText, pressButton, pressControl } from '../../../../../test/app/user-actions';
import {
  buildContent,
  buildDailyRules,
  buildHall,
  buildHoursRule,
  buildMenu,
  buildMenuItem,
} from '../../../../../test/builders/content';

const HALL_URL = '/halls/commons';

const MENU_CONTENT: Partial<Content> = {
  menuItems: [
    buildMenuItem({ id: 'oatmeal', name: 'Oatmeal' }),
    buildMenuItem({ id: 'salad', name: 'Salad', category: 'Greens', proteinG: 4, dietTags: ['vegan'] }),
    buildMenuItem({ id: 'satay', name: 'Satay', proteinG: 25, allergens: ['peanuts'] }),
    buildMenuItem({ id: 'steak', name: 'Steak', proteinG: 50, allergens: [] }),
    buildMenuItem({ id: 'tacos', name: 'Tacos' }),
  ],
  menus: [
    buildMenu({ id: 'breakfast', label: 'Breakfast', itemIds: ['oatmeal'] }),
    buildMenu({ id: 'lunch', label: 'Lunch', itemIds: ['salad', 'satay', 'steak'] }),
    buildMenu({ id: 'tuesday', weekday: 2, itemIds: ['tacos'] }),
  ],
};

function openHall(overrides: Partial<Content> = {}, time?: string) {
  return launchApp({ content: buildContent(overrides), url: HALL_URL, time });
}

function listFoodNames(): unknown[] {
  return listTexts(/^(Oatmeal|Salad|Satay|Steak|Tacos)$/);
}

async function selectFilter(name: string): Promise<void> {
  await pressButton('Diet and allergens');
  await pressControl('checkbox', name);
  await pressButton('Done');
}

describe('hall facts', () => {
  test('expands to the hours of every weekday', async () => {
    await openHall();

    await pressButton('Hours, Today, 7 AM – 9 PM');

    expect(screen.getAllByText(/^(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day$/)).toHaveLength(7);
  });

  test('shows each venue’s hours', async () => {
    await openHall({ hoursRules: [...buildDailyRules(), buildHoursRule({ label: 'Noodle Bar', opens: '11:00' })] });

    await pressButton(/^Hours/);

    expect(screen.getByText('Noodle Bar')).toBeOnTheScreen();
    expect(screen.getByText('11 AM – 9 PM')).toBeOnTheScreen();
  });

  test('names the venues that have already closed', async () => {
    await openHall({ hoursRules: [...buildDailyRules(), buildHoursRule({ label: 'Bagel Bar', closes: '11:00' })] });

    expect(screen.getByText('Already closed: Bagel Bar')).toBeOnTheScreen();
  });

  test('expands to the price list', async () => {
    const prices = [
      { label: 'Early bird', price: 8 },
      { label: 'Evening', price: 12.5 },
    ];
    await openHall({ halls: [buildHall({ prices })] });

    await pressButton('Prices, $8.00 – $12.50');

    expect(screen.getByText('Early bird')).toBeOnTheScreen();
  });

  test('shows the price note and no call button for a hall without prices and phone', async () => {
    await openHall();

    expect(screen.getByText('Priced per item')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
  });

  test('dials the formatted phone number', async () => {
    const phone = await openHall({ halls: [buildHall({ phone: '+18145550120' })] });

    await pressButton('Call (814) 555-0120');

    expect(phone.dialedUrls).toEqual(['tel:+18145550120']);
  });

  test('"Show on map" opens the map on the hall', async () => {
    await openHall();

    await pressButton('Show on map');

    expect(screen).toHavePathname('/map');
  });
});

describe('menu', () => {
  test('opens on the meal for the time of day', async () => {
    await openHall(MENU_CONTENT, '2026-12-02T08:00');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Breakfast');
    expect(listFoodNames()).toEqual(['Oatmeal']);
  });

  test('shows another meal', async () => {
    await openHall(MENU_CONTENT, '2026-12-02T08:00');

    await pressControl('radio', 'Lunch');

    expect(listFoodNames()).toEqual(['Salad', 'Satay', 'Steak']);
  });

  test('shows the menu of a date six days ahead', async () => {
    await openHall(MENU_CONTENT);

    await pressButton('Menu date: Today');
    await pressControl('radio', /^Tuesday/);

    expect(listFoodNames()).toEqual(['Tacos']);
  });

  test('says that a date has no menu, and shows all items', async () => {
    await openHall(MENU_CONTENT, '2026-12-03T12:00');

    expect(screen.getByText(/^No menu is published for today/)).toBeOnTheScreen();
    expect(listFoodNames()).toHaveLength(5);
  });

  test('shows Tuesday’s hours and menu during its overnight period', async () => {
    const hoursRules = [
      buildHoursRule({ weekday: 2, opens: '18:00', closes: '02:00' }),
      buildHoursRule({ weekday: 3, opens: '10:00', closes: '14:00' }),
    ];

    await openHall({ ...MENU_CONTENT, hoursRules }, '2026-12-02T00:30');

    expect(screen.getByRole('button', { name: 'Hours, Tuesday, 6 PM – 2 AM' })).toBeOnTheScreen();
    expect(listFoodNames()).toEqual(['Tacos']);
  });

  test('sorts by protein', async () => {
    await openHall(MENU_CONTENT);

    await pressButton(/^Sort/);
    await pressControl('radio', 'Most protein first');

    expect(listFoodNames()).toEqual(['Steak', 'Satay', 'Salad']);
  });

  test('offers the categories of a long menu to jump to', async () => {
    const categories = ['Grill', 'Pizza', 'Soups', 'Salads', 'Drinks'];
    await openHall({ menuItems: categories.map((category) => buildMenuItem({ id: category, category })) });

    await pressButton('Jump from Grill to another category');

    expect(screen.getByRole('radio', { name: /^Drinks/ })).toBeOnTheScreen();
  });

  test('searches all the hall’s items', async () => {
    await openHall(MENU_CONTENT);

    await pressButton('Search this hall');
    await enterText('Search The Commons', 'taco');

    expect(screen.getByRole('heading', { name: 'Not on today’s menu' })).toBeOnTheScreen();
    expect(listFoodNames()).toEqual(['Tacos']);
  });

  test('lists an item without allergens under "Allergens not listed", not among the matches', async () => {
    await openHall(MENU_CONTENT);

    await selectFilter('Peanuts');

    expect(screen.getByRole('heading', { name: 'Allergens not listed' })).toBeOnTheScreen();
    expect(listFoodNames()).toEqual(['Steak', 'Salad']);
  });

  test('keeps a vegan item under the vegetarian filter, also after a restart', async () => {
    const phone = await openHall(MENU_CONTENT);
    await selectFilter('Vegetarian');

    await phone.launchApp(HALL_URL);

    expect(listFoodNames()).toEqual(['Salad']);
    expect(screen.getByText('Vegetarian · 2 hidden')).toBeOnTheScreen();
  });
});

describe('the plus on a menu row', () => {
  test('logs one serving to the current meal', async () => {
    await openHall();

    await pressButton('Log Chicken Wrap');

    expect(screen.getByText('Added Chicken Wrap to lunch')).toBeOnTheScreen();
  });

  test('updates the diary button on Dining', async () => {
    await openHall();
    await pressButton('Log Chicken Wrap');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'My diary, 450 of 2,000 kcal' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openHall();
    await pressButton('Log Chicken Wrap');

    await pressButton('Undo');

    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'My diary' })).not.toHaveTextContent(/kcal/);
  });

  test.each([null, 2001])('opens Item detail for an item with calories %s', async (calories) => {
    await openHall({ menuItems: [buildMenuItem({ calories })] });

    await pressButton('Log Chicken Wrap');

    expect(screen.getByRole('button', { name: /^Copy as custom food/ })).toBeOnTheScreen();
  });

  test('returns to the menu after a corrected copy is logged', async () => {
    await openHall({ menuItems: [buildMenuItem({ calories: 4500 })] });
    await pressButton('Log Chicken Wrap');
    await pressButton('Copy as custom food');

    await enterText('Calories per serving', '450');
    await pressButton('Add to diary');

    expect(screen).toHavePathname(HALL_URL);
  });
});
