import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTemperature, formatWind } from './measurements';

test.each([
  [8, 'F', '46°'],
  [8, 'C', '8°'],
  [-25, 'F', '−13°'],
  [-0.3, 'C', '0°'],
  [-17.9, 'F', '0°'],
  [null, 'F', '–'],
] as const)('formats %s °C in °%s as %s', (tempC, unit, expectedText) => {
  expect(formatTemperature(tempC, unit)).toBe(expectedText);
});

test('formats any temperature as whole degrees without a negative zero', () => {
  fc.assert(
    fc.property(fc.double({ min: -60, max: 60, noNaN: true }), fc.constantFrom('F', 'C'), (tempC, unit) => {
      expect(formatTemperature(tempC, unit)).toMatch(/^(0|−?[1-9]\d*)°$/);
    }),
  );
});

test.each([
  [14, 'F', '9 mph'],
  [14, 'C', '14 km/h'],
  [0, 'F', 'Calm'],
  [null, 'C', '–'],
] as const)('formats a wind of %s km/h beside °%s as %s', (windKph, unit, expectedText) => {
  expect(formatWind(windKph, unit)).toBe(expectedText);
});
