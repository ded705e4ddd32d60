import type { Menu, MenuItem } from '@campus-helper/core/content/schema';
import { appliesToDate } from '@campus-helper/core/hours/schedule';
import { collectItemIds } from '../../../data/content/content-repository';
import type { HallState } from '../hours/hall-state';

export interface RankedFood {
  /** On today's menu of a hall that is open. */
  openItems: MenuItem[];
  /** On today's menu of any other hall. */
  closedItems: MenuItem[];
  otherItems: MenuItem[];
}

/** Splits `items` by availability, and keeps their order within each group. */
export type FoodRanker = (items: MenuItem[]) => RankedFood;

/**
 * `scheduledItemIds` are the items of all `menus`; any other item is on every day's menu.
 * A hall that is closed all day serves nothing.
 */
export function createFoodRanker(hallStates: HallState[], menus: Menu[], scheduledItemIds: Set<string>): FoodRanker {
  const servingHalls = hallStates.filter(({ dayHours }) => dayHours.kind !== 'closed');
  const statusesByHallId = new Map(servingHalls.map(({ hall, status }) => [hall.id, status]));
  const serviceDates = new Set(servingHalls.map(({ status }) => status.serviceDate));
  const todayItemIds = collectItemIds(
    [...serviceDates].flatMap((date) =>
      menus.filter(appliesToDate(date)).filter((menu) => statusesByHallId.get(menu.hallId)?.serviceDate === date),
    ),
  );

  return (items) => {
    const rankedFood: RankedFood = { openItems: [], closedItems: [], otherItems: [] };
    for (const item of items) {
      const status = statusesByHallId.get(item.hallId);
      const isOnMenu = todayItemIds.has(item.id) || !scheduledItemIds.has(item.id);
      if (!status || !isOnMenu) rankedFood.otherItems.push(item);
      else if (status.kind === 'open') rankedFood.openItems.push(item);
      else rankedFood.closedItems.push(item);
    }
    return rankedFood;
  };
}
