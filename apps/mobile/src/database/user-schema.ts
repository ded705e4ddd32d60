import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables describe the result of migrations.ts; change both together.

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

export const favorites = sqliteTable(
  'favorites',
  {
    kind: text('kind', { enum: ['hall', 'item', 'building'] }).notNull(),
    targetId: text('target_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.targetId] })],
);

export const diaryEntries = sqliteTable('diary_entries', {
  id: text('id').primaryKey(),
  /** The device's local date when the food was eaten, "YYYY-MM-DD". */
  date: text('date').notNull(),
  meal: text('meal', { enum: ['breakfast', 'lunch', 'dinner', 'snack'] }).notNull(),
  servings: real('servings').notNull(),
  /** Null for a custom food. */
  itemId: text('item_id'),
  /** The menu item that a custom food was copied from, and whose allergens it has. */
  copiedItemId: text('copied_item_id'),
  name: text('name').notNull(),
  hallName: text('hall_name'),
  servingText: text('serving_text'),
  calories: real('calories'),
  fatG: real('fat_g'),
  satFatG: real('sat_fat_g'),
  carbsG: real('carbs_g'),
  sugarG: real('sugar_g'),
  proteinG: real('protein_g'),
  sodiumMg: real('sodium_mg'),
  createdAtMs: integer('created_at_ms').notNull(),
  updatedAtMs: integer('updated_at_ms').notNull(),
});

/** A goal applies from its `startDate` until the next goal's. */
export const goals = sqliteTable('goals', {
  startDate: text('start_date').primaryKey(),
  calories: integer('calories').notNull(),
  proteinG: integer('protein_g'),
  carbsG: integer('carbs_g'),
  fatG: integer('fat_g'),
});
