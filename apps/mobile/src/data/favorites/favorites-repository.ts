import { and, eq, sql } from 'drizzle-orm';
import type { UserDatabase } from '../../database/user-database';
import { favorites } from '../../database/user-schema';

export type Favorite = typeof favorites.$inferSelect;
export type FavoriteKind = Favorite['kind'];

/** Returns the ids in the order in which they were added. */
export async function readFavoriteIds({ orm }: UserDatabase, kind: FavoriteKind): Promise<string[]> {
  const rows = await orm
    .select()
    .from(favorites)
    .where(eq(favorites.kind, kind))
    .orderBy(sql`rowid`);
  return rows.map((row) => row.targetId);
}

export async function addFavorite({ orm, write }: UserDatabase, favorite: Favorite): Promise<void> {
  await write([orm.insert(favorites).values(favorite).onConflictDoNothing()]);
}

export async function removeFavorite({ orm, write }: UserDatabase, { kind, targetId }: Favorite): Promise<void> {
  await write([orm.delete(favorites).where(and(eq(favorites.kind, kind), eq(favorites.targetId, targetId)))]);
}
