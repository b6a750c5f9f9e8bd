import type { NoteParentType, PhotoParentType } from '@gaugewalk/domain';
import type { ReviewNote } from '@gaugewalk/domain/console/review';
import { type SQL, sql } from 'drizzle-orm';

import { notes } from '../../database/schema';
import { formatIsoTimestamp } from '../../database/schema/columns';
import { RECORD_TABLES } from './tables';

/** Matches the rows of `tableName` that the author attached to the enclosing query's record. */
function matchParent(tableName: string, parentType: NoteParentType | PhotoParentType): SQL {
  const table = sql.identifier(tableName);
  const parent = RECORD_TABLES[parentType];
  return sql`${table}.parent_id = ${parent}.id and ${table}.user_id = ${parent}.user_id
    and ${table}.parent_type = ${parentType}`;
}

/** Selects the photo ids of the enclosing query's record, in order of arrival. */
export function selectPhotoIds(parentType: PhotoParentType): SQL<string[]> {
  return sql`to_json(array(
    select id from photos where ${matchParent('photos', parentType)} order by received_at, id))`;
}

/** Selects the notes of the enclosing query's record, oldest first. */
export function selectNotes(parentType: NoteParentType): SQL<ReviewNote[]> {
  return sql`to_json(array(
    select json_build_object(
      'id', id,
      'text', text,
      'created_at', ${formatIsoTimestamp(notes.created_at)},
      'photo_count', photo_count,
      'photo_ids', ${selectPhotoIds('note')})
    from notes where ${matchParent('notes', parentType)} order by created_at, id))`;
}
