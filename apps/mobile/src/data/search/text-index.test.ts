import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTextIndex } from './text-index';

const NAMES = [
  'Jalapeño Poppers',
  "Keet's Corner",
  'Chicken Wrap',
  'Grilled Chicken Sandwich',
  'Mac & Cheese',
  'Stir-fry Tofu',
  'Rice',
  'Ice Cream',
  '2% Milk',
];

async function findNames(query: string): Promise<string[]> {
  const index = await buildTextIndex(NAMES, (name) => [name]);
  return index.findMatches(query);
}

test.each([
  ['jalapeno', 'Jalapeño Poppers'],
  ['JALAPEÑO', 'Jalapeño Poppers'],
  ['keets', "Keet's Corner"],
  ['Keet’s', "Keet's Corner"],
  ['wrap chicken', 'Chicken Wrap'],
  ['chiken wrap', 'Chicken Wrap'],
  ['chikcen wrap', 'Chicken Wrap'],
  ['gril chick', 'Grilled Chicken Sandwich'],
  ['mac and cheese', 'Mac & Cheese'],
  ['mac n cheese', 'Mac & Cheese'],
  ['stirfry', 'Stir-fry Tofu'],
  ['stir fry', 'Stir-fry Tofu'],
  ['2% milk', '2% Milk'],
])('%s finds only %s', async (query, expectedName) => {
  expect(await findNames(query)).toEqual([expectedName]);
});

test('finds the singular of a plural, but no longer word', async () => {
  const index = await buildTextIndex(['Sweet Peas', 'Pea Soup', 'Peach Pie'], (name) => [name]);

  expect(index.findMatches('peas').sort()).toEqual(['Pea Soup', 'Sweet Peas']);
});

test('finds no misspelling when typos are not allowed', async () => {
  const index = await buildTextIndex(NAMES, (name) => [name]);

  expect(index.findMatches('chiken', { allowsTypos: false })).toEqual([]);
});

test('takes a typo for the more common of two similar words', async () => {
  const index = await buildTextIndex(["Chik'n", 'Chicken Wrap', 'Grilled Chicken Sandwich'], (name) => [name]);

  expect(index.findMatches('chiken')).toEqual(['Chicken Wrap', 'Grilled Chicken Sandwich', "Chik'n"]);
});

test('assumes no typo when the query has a match as it is', async () => {
  expect(await findNames('rice')).toEqual(['Rice']);
});

test.each(['', ' ', '%', '_', '"', '(', '🌮', 'constructor'])('"%s" finds nothing', async (query) => {
  expect(await findNames(query)).toEqual([]);
});

test('ranks an item with a name equal to the query first', async () => {
  const buildings = [{ names: ['Art Annex', 'Art Studio', 'Art Art'] }, { names: ['Armory', 'ART'] }];
  const index = await buildTextIndex(buildings, (building) => building.names);

  expect(index.findMatches('art')).toEqual([buildings[1], buildings[0]]);
});

test('returns every item that shares a name', async () => {
  const items = [
    { id: 'north', name: 'Bagel' },
    { id: 'south', name: 'Bagel' },
  ];
  const index = await buildTextIndex(items, (item) => [item.name]);

  expect(index.findMatches('bagel')).toEqual(items);
});

test('finds any item by its own name', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const name = `Soup ${text}`;
      const index = await buildTextIndex([...NAMES, name], (item) => [item]);
      expect(index.findMatches(name)).toContain(name);
    }),
  );
});
