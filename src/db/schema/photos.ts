import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

export const photos = sqliteTable(
  'photos',
  {
    ...syncColumns,
    recordId: text('record_id').notNull(),
    position: integer('position').notNull(),
    /** Null until a phone has uploaded the file. The server's key is the photo's id. */
    remoteKey: text('remote_key'),
  },
  (table) => [
    index('photos_by_record').on(table.recordId),
    index('deleted_photos')
      .on(table.id)
      .where(sql`deleted_at is not null`),
  ],
);

/** One row for each photo file on this phone, inserted before the file is written. Not synced. */
export const localPhotos = sqliteTable(
  'local_photos',
  {
    photoId: text('photo_id').primaryKey(),
    /** A `staged` file belongs to a form or an import that has not been saved yet. */
    state: text('state', { enum: ['staged', 'pending', 'uploaded', 'failed'] }).notNull(),
    /** Set while `state` is `failed`. */
    failure: text('failure', { enum: ['connection', 'quota', 'refused', 'fileMissing'] }),
  },
  (table) => [index('local_photos_by_state').on(table.state)],
);

/** Photos whose files this phone has yet to delete from the server. Not synced. */
export const remotePhotoDeletions = sqliteTable('remote_photo_deletions', {
  photoId: text('photo_id').primaryKey(),
});
