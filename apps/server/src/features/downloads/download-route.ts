import {
  type PageQuery,
  pageQuerySchema,
  pageSchema,
  type Tombstone,
  tombstoneSchema,
} from '@gaugewalk/domain';
import { subMilliseconds } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { type Database, getOnlyRow, MAX_COMMIT_DELAY_MS } from '../../database/database';
import { users } from '../../database/schema';
import { decodeCursor, encodeCursor } from '../../http/cursor';
import { ERROR_RESPONSES } from '../../http/schemas';
import { type Cursor, cursorSchema, type Position } from './cursor';

export interface PageRequest {
  database: Database;
  siteId: string;
  now: Date;
  /** Undefined on a first download. */
  since?: string;
  position?: Position;
}

export interface PageContent<Item> {
  items: (Item | Tombstone)[];
  /** Undefined on the last page. */
  nextPosition?: Position;
}

interface DownloadRoute<Item> {
  path: string;
  summary: string;
  itemSchema: z.ZodType<Item>;
  getPage: (request: PageRequest) => Promise<PageContent<Item>>;
}

export function addDownloadRoute<Item>(
  server: FastifyInstance,
  { path, summary, itemSchema, getPage }: DownloadRoute<Item>,
): void {
  const responseSchema = pageSchema.extend({
    items: z.array(z.union([itemSchema, tombstoneSchema])),
  });
  server.get<{ Querystring: PageQuery }>(
    path,
    {
      schema: {
        summary,
        querystring: pageQuerySchema,
        response: { 200: responseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ author, query }) => {
      const { database } = server;
      const now = server.clock.now();
      const cursor: Cursor = query.cursor
        ? decodeCursor(cursorSchema, query.cursor)
        : { since: query.since, next_since: await startDownload(database, author.id, now) };

      const { items, nextPosition } = await getPage({
        database,
        siteId: author.site_id,
        now,
        since: cursor.since,
        position: cursor.position,
      });
      const next_cursor = nextPosition ? encodeCursor({ ...cursor, position: nextPosition }) : null;
      return { items, next_cursor, next_since: cursor.next_since };
    },
  );
}

/**
 * Records the user's last sync and returns `next_since`: the database's time, less the longest
 * time that a transaction which is open now can still take to commit.
 */
async function startDownload(database: Database, userId: string, now: Date): Promise<string> {
  const rows = await database
    .update(users)
    .set({ last_sync_at: now.toISOString() })
    .where(eq(users.id, userId))
    .returning({ databaseTime: sql<string>`now()` });
  return subMilliseconds(
    new Date(getOnlyRow(rows).databaseTime),
    MAX_COMMIT_DELAY_MS,
  ).toISOString();
}
