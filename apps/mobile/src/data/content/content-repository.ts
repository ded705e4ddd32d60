import type { Content, Menu, MenuItem } from '@campus-helper/core/content/schema';
import type { CacheDatabase } from '../../database/cache-database';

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
}

function groupFoodByHall({ halls, menuItems, menus }: Content): Map<string, HallFood> {
  const foodByHallId = new Map<string, HallFood>(halls.map((hall) => [hall.id, { items: [], menus: [] }]));
  for (const item of menuItems) foodByHallId.get(item.hallId)?.items.push(item);
  for (const menu of menus ?? []) foodByHallId.get(menu.hallId)?.menus.push(menu);
  return foodByHallId;
}

/** Replaces the cached content in one transaction. */
export async function importContent(cache: CacheDatabase, content: Content, fetchedAtMs: number): Promise<void> {
  const { meta, campus, hoursRules, buildings, contacts, calendarEvents, feedAccounts } = content;
  const halls = [...content.halls].sort((first, second) => first.sortOrder - second.sortOrder);
  const overview = { meta, campus, halls, hoursRules };
  const sections: ContentSections = { overview, buildings, contacts, calendarEvents, feedAccounts };

  const valuesByKey = new Map<string, unknown>();
  for (const [name, section] of Object.entries(sections)) valuesByKey.set(KEY_PREFIX + name, section);
  for (const [hallId, food] of groupFoodByHall(content)) valuesByKey.set(HALL_KEY_PREFIX + hallId, food);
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
  return { items: hallFoods.flatMap((food) => food.items), menus: hallFoods.flatMap((food) => food.menus) };
}
