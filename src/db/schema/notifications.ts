import { sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { AttentionStatus } from '../../domain/itemHealth';

/** The in-app list of alerts. Not synced: each phone derives its own from the ledger. */
export const notifications = sqliteTable(
  'notifications',
  {
    id: text('id').primaryKey(),
    vehicleId: text('vehicle_id').notNull(),
    itemKey: text('item_key').notNull(),
    kind: text('kind').$type<AttentionStatus>().notNull(),
    cycleId: text('cycle_id').notNull(),
    createdAt: text('created_at').notNull(),
    readAt: text('read_at'),
  },
  (table) => [
    uniqueIndex('notifications_by_alert').on(
      table.vehicleId,
      table.itemKey,
      table.kind,
      table.cycleId,
    ),
  ],
);

/** The alerts that the operating system was asked to show on `date`. */
export const scheduledAlerts = sqliteTable('scheduled_alerts', {
  key: text('key').primaryKey(),
  date: text('date').notNull(),
});

/** Holds one row from the stale-odometer prompt until no odometer is stale. */
export const odometerPrompt = sqliteTable('odometer_prompt', {
  createdAt: text('created_at').notNull(),
});
