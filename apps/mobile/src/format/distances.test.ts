import { expect, test } from 'vitest';
import { formatRouteDistance, formatStepDistance, formatTravelTime } from './distances';

test.each([
  [0, 'imperial', '0 ft'],
  [0.4, 'imperial', '5 ft'],
  [137, 'imperial', '450 ft'],
  [304, 'imperial', '0.2 mi'],
  [23, 'metric', '25 m'],
  [996, 'metric', '1 km'],
] as const)('formats a step of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatStepDistance(distanceM, units)).toBe(expected);
});

test.each([
  [650, 'imperial', '0.4 mi'],
  [640, 'metric', '0.6 km'],
  [60, 'metric', '60 m'],
] as const)('formats a route of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatRouteDistance(distanceM, units)).toBe(expected);
});

test.each([
  [10, '1 min'],
  [3_590, '1 h'],
  [3_900, '1 h 5 min'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatTravelTime(durationS)).toBe(expected);
});
