import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The unsaved content of a form, kept in case the process is killed. Not synced. */
export const drafts = sqliteTable('drafts', {
  key: text('key').primaryKey(),
  content: text('content', { mode: 'json' }).notNull(),
});
