import type { Menu } from '@campus-helper/core/content/schema';
import { getDayHours } from '@campus-helper/core/hours/day-hours';
import { appliesToDate } from '@campus-helper/core/hours/schedule';
import { listDates } from '@campus-helper/core/time/iso-date';
import { listMealPeriods, MENU_DAY_COUNT } from '../food/meal-periods';
import type { HallState } from '../hours/hall-state';
import { formatInlineDayName } from '../hours/hours-text';

interface Availability {
  summary: string;
  mealLabels: string[];
}

/** Says on which of the coming days the item is next on a menu, and at which meals. */
export function describeAvailability(itemId: string, hallState: HallState, menus: Menu[]): Availability {
  const { hall, rules, status, today } = hallState;
  const itemMenus = menus.filter((menu) => menu.hallId === hall.id && menu.itemIds.includes(itemId));
  if (itemMenus.length === 0) return { summary: 'Always on the menu', mealLabels: [] };

  for (const date of listDates(status.serviceDate, MENU_DAY_COUNT)) {
    const labels = itemMenus.filter(appliesToDate(date)).map((menu) => menu.label);
    if (labels.length === 0 || getDayHours(rules, date).kind === 'closed') continue;
    const mealLabels = listMealPeriods(labels, rules, date).map((meal) => meal.label);
    return { summary: `On ${formatInlineDayName(date, today)}’s menu`, mealLabels };
  }
  return { summary: 'Not on a published menu this week', mealLabels: [] };
}
