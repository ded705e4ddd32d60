import { ALLERGENS, DIET_TAGS } from '@campus-helper/core/content/schema';
import { z } from 'zod';
import type { PickedFile } from '../../adapters/file-sharing';
import { FAVORITE_KINDS, getFavoriteKey } from '../favorites/favorites-repository';
import type { Backup } from './backup-repository';
import { MAX_SERVINGS, MIN_SERVINGS, SERVINGS_STEP } from './entry';
import { calorieGoalSchema, macronutrientGoalSchema } from './form-schemas';
import { MEALS } from './meals';

const BACKUP_FORMAT = 'campus-helper-diary';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_SIZE_MB = 20;

export type BackupProblem =
  | { kind: 'too-large' | 'unreadable' | 'empty' | 'incomplete' | 'foreign' | 'newer-version' | 'invalid-content' }
  /** `index` counts from 0. */
  | { kind: 'invalid-record'; list: 'entries' | 'goals' | 'favorites'; index: number };

export type BackupReadResult = { kind: 'valid'; data: Backup } | BackupProblem;

const nutrientSchema = z.number().nonnegative().nullable();

const entrySchema = z.object({
  id: z.string().min(1),
  date: z.iso.date(),
  meal: z.enum(MEALS),
  servings: z.number().min(MIN_SERVINGS).max(MAX_SERVINGS).multipleOf(SERVINGS_STEP),
  itemId: z.string().nullable(),
  copiedItemId: z.string().nullable(),
  name: z.string().min(1),
  hallName: z.string().nullable(),
  servingText: z.string().nullable(),
  calories: nutrientSchema,
  fatG: nutrientSchema,
  satFatG: nutrientSchema,
  carbsG: nutrientSchema,
  sugarG: nutrientSchema,
  proteinG: nutrientSchema,
  sodiumMg: nutrientSchema,
  createdAtMs: z.int(),
  updatedAtMs: z.int(),
});

const goalSchema = z.object({
  startDate: z.iso.date(),
  calories: calorieGoalSchema,
  proteinG: macronutrientGoalSchema.nullable(),
  carbsG: macronutrientGoalSchema.nullable(),
  fatG: macronutrientGoalSchema.nullable(),
});

const favoriteSchema = z.object({ kind: z.enum(FAVORITE_KINDS), targetId: z.string().min(1) });

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().catch(0) });

// The records are validated one by one, and a filter's length first, so that a large invalid file stops early.
const bodySchema = z.object({
  version: z.literal(BACKUP_VERSION),
  entries: z.array(z.unknown()),
  goals: z.array(z.unknown()),
  favorites: z.array(z.unknown()),
  dietFilter: z.object({
    requiredDietTags: z
      .array(z.unknown())
      .max(DIET_TAGS.length)
      .pipe(z.array(z.enum(DIET_TAGS))),
    excludedAllergens: z
      .array(z.unknown())
      .max(ALLERGENS.length)
      .pipe(z.array(z.enum(ALLERGENS))),
  }),
});

/** The text is ASCII, so a backup survives an editor or a mail client that changes its encoding. */
export function formatBackup(data: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...data }).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the records, or the index of the first one that is invalid or repeats a key. */
function parseRecords<Row>(values: unknown[], schema: z.ZodType<Row>, getKey: (record: Row) => string): Row[] | number {
  const compiledSchema = z.compile(schema);
  const recordsByKey = new Map<string, Row>();
  for (const value of values) {
    const { success, data } = compiledSchema.safeParse(value);
    if (!success || recordsByKey.has(getKey(data))) return recordsByKey.size;
    recordsByKey.set(getKey(data), data);
  }
  return [...recordsByKey.values()];
}

function validateBackup(json: unknown): BackupReadResult {
  const header = headerSchema.safeParse(json).data;
  if (!header) return { kind: 'foreign' };
  if (header.version > BACKUP_VERSION) return { kind: 'newer-version' };
  const body = bodySchema.safeParse(json).data;
  if (!body) return { kind: 'invalid-content' };

  const entries = parseRecords(body.entries, entrySchema, (entry) => entry.id);
  if (typeof entries === 'number') return { kind: 'invalid-record', list: 'entries', index: entries };
  const goals = parseRecords(body.goals, goalSchema, (goal) => goal.startDate);
  if (typeof goals === 'number') return { kind: 'invalid-record', list: 'goals', index: goals };
  const favorites = parseRecords(body.favorites, favoriteSchema, getFavoriteKey);
  if (typeof favorites === 'number') return { kind: 'invalid-record', list: 'favorites', index: favorites };
  return { kind: 'valid', data: { entries, goals, favorites, dietFilter: body.dietFilter } };
}

export function parseBackup(text: string): BackupReadResult {
  // trim also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return { kind: 'empty' };
  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    return { kind: trimmedText.includes(BACKUP_FORMAT) ? 'incomplete' : 'foreign' };
  }
  return validateBackup(json);
}

export async function readBackupFile(file: PickedFile): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * 1024 * 1024) return { kind: 'too-large' };
  return file.readText().then(parseBackup, () => ({ kind: 'unreadable' }));
}
