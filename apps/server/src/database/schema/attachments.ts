import type { NoteParentType, PhotoParentType } from '@gaugewalk/domain';
import { customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp, TRANSACTION_TIME, uploadedRecordColumns } from './columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const notes = pgTable(
  'notes',
  {
    ...uploadedRecordColumns,
    parent_type: text().$type<NoteParentType>().notNull(),
    parent_id: uuid().notNull(),
    text: text().notNull(),
    created_at: isoTimestamp().notNull(),
    photo_count: integer().notNull().default(0),
  },
  (table) => [index('notes_parent').on(table.parent_id)],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    site_id: uuid().notNull(),
    user_id: uuid().notNull(),
    parent_type: text().$type<PhotoParentType>().notNull(),
    parent_id: uuid().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    content: bytea().notNull(),
    thumbnail: bytea().notNull(),
    received_at: isoTimestamp().notNull().default(TRANSACTION_TIME),
  },
  (table) => [index('photos_parent').on(table.parent_id)],
);
