import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

/** Holds at most one row. */
export const preferences = sqliteTable('preferences', {
  ...syncColumns,
  currency: text('currency').notNull(),
});
