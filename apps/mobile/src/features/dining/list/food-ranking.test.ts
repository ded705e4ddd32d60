import type { HoursRule, Menu } from '@campus-helper/core/content/schema';
import { expect, test } from 'vitest';
import { buildCampusClock } from '../../../../../../test/builders/campus-clock';
import { buildDailyRules, buildHall, buildMenu, buildMenuItem } from '../../../../../../test/builders/content';
import { collectItemIds } from '../../../data/content/content-repository';
import { getHallState } from '../hours/hall-state';
import { createFoodRanker } from './food-ranking';

const WRAP = buildMenuItem();

function rankWrap(rules: HoursRule[], menus: Menu[], campusTime: string) {
  const hallState = getHallState({ hall: buildHall(), rules }, buildCampusClock(campusTime));
  return createFoodRanker([hallState], menus, collectItemIds(menus))([WRAP]);
}

test('counts an item that is on no menu as available', () => {
  expect(rankWrap(buildDailyRules(), [], '2026-12-02T12:00').openItems).toEqual([WRAP]);
});

test('keeps an item on the menu after the hall has closed for the night', () => {
  expect(rankWrap(buildDailyRules(), [buildMenu()], '2026-12-02T22:00').closedItems).toEqual([WRAP]);
});

test('ranks an item of another weekday last', () => {
  expect(rankWrap(buildDailyRules(), [buildMenu({ weekday: 4 })], '2026-12-02T12:00').otherItems).toEqual([WRAP]);
});

test('uses the previous date’s menu during an overnight period', () => {
  const rules = buildDailyRules({ opens: '18:00', closes: '02:00' });

  expect(rankWrap(rules, [buildMenu({ weekday: 2 })], '2026-12-02T00:30').openItems).toEqual([WRAP]);
});

test('offers nothing from a hall that is closed all day', () => {
  const rules = buildDailyRules({ closedNote: 'Closed for snow' });

  expect(rankWrap(rules, [buildMenu()], '2026-12-02T12:00').otherItems).toEqual([WRAP]);
});
