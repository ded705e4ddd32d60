import { and, eq, sql } from 'drizzle-orm';
import type { UserDatabase } from '../../database/user-database';
import { favorites } from '../../database/user-schema';

export type Favorite = typeof favorites.$inferSelect;
export type FavoriteKind = Favorite['kind'];

export const FAVORITE_KINDS = favorites.kind.enumValues;

export function getFavoriteKey({ kind, targetId }: Favorite): string {
  return `${kind}:${targetId}`;
}

/** Returns the favorites in the order in which they were added. */
export async function readFavorites({ orm }: UserDatabase): Promise<Favorite[]> {
  return orm
    .select()
    .from(favorites)
    .orderBy(sql`rowid`);
}

export async function readFavoriteIds(database: UserDatabase, kind: FavoriteKind): Promise<string[]> {
  const allFavorites = await readFavorites(database);
  return allFavorites.filter((favorite) => favorite.kind === kind).map((favorite) => favorite.targetId);
}

export async function addFavorite({ orm, write }: UserDatabase, favorite: Favorite): Promise<void> {
  await write([orm.insert(favorites).values(favorite).onConflictDoNothing()]);
}

export async function removeFavorite({ orm, write }: UserDatabase, { kind, targetId }: Favorite): Promise<void> {
  await write([orm.delete(favorites).where(and(eq(favorites.kind, kind), eq(favorites.targetId, targetId)))]);
}
