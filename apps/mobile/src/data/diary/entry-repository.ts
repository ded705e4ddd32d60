import { between, eq, inArray, sql } from 'drizzle-orm';
import type { UserDatabase } from '../../database/user-database';
import { diaryEntries } from '../../database/user-schema';
import type { DiaryEntry } from './entry';

/** Returns the entries from `startDate` through `endDate`, by date and then in the order in which they were logged. */
export async function readEntries({ orm }: UserDatabase, startDate: string, endDate: string): Promise<DiaryEntry[]> {
  return orm
    .select()
    .from(diaryEntries)
    .where(between(diaryEntries.date, startDate, endDate))
    .orderBy(diaryEntries.date, diaryEntries.createdAtMs, sql`rowid`);
}

export async function readEntry({ orm }: UserDatabase, id: string): Promise<DiaryEntry | null> {
  const [entry] = await orm.select().from(diaryEntries).where(eq(diaryEntries.id, id));
  return entry ?? null;
}

export async function insertEntries({ orm, write }: UserDatabase, entries: DiaryEntry[]): Promise<void> {
  await write(entries.map((entry) => orm.insert(diaryEntries).values(entry).onConflictDoNothing()));
}

export async function updateEntry({ orm, write }: UserDatabase, entry: DiaryEntry): Promise<void> {
  await write([orm.update(diaryEntries).set(entry).where(eq(diaryEntries.id, entry.id))]);
}

export async function deleteEntries({ orm, write }: UserDatabase, entries: DiaryEntry[]): Promise<void> {
  const ids = entries.map((entry) => entry.id);
  await write([orm.delete(diaryEntries).where(inArray(diaryEntries.id, ids))]);
}
