import type { Menu } from '@campus-helper/core/content/schema';
import { getDayHours } from '@campus-helper/core/hours/day-hours';
import { appliesToDate } from '@campus-helper/core/hours/schedule';
import { listDates } from '@campus-helper/core/time/iso-date';
import { listMealPeriods } from '../food/meal-periods';
import { MENU_DAY_COUNT } from '../food/menu-schedule';
import type { HallState } from '../hours/hall-state';
import { formatInlineDayName } from '../hours/hours-text';

/** Says on which of the coming days the item is next on a menu, and at which meals. */
export function describeAvailability(itemId: string, hallState: HallState, menus: Menu[]): string {
  const { hall, rules, status, today } = hallState;
  const itemMenus = menus.filter((menu) => menu.hallId === hall.id && menu.itemIds.includes(itemId));
  if (itemMenus.length === 0) return 'Always on the menu';

  for (const date of listDates(status.serviceDate, MENU_DAY_COUNT)) {
    const labels = itemMenus.filter(appliesToDate(date)).map((menu) => menu.label);
    if (labels.length === 0 || getDayHours(rules, date).kind === 'closed') continue;
    const meals = listMealPeriods(labels, rules, date).map((meal) => meal.label);
    return `On ${formatInlineDayName(date, today)}’s menu: ${meals.join(', ')}`;
  }
  return 'Not on a published menu this week';
}
