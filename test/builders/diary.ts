import type { MenuItem } from '@campus-helper/core/content/schema';
import { addDays } from '@campus-helper/core/time/iso-date';
import type { Backup } from '../../apps/mobile/src/data/diary/backup-repository';
import { createItemSnapshot, type DiaryEntry } from '../../apps/mobile/src/data/diary/entry';
import type { DatedGoal } from '../../apps/mobile/src/data/diary/goal-repository';
import type { Meal } from '../../apps/mobile/src/data/diary/meals';
import { buildMenuItem } from './content';
import { createRandom } from './random';

const DAILY_MEALS: Meal[] = ['breakfast', 'breakfast', 'lunch', 'lunch', 'lunch', 'dinner', 'dinner', 'snack'];

/** One serving of the 450 kcal Chicken Wrap, at lunch on 2026-12-02. */
export function buildEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  const loggedAtMs = Date.parse('2026-12-02T16:00:00Z');
  return {
    ...createItemSnapshot(buildMenuItem(), 'The Commons'),
    id: 'entry-1',
    date: '2026-12-02',
    meal: 'lunch',
    servings: 1,
    createdAtMs: loggedAtMs,
    updatedAtMs: loggedAtMs,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<DatedGoal> = {}): DatedGoal {
  return { startDate: '2026-09-01', calories: 2200, proteinG: null, carbsG: null, fatG: null, ...overrides };
}

export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  const dietFilter = { requiredDietTags: [], excludedAllergens: [] };
  return { entries: [], goals: [], favorites: [], dietFilter, ...overrides };
}

interface HistoryOptions {
  items: MenuItem[];
  halls: { id: string; name: string }[];
  endDate: string;
  dayCount: number;
}

/** Eight entries a day of randomly chosen `items`, the same on every call. About one in 20 is a custom food. */
export function buildDiaryHistory({ items, halls, endDate, dayCount }: HistoryOptions): DiaryEntry[] {
  const getRandom = createRandom(1);
  return Array.from({ length: dayCount * DAILY_MEALS.length }, (_, index) => {
    const date = addDays(endDate, Math.floor(index / DAILY_MEALS.length) + 1 - dayCount);
    const item = items[Math.floor(getRandom() * items.length)] ?? buildMenuItem();
    const loggedAtMs = Date.parse(date) + index;
    return buildEntry({
      ...createItemSnapshot(item, halls.find((hall) => hall.id === item.hallId)?.name ?? null),
      ...(getRandom() < 0.05 && { itemId: null, hallName: null }),
      id: `entry-${index}`.padEnd(21, '_'),
      date,
      meal: DAILY_MEALS[index % DAILY_MEALS.length],
      servings: getRandom() < 0.8 ? 1 : 1.5,
      createdAtMs: loggedAtMs,
      updatedAtMs: loggedAtMs,
    });
  });
}
