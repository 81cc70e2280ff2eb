import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last answer from billing. Holds at most one row, since a database belongs to one account. */
export const entitlement = sqliteTable('entitlement', {
  isPro: integer('is_pro', { mode: 'boolean' }).notNull(),
  expiresAt: text('expires_at'),
  lastVerifiedAt: text('last_verified_at').notNull(),
});
