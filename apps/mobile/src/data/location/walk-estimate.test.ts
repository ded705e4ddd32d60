import { expect, test } from 'vitest';
import { estimateWalkMinutes } from './walk-estimate';

const HALL = { lat: 40, lon: -80 };

test('estimates 6 minutes for a straight line of 390 m', () => {
  expect(estimateWalkMinutes({ lat: 40.0035, lon: -80 }, HALL)).toBe(6);
});

test('estimates at least 1 minute', () => {
  expect(estimateWalkMinutes(HALL, HALL)).toBe(1);
});

test('gives no estimate from 11 km away', () => {
  expect(estimateWalkMinutes({ lat: 40.1, lon: -80 }, HALL)).toBeNull();
});

test('gives no estimate without a position', () => {
  expect(estimateWalkMinutes(null, HALL)).toBeNull();
});
