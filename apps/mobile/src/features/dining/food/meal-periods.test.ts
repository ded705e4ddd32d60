import { expect, test } from 'vitest';
import { buildCampusClock } from '../../../../../../test/builders/campus-clock';
import { buildHoursRule } from '../../../../../../test/builders/content';
import { findCurrentMealLabel, listClosedVenues, listMealPeriods } from './meal-periods';

const DATE = '2026-12-02';

test('orders the meals by the time of day', () => {
  const meals = listMealPeriods(['All Day', 'Dinner', 'Breakfast', 'Lunch', 'Dinner'], [], DATE);

  expect(meals.map((meal) => meal.label)).toEqual(['Breakfast', 'Lunch', 'Dinner', 'All Day']);
});

test.each([
  [['Breakfast', 'Lunch', 'Dinner'], 8, 'Breakfast'],
  [['Breakfast', 'Lunch', 'Dinner'], 12, 'Lunch'],
  [['Breakfast', 'Lunch', 'Dinner'], 25, 'Dinner'],
  [['Lunch', 'Dinner'], 8, 'Lunch'],
  [['Brunch', 'Dinner'], 12, 'Brunch'],
  [['Breakfast', 'Lunch/Dinner'], 19, 'Lunch/Dinner'],
  [['Breakfast', 'All Day'], 8, 'Breakfast'],
  [['Breakfast', 'All Day'], 12, 'All Day'],
  [['Dinner', 'Late Night'], 23, 'Late Night'],
  [[], 12, null],
])('among %j, hour %i selects %s', (labels, hour, expectedLabel) => {
  expect(findCurrentMealLabel(listMealPeriods(labels, [], DATE), hour * 60)).toBe(expectedLabel);
});

test('selects the next meal once the published hours of a meal have ended', () => {
  const rules = [buildHoursRule({ label: 'Lunch', opens: '11:00', closes: '14:00' })];

  expect(findCurrentMealLabel(listMealPeriods(['Lunch', 'Dinner'], rules, DATE), 15 * 60)).toBe('Dinner');
});

test('lists ended and cancelled venues, but no past meal', () => {
  const rules = [
    buildHoursRule({ label: 'Breakfast', closes: '10:00' }),
    buildHoursRule({ label: 'Bagel Bar', closes: '11:00' }),
    buildHoursRule({ label: 'Grill', closes: '21:00' }),
    buildHoursRule({ label: 'Noodles', closedNote: 'Closed for repairs' }),
  ];

  expect(listClosedVenues(rules, DATE, buildCampusClock('2026-12-02T12:00'))).toEqual(['Bagel Bar', 'Noodles']);
});
