import { and, count, desc, eq, getTableColumns, gte, inArray, isNull, lt, max, sql, type SQL } from 'drizzle-orm';
import type { UserDatabase } from '../../database/user-database';
import { diaryEntries } from '../../database/user-schema';
import { addDays } from '@campus-helper/core/time/iso-date';
import type { DiaryEntry } from './entry';
import type { Meal } from './meals';

const MEAL_FOOD_LIMIT = 6;
const FOOD_LIMIT = 30;
const CUSTOM_FOOD_LIMIT = 500;
const FREQUENT_DAY_COUNT = 90;
const LOGGED_DAY_LIMIT = 30;

/** Each list has one entry a food: the one that was logged last. */
export interface FoodHistory {
  recentAtMeal: DiaryEntry[];
  recent: DiaryEntry[];
  /** The foods logged more than once in the last 90 days, the most frequent first. */
  frequent: DiaryEntry[];
  custom: DiaryEntry[];
}

const lastLoggedAtMs = max(diaryEntries.createdAtMs).mapWith(Number);

/** Counts only days that have entries, so that a break between terms does not empty the lists. */
function isOnLastLoggedDays({ orm }: UserDatabase, dateCondition?: SQL): SQL {
  const dates = orm
    .selectDistinct({ date: diaryEntries.date })
    .from(diaryEntries)
    .where(dateCondition)
    .orderBy(desc(diaryEntries.date))
    .limit(LOGGED_DAY_LIMIT);
  return inArray(diaryEntries.date, dates);
}

/** Groups as `getFoodKey` does. Beside max(), SQLite takes the other columns from the row that has the maximum. */
function selectFoods({ orm }: UserDatabase, condition?: SQL) {
  return orm
    .select({ ...getTableColumns(diaryEntries), createdAtMs: lastLoggedAtMs })
    .from(diaryEntries)
    .where(condition)
    .groupBy(diaryEntries.itemId, sql`iif(${diaryEntries.itemId} IS NULL, lower(${diaryEntries.name}), NULL)`);
}

async function readRecentFoods(database: UserDatabase, limit: number, condition?: SQL): Promise<DiaryEntry[]> {
  return selectFoods(database, condition).orderBy(desc(lastLoggedAtMs)).limit(limit);
}

async function readFrequentFoods(database: UserDatabase, today: string): Promise<DiaryEntry[]> {
  return selectFoods(database, gte(diaryEntries.date, addDays(today, -FREQUENT_DAY_COUNT)))
    .having(gte(count(), 2))
    .orderBy(desc(count()), desc(lastLoggedAtMs))
    .limit(FOOD_LIMIT);
}

export async function readFoodHistory(database: UserDatabase, meal: Meal, today: string): Promise<FoodHistory> {
  const isRecent = isOnLastLoggedDays(database);
  const [recentAtMeal, recent, frequent, custom] = await Promise.all([
    readRecentFoods(database, MEAL_FOOD_LIMIT, and(isRecent, eq(diaryEntries.meal, meal))),
    readRecentFoods(database, FOOD_LIMIT, isRecent),
    readFrequentFoods(database, today),
    readRecentFoods(database, CUSTOM_FOOD_LIMIT, isNull(diaryEntries.itemId)),
  ]);
  return { recentAtMeal, recent, frequent, custom };
}

/** Returns the entries of the last 30 logged days before `date`, the latest day first. */
export async function readEarlierEntries(database: UserDatabase, date: string): Promise<DiaryEntry[]> {
  return database.orm
    .select()
    .from(diaryEntries)
    .where(isOnLastLoggedDays(database, lt(diaryEntries.date, date)))
    .orderBy(desc(diaryEntries.date), diaryEntries.createdAtMs, sql`rowid`);
}
