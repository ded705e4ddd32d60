import type { Content, Menu, MenuItem } from '@campus-helper/core/content/schema';
import type { CacheDatabase } from '../../database/cache-database';
import { groupBy } from '../group-by';

const KEY_PREFIX = 'content/';
const HALL_KEY_PREFIX = `${KEY_PREFIX}halls/`;

/** What the first screen needs. */
export type ContentOverview = Pick<Content, 'meta' | 'campus' | 'halls' | 'hoursRules'>;

export interface ContentSections extends Pick<Content, 'buildings' | 'contacts' | 'calendarEvents' | 'feedAccounts'> {
  overview: ContentOverview;
}

export interface HallFood {
  items: MenuItem[];
  menus: Menu[];
  /** The items of all `menus`. The import collects them, because a term's menus repeat each item many times. */
  scheduledItemIds: string[];
}

export function collectItemIds(menus: Menu[]): Set<string> {
  const itemIds = new Set<string>();
  for (const menu of menus) {
    for (const itemId of menu.itemIds) itemIds.add(itemId);
  }
  return itemIds;
}

function buildHallFood(items: MenuItem[] = [], menus: Menu[] = []): HallFood {
  return { items, menus, scheduledItemIds: [...collectItemIds(menus)] };
}

/** Replaces the cached content in one transaction. */
export async function importContent(cache: CacheDatabase, content: Content, fetchedAtMs: number): Promise<void> {
  const { meta, campus, hoursRules, buildings, contacts, calendarEvents, feedAccounts } = content;
  const halls = [...content.halls].sort((first, second) => first.sortOrder - second.sortOrder);
  const overview = { meta, campus, halls, hoursRules };
  const sections: ContentSections = { overview, buildings, contacts, calendarEvents, feedAccounts };
  const itemsByHallId = groupBy(content.menuItems, (item) => item.hallId);
  const menusByHallId = groupBy(content.menus ?? [], (menu) => menu.hallId);

  const valuesByKey = new Map<string, unknown>();
  for (const [name, section] of Object.entries(sections)) valuesByKey.set(KEY_PREFIX + name, section);
  for (const { id } of content.halls) {
    valuesByKey.set(HALL_KEY_PREFIX + id, buildHallFood(itemsByHallId.get(id), menusByHallId.get(id)));
  }
  await cache.replaceEntries(KEY_PREFIX, valuesByKey, fetchedAtMs);
}

export async function readSection<Name extends keyof ContentSections>(
  cache: CacheDatabase,
  name: Name,
): Promise<ContentSections[Name] | null> {
  const entry = await cache.readEntry<ContentSections[Name]>(KEY_PREFIX + name);
  return entry?.value ?? null;
}

export async function readHallFood(cache: CacheDatabase, hallId: string): Promise<HallFood | null> {
  const entry = await cache.readEntry<HallFood>(HALL_KEY_PREFIX + hallId);
  return entry?.value ?? null;
}

export async function readAllFood(cache: CacheDatabase): Promise<HallFood> {
  const hallFoods = await cache.readValues<HallFood>(HALL_KEY_PREFIX);
  return {
    items: hallFoods.flatMap((food) => food.items),
    menus: hallFoods.flatMap((food) => food.menus),
    scheduledItemIds: hallFoods.flatMap((food) => food.scheduledItemIds),
  };
}
