import type { MenuItem } from '@campus-helper/core/content/schema';
import type { Nutrients } from '@campus-helper/core/nutrition/nutrients';
import { nanoid } from 'nanoid';
import type { diaryEntries } from '../../database/user-schema';

export const MIN_SERVINGS = 0.5;
export const MAX_SERVINGS = 10;
export const SERVINGS_STEP = 0.5;

export type DiaryEntry = typeof diaryEntries.$inferSelect;

/** One serving of a food as it was when it was logged. Content updates never change it. */
export type FoodSnapshot = Pick<DiaryEntry, 'itemId' | 'copiedItemId' | 'name' | 'hallName' | 'servingText'> &
  Nutrients;

/** How much of a food was eaten, and when. */
export type Portion = Pick<DiaryEntry, 'servings' | 'meal' | 'date'>;

export function createItemSnapshot(item: MenuItem, hallName: string | null): FoodSnapshot {
  return {
    itemId: item.id,
    copiedItemId: null,
    name: item.name,
    hallName,
    servingText: item.servingText || null,
    calories: item.calories ?? null,
    fatG: item.fatG ?? null,
    satFatG: item.satFatG ?? null,
    carbsG: item.carbsG ?? null,
    sugarG: item.sugarG ?? null,
    proteinG: item.proteinG ?? null,
    sodiumMg: item.sodiumMg ?? null,
  };
}

/** `food` may be an earlier entry, which this copies. */
export function createEntry(food: FoodSnapshot, { servings, meal, date }: Portion, nowMs: number): DiaryEntry {
  return { ...food, id: nanoid(), servings, meal, date, createdAtMs: nowMs, updatedAtMs: nowMs };
}

/** Returns the id of the menu item that the food is or was copied from. */
export function getSourceItemId({ itemId, copiedItemId }: FoodSnapshot): string | null {
  return itemId ?? copiedItemId;
}

/** Identifies a food across entries: a menu item by its id, a custom food by its name. */
export function getFoodKey({ itemId, name }: FoodSnapshot): string {
  return itemId === null ? `custom:${name.toLowerCase()}` : `item:${itemId}`;
}
