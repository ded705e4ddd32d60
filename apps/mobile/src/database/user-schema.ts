import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
