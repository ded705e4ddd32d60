import type { Content, Hall, MenuItem } from '@campus-helper/core/content/schema';
import type { Page } from 'playwright-core';
import { changePreviewSettings } from '../../browser/browser-phone';
import { replaceResponse, stallRequests, type Scene } from '../scene';

const LONG_NAME = 'The Margaret and Theodore Featherstonehaugh Commons and Café';
const DAY_MS = 24 * 60 * 60 * 1000;

function findRow<Row>(rows: Row[], isMatch: (row: Row) => unknown = () => true): Row {
  const row = rows.find(isMatch);
  if (!row) throw new Error('The campus has no row that fits this scene');
  return row;
}

function findHallWithMostLabels({ halls, hoursRules }: Content): Hall {
  const countLabels = (hall: Hall) =>
    new Set(hoursRules.filter((rule) => rule.hallId === hall.id).map((rule) => rule.label)).size;
  return findRow([...halls].sort((left, right) => countLabels(right) - countLabels(left)));
}

function findTypicalItem({ menuItems }: Content): MenuItem {
  return findRow(menuItems, (item) => item.allergens?.length && item.dietTags?.length && (item.calories ?? 0) > 300);
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function openDining(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Open now' }).waitFor();
}

async function openHall(page: Page, hall: Hall): Promise<void> {
  await page.goto(`/halls/${encodeURIComponent(hall.id)}`);
  await page.getByRole('button', { name: 'Show on map' }).waitFor();
}

async function openItem(page: Page, item: MenuItem): Promise<void> {
  await page.goto(`/items/${encodeURIComponent(item.id)}`);
  await page.getByRole('button', { name: /^Add to diary/ }).waitFor();
}

async function openChangedItem(page: Page, content: Content, changes: Partial<MenuItem>): Promise<void> {
  const item = { ...findTypicalItem(content), ...changes };
  await replaceResponse(page, '/v1/content', { ...content, menuItems: [item], menus: [] });
  await openItem(page, item);
}

async function searchDining(page: Page, query: string): Promise<void> {
  await openDining(page);
  await page.getByRole('searchbox').fill(query);
}

async function selectFilters(page: Page): Promise<void> {
  await pressButton(page, 'Diet and allergens');
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
}

async function addFavorites(page: Page, content: Content): Promise<void> {
  await openHall(page, findRow(content.halls));
  await pressButton(page, 'Add to favorites');
  await page.getByRole('button', { name: /^Log / }).first().click();
  await pressButton(page, /kcal · /);
  await pressButton(page, 'Add to favorites');
  await page.getByRole('button', { name: 'Remove from favorites' }).waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Dining' }).click();
}

function renameFirstRows(content: Content): Content {
  const hall = findRow(content.halls);
  return {
    ...content,
    halls: content.halls.map((row) => (row === hall ? { ...row, name: LONG_NAME, area: LONG_NAME } : row)),
    menuItems: content.menuItems.map((item) => (item.hallId === hall.id ? { ...item, name: LONG_NAME } : item)),
  };
}

export default [
  { name: 'dining-list', open: openDining },
  {
    name: 'dining-favorites',
    async open(page, content) {
      await addFavorites(page, content);
      await page.getByText('Favorites on today’s menu').waitFor();
    },
  },
  { name: 'dining-walk', time: '2026-12-02T20:28', settings: { isLocationRequested: true }, open: openDining },
  { name: 'dining-night', time: '2026-12-03T01:30', open: openDining },
  {
    name: 'dining-search',
    async open(page) {
      await searchDining(page, 'chiken');
      await page.getByText('On today’s menu', { exact: true }).waitFor();
    },
  },
  {
    name: 'dining-search-empty',
    async open(page) {
      await searchDining(page, 'xylophone');
      await page.getByText(/^No results/).waitFor();
    },
  },
  {
    name: 'dining-search-hidden',
    async open(page, content) {
      await replaceResponse(page, '/v1/content', {
        ...content,
        menuItems: content.menuItems.map((item) => ({ ...item, dietTags: [] })),
      });
      await searchDining(page, 'chicken');
      await selectFilters(page);
      await pressButton(page, 'Done');
      await page.getByText('Nothing fits your filters').waitFor();
    },
  },
  {
    name: 'dining-no-favorites',
    async open(page) {
      await openDining(page);
      await page.getByRole('radio', { name: 'Favorites' }).click();
    },
  },
  {
    name: 'dining-last-checked',
    async open(page) {
      await openDining(page);
      const clockOffsetMs = Date.parse('2026-12-02T17:00Z') + DAY_MS - Date.now();
      await changePreviewSettings(page, { isOffline: true, clockOffsetMs });
      await page.goto('/');
      await page.getByText(/^Hours last checked/).waitFor();
    },
  },
  {
    name: 'dining-loading',
    async open(page) {
      await stallRequests(page, '/v1/content');
      await page.goto('/');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
  },
  {
    name: 'dining-offline',
    settings: { isOffline: true },
    async open(page) {
      await page.goto('/');
      await page.getByText('Connect once to load campus data').waitFor();
    },
  },
  {
    name: 'dining-long-text',
    async open(page, content) {
      await replaceResponse(page, '/v1/content', renameFirstRows(content));
      await openDining(page);
    },
  },
  { name: 'hall-menu', open: (page, { halls }) => openHall(page, findRow(halls)) },
  { name: 'hall-venues', open: (page, content) => openHall(page, findHallWithMostLabels(content)) },
  {
    name: 'hall-hours',
    async open(page, content) {
      await openHall(page, findHallWithMostLabels(content));
      await pressButton(page, /^Hours/);
    },
  },
  {
    name: 'hall-closed-prices',
    time: '2026-12-02T23:30',
    async open(page, { halls }) {
      await openHall(
        page,
        findRow(halls, (hall) => hall.prices),
      );
      await pressButton(page, /^Prices/);
    },
  },
  {
    name: 'hall-filters',
    async open(page, { halls }) {
      await openHall(page, findRow(halls));
      await selectFilters(page);
    },
  },
  {
    name: 'hall-filtered-sorted',
    async open(page, { halls }) {
      await openHall(page, findRow(halls));
      await selectFilters(page);
      await pressButton(page, 'Done');
      await pressButton(page, /^Sort/);
      await page.getByRole('radio', { name: 'Most protein first' }).click();
    },
  },
  {
    name: 'hall-dates',
    async open(page, { halls }) {
      await openHall(page, findRow(halls));
      await pressButton(page, /^Menu date/);
    },
  },
  {
    name: 'hall-jumped',
    async open(page, { halls }) {
      await openHall(page, findRow(halls));
      await page.getByRole('radio', { name: 'All items' }).click();
      await pressButton(page, /^Jump from/);
      await page.getByRole('radiogroup', { name: 'Jump to' }).getByRole('radio').nth(3).click();
    },
  },
  {
    name: 'hall-search',
    async open(page, { halls }) {
      await openHall(page, findRow(halls));
      await selectFilters(page);
      await pressButton(page, 'Done');
      await pressButton(page, 'Search this hall');
      await page.getByRole('searchbox').fill('egg');
    },
  },
  {
    name: 'hall-unpublished',
    async open(page, content) {
      const menus = content.menus?.map((menu) => ({ ...menu, validFrom: '2020-01-01', validTo: '2020-12-31' }));
      await replaceResponse(page, '/v1/content', { ...content, hoursRules: [], menus });
      await openHall(page, findRow(content.halls));
    },
  },
  {
    name: 'hall-long-text',
    async open(page, content) {
      await replaceResponse(page, '/v1/content', renameFirstRows(content));
      await openHall(page, findRow(content.halls));
    },
  },
  {
    name: 'hall-not-found',
    async open(page) {
      await page.goto('/halls/no-such-hall');
      await page.getByText('This hall is no longer listed').waitFor();
    },
  },
  { name: 'item-nutrition', open: (page, content) => openItem(page, findTypicalItem(content)) },
  {
    name: 'item-no-nutrition',
    open(page, content) {
      const amounts = { calories: null, fatG: null, satFatG: null, carbsG: null, sugarG: null, proteinG: null };
      return openChangedItem(page, content, { ...amounts, sodiumMg: null, allergens: null, dietTags: null });
    },
  },
  {
    name: 'item-too-high',
    open: (page, content) => openChangedItem(page, content, { name: LONG_NAME, calories: 4620, allergens: [] }),
  },
  {
    name: 'item-not-found',
    async open(page) {
      await page.goto('/items/no-such-item');
      await page.getByText('This food is no longer listed').waitFor();
    },
  },
] satisfies Scene[];
