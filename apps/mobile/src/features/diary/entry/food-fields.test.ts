import { expect, test } from 'vitest';
import { formatFoodFields, getScaleFactor } from './food-fields';

const PIZZA = { calories: 2400, proteinG: 120 };

test('gives the ratio of the corrected calories to the original', () => {
  expect(getScaleFactor(PIZZA, { ...formatFoodFields(PIZZA), calories: '300' })).toBe(0.125);
});

test.each([
  ['the calories are unchanged', {}],
  ['the calories are invalid', { calories: '12abc' }],
  ['a nutrient was edited by hand', { calories: '300', proteinG: '14' }],
])('gives no factor when %s', (_condition, changes) => {
  expect(getScaleFactor(PIZZA, { ...formatFoodFields(PIZZA), ...changes })).toBeNull();
});

test('gives no factor for a food with no other nutrient', () => {
  const food = { calories: 200 };

  expect(getScaleFactor(food, { ...formatFoodFields(food), calories: '300' })).toBeNull();
});
