import { expect, test } from 'vitest';
import { buildEntry } from '../../../../../test/builders/diary';
import { formatTotal, sumNutrient } from './totals';

test('rounds the sum, not the rows', () => {
  const entries = Array.from({ length: 3 }, () => buildEntry({ calories: 105, servings: 0.5 }));

  expect(sumNutrient(entries, 'calories').amount).toBe(158);
});

test('rounds a half up despite floating-point error', () => {
  const entries = [0.3, 1.9, 0.3].map((fatG) => buildEntry({ fatG }));

  expect(sumNutrient(entries, 'fatG').amount).toBe(3);
});

test('counts a missing value as 0 and marks the total', () => {
  const entries = [buildEntry({ sodiumMg: 1200 }), buildEntry({ sodiumMg: null })];

  expect(formatTotal(sumNutrient(entries, 'sodiumMg'))).toBe('≥ 1,200');
});

test('does not mark a total that contains a 0', () => {
  expect(formatTotal(sumNutrient([buildEntry({ fatG: 0 })], 'fatG'))).toBe('0');
});
