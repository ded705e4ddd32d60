import { expect, test } from 'vitest';
import { buildCampusClock } from '../../../../../../test/builders/campus-clock';
import { buildDailyRules, buildHall, buildMenu } from '../../../../../../test/builders/content';
import { getHallState } from '../hours/hall-state';
import { describeAvailability } from './availability-text';

const HALL_STATE = getHallState({ hall: buildHall(), rules: buildDailyRules() }, buildCampusClock('2026-12-02T12:00'));

test.each([
  ['Always on the menu', []],
  ['On today’s menu', [buildMenu()]],
  ['On tomorrow’s menu', [buildMenu({ weekday: 4 })]],
  ['On Monday’s menu', [buildMenu({ weekday: 1 })]],
  ['Not on a published menu this week', [buildMenu({ validTo: '2026-11-30' })]],
])('says "%s"', (expectedText, menus) => {
  expect(describeAvailability('wrap', HALL_STATE, menus).summary).toBe(expectedText);
});

test('lists the meals in the order of the day', () => {
  const menus = [buildMenu({ label: 'Dinner' }), buildMenu({ label: 'Lunch' })];

  expect(describeAvailability('wrap', HALL_STATE, menus).mealLabels).toEqual(['Lunch', 'Dinner']);
});
