import type { Menu } from '@campus-helper/core/content/schema';

export const MENU_DAY_COUNT = 7;

export function collectItemIds(menus: Menu[]): Set<string> {
  const itemIds = new Set<string>();
  for (const menu of menus) {
    for (const itemId of menu.itemIds) itemIds.add(itemId);
  }
  return itemIds;
}
