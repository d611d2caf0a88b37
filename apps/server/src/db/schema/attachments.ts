import type { ImageMediaType } from '@pennant/shared';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The image itself is a file under the data directory. */
export const attachments = sqliteTable('attachments', {
  id: text('id').primaryKey(),
  mediaType: text('media_type').$type<ImageMediaType>().notNull(),
});
