import { ALLERGENS, DIET_TAGS } from '@campus-helper/core/content/schema';
import { z } from 'zod';
import type { UserDatabase } from '../../database/user-database';
import { settings } from '../../database/user-schema';

/** Each setting is one row. `catch` gives the default of a setting that has never been changed. */
export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  units: z.enum(['imperial', 'metric']).catch('imperial'),
  tempUnit: z.enum(['F', 'C']).catch('F'),
  requiredDietTags: z.array(z.enum(DIET_TAGS)).catch([]),
  excludedAllergens: z.array(z.enum(ALLERGENS)).catch([]),
  avoidStairs: z.boolean().catch(false),
  isOfflineMapEnabled: z.boolean().catch(false),
  recentBuildingIds: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export async function readSettings({ orm }: UserDatabase): Promise<Settings> {
  const rows = await orm.select().from(settings);
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export function buildSettingsQueries({ orm }: UserDatabase, changes: Partial<Settings>) {
  return Object.entries(changes).map(([key, value]) =>
    orm.insert(settings).values({ key, value }).onConflictDoUpdate({ target: settings.key, set: { value } }),
  );
}

export async function writeSettings(database: UserDatabase, changes: Partial<Settings>): Promise<void> {
  await database.write(buildSettingsQueries(database, changes));
}
