import { idSchema, timestampSchema } from '@gaugewalk/domain';
import type { Column } from 'drizzle-orm';

import type { Keyset } from './paging';

/** Sorts a table's rows by the timestamp column `field`, newest first. */
export function createNewestFirstKeyset<Field extends string>(
  table: Record<NoInfer<Field> | 'id', Column>,
  field: Field,
): Keyset<Field | 'id'> {
  return {
    direction: 'desc',
    keys: [
      { column: table[field], field, schema: timestampSchema },
      { column: table.id, field: 'id', schema: idSchema },
    ],
  };
}
