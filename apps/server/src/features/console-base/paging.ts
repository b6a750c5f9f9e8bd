import type { Page } from '@gaugewalk/domain/console/paging';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

import { decodeCursor, encodeCursor } from '../../http/cursor';

export const PAGE_SIZE = 50;

/** A sort order. Its keys must be non-null, unique together, and match an index. */
export interface Keyset<Field extends string> {
  direction: 'asc' | 'desc';
  /** `field` is the selected row's property for `column`; `schema` validates it in a cursor. */
  keys: readonly { column: SQLWrapper; field: Field; schema: z.ZodType }[];
}

interface PageClauses {
  /** The condition for rows after the cursor; undefined on the first page. */
  afterCursor: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/** Fetches the page after `cursor`. `selectRows` applies the given clauses to its query. */
export async function fetchPage<Field extends string, Row extends Record<Field, unknown>>(
  keyset: Keyset<Field>,
  cursor: string | undefined,
  selectRows: (clauses: PageClauses) => PromiseLike<Row[]>,
  pageSize = PAGE_SIZE,
): Promise<Page<Row>> {
  const sortColumn = keyset.direction === 'asc' ? asc : desc;
  const rows = await selectRows({
    afterCursor: cursor ? buildCursorCondition(keyset, cursor) : undefined,
    orderBy: keyset.keys.map((key) => sortColumn(key.column)),
    limit: pageSize + 1,
  });

  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, next_cursor: null };
  const values = keyset.keys.map((key) => lastItem[key.field]);
  return { items, next_cursor: encodeCursor(values) };
}

/** Yields the items of each page. Every page is its own query, so no transaction stays open. */
export async function* iteratePages<Item>(
  getPage: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await getPage(cursor);
    yield page.items;
    cursor = page.next_cursor ?? undefined;
  } while (cursor !== undefined);
}

function buildCursorCondition({ keys, direction }: Keyset<string>, cursor: string): SQL {
  const columns = keys.map((key) => key.column);
  const keySchemas = keys.map((key) => key.schema) as [z.ZodType, ...z.ZodType[]];
  const values = decodeCursor(z.tuple(keySchemas), cursor);
  // Drizzle renders an array as a parenthesised list, which makes this a row comparison.
  return direction === 'asc' ? sql`${columns} > ${values}` : sql`${columns} < ${values}`;
}
