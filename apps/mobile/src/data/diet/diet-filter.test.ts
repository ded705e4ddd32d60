import { ALLERGENS, DIET_TAGS } from '@campus-helper/core/content/schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifyItem, filterItems, getAllergenWarning, listDietTags, type DietFilter } from './diet-filter';

function buildFilter(overrides: Partial<DietFilter> = {}): DietFilter {
  return { requiredDietTags: [], excludedAllergens: [], ...overrides };
}

const NO_PEANUTS = buildFilter({ excludedAllergens: ['peanuts'] });
const VEGETARIAN = buildFilter({ requiredDietTags: ['vegetarian'] });

test.each([undefined, null])('sets an item with allergens %s apart under an allergen filter', (allergens) => {
  expect(classifyItem({ allergens }, NO_PEANUTS)).toBe('allergens-not-listed');
});

test('matches an item that declares no allergen', () => {
  expect(classifyItem({ allergens: [] }, NO_PEANUTS)).toBe('match');
});

test('hides an item with wheat from a filter without gluten', () => {
  expect(classifyItem({ allergens: ['wheat'] }, buildFilter({ excludedAllergens: ['gluten'] }))).toBe('hidden');
});

test('counts a vegan item as vegetarian', () => {
  expect(classifyItem({ dietTags: ['vegan'] }, VEGETARIAN)).toBe('match');
});

test('hides an item without the required tag even when its allergens are unknown', () => {
  expect(classifyItem({}, { ...NO_PEANUTS, requiredDietTags: ['halal'] })).toBe('hidden');
});

test('drops a diet tag that a declared allergen contradicts', () => {
  expect(listDietTags({ dietTags: ['vegan', 'vegetarian'], allergens: ['milk'] })).toEqual(['vegetarian']);
});

test('names only the excluded allergens in a warning', () => {
  const filter = buildFilter({ excludedAllergens: ['tree-nuts'] });

  expect(getAllergenWarning({ allergens: ['milk', 'tree-nuts'] }, filter)).toBe('Contains tree nuts');
});

test('gives no warning without an allergen filter', () => {
  expect(getAllergenWarning({}, VEGETARIAN)).toBeNull();
});

const itemsArbitrary = fc.array(
  fc.record({ allergens: fc.option(fc.subarray([...ALLERGENS])), dietTags: fc.option(fc.subarray([...DIET_TAGS])) }),
);
const filterArbitrary = fc.record({
  requiredDietTags: fc.subarray([...DIET_TAGS]),
  excludedAllergens: fc.subarray([...ALLERGENS]),
});

test('never matches an item that has or may have an excluded allergen', () => {
  fc.assert(
    fc.property(itemsArbitrary, filterArbitrary, (items, filter) => {
      const { matches } = filterItems(items, filter);
      for (const allergen of filter.excludedAllergens) {
        expect(matches.filter((item) => !item.allergens || item.allergens.includes(allergen))).toEqual([]);
      }
    }),
  );
});

test('shows or counts every item exactly once', () => {
  fc.assert(
    fc.property(itemsArbitrary, filterArbitrary, (items, filter) => {
      const { matches, unlistedItems, hiddenCount } = filterItems(items, filter);
      expect(matches.length + unlistedItems.length + hiddenCount).toBe(items.length);
    }),
  );
});
