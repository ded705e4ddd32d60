import { expect, test } from 'vitest';
import { CAMPUS_TIME_ZONE, parseCampusTime } from '../../../../../test/builders/content';
import { getCurrentMeal } from './meals';

test.each([
  ['00:30', 'snack'],
  ['04:00', 'breakfast'],
  ['10:29', 'breakfast'],
  ['10:30', 'lunch'],
  ['16:00', 'dinner'],
  ['22:00', 'snack'],
])('at %s the current meal is %s', (time, expectedMeal) => {
  expect(getCurrentMeal(parseCampusTime(`2026-12-02T${time}`).toMillis(), CAMPUS_TIME_ZONE)).toBe(expectedMeal);
});
