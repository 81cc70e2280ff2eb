import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

export const photos = sqliteTable(
  'photos',
  {
    ...syncColumns,
    recordId: text('record_id').notNull(),
    position: integer('position').notNull(),
    remoteKey: text('remote_key'),
  },
  (table) => [index('photos_by_record').on(table.recordId)],
);
