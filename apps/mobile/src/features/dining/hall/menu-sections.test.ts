import { expect, test } from 'vitest';
import { buildMenu, buildMenuItem } from '../../../../../../test/builders/content';
import { listMenuSections, selectMenuItems, type SortOrder } from './menu-sections';

const NO_FILTER = { requiredDietTags: [], excludedAllergens: [] };
const ITEMS = [
  buildMenuItem({ id: 'soup', category: 'Soups', calories: null, proteinG: null }),
  buildMenuItem({ id: 'burger', category: 'Grill', calories: 700, proteinG: 20 }),
  buildMenuItem({ id: 'broth', category: 'Soups', calories: 0, proteinG: 0 }),
  buildMenuItem({ id: 'chicken', category: 'Grill', calories: 200, proteinG: 35 }),
];

function listSectionIds(sortOrder: SortOrder): string[][] {
  const { sections } = listMenuSections(ITEMS, NO_FILTER, sortOrder);
  return sections.map(({ items }) => items.map((item) => item.id)).filter((ids) => ids.length > 0);
}

test('groups by category in the order of first appearance', () => {
  expect(listSectionIds('category')).toEqual([
    ['soup', 'broth'],
    ['burger', 'chicken'],
  ]);
});

test.each([
  ['most-protein', ['chicken', 'burger', 'broth', 'soup']],
  ['fewest-calories', ['broth', 'chicken', 'burger', 'soup']],
  ['most-calories', ['burger', 'chicken', 'broth', 'soup']],
] as const)('sorts by %s, with an unknown amount last', (sortOrder, expectedIds) => {
  expect(listSectionIds(sortOrder)).toEqual([expectedIds]);
});

test('ranks an implausible item last', () => {
  const items = [buildMenuItem({ id: 'pizza', calories: 2448, proteinG: 119 }), buildMenuItem()];

  const { sections } = listMenuSections(items, NO_FILTER, 'most-protein');

  expect(sections[0]?.items.map((item) => item.id)).toEqual(['wrap', 'pizza']);
});

test('keeps the order of the menu', () => {
  const menu = buildMenu({ itemIds: ['chicken', 'broth', 'burger', 'soup'] });

  const items = selectMenuItems(ITEMS, [menu], new Set(menu.itemIds));

  expect(items.map((item) => item.id)).toEqual(['chicken', 'broth', 'burger', 'soup']);
});

test('adds the items that are on no menu to every menu', () => {
  const items = selectMenuItems(ITEMS, [buildMenu({ itemIds: ['burger'] })], new Set(['burger', 'soup', 'broth']));

  expect(items.map((item) => item.id)).toEqual(['burger', 'chicken']);
});
