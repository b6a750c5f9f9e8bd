import { HISTORY_RESULTS_PER_TASK, type HistoryItem } from '@gaugewalk/domain';

import type { SqlValue } from '../device/database';
import type { Connection } from './connection';

/** The site's latest results for each task. Queries answer newest first. */
export interface HistoryCache {
  getByTaskIds(taskIds: readonly string[]): Promise<HistoryItem[]>;
  /** Both bounds are inclusive UTC timestamps. */
  getByTimeRange(from: string, to: string): Promise<HistoryItem[]>;
  update(items: readonly HistoryItem[], deletedIds: readonly string[]): Promise<void>;
}

// A list is bound as one JSON parameter, so a page costs at most three statements whatever its size.
const INSERT_ITEMS = `
  INSERT OR REPLACE INTO history
  SELECT value ->> 'id', value ->> 'task_id', value ->> 'recorded_at', value FROM json_each(?)`;

// Deletions are rare, so they scan the primary key rather than have an index of their own.
const DELETE_ITEMS = `
  DELETE FROM history WHERE rowid IN (
    SELECT rowid FROM history WHERE id IN (SELECT value FROM json_each(?))
  )`;

// The first term lets the query use `history_date`.
const IS_IN_TIME_RANGE = `
  substr(recorded_at, 1, 10) BETWEEN substr(?, 1, 10) AND substr(?, 1, 10)
  AND recorded_at BETWEEN ? AND ?`;

const DELETE_OLDEST_ITEMS = `
  DELETE FROM history WHERE rowid IN (
    SELECT row_id FROM (
      SELECT rowid AS row_id,
        row_number() OVER (PARTITION BY task_id ORDER BY recorded_at DESC) AS position
      FROM history WHERE task_id IN (SELECT value FROM json_each(?))
    ) WHERE position > ${HISTORY_RESULTS_PER_TASK}
  )`;

export function createHistoryCache(connection: Connection): HistoryCache {
  async function getItems(condition: string, parameters: SqlValue[]): Promise<HistoryItem[]> {
    const rows = await connection.query<{ json: string }>(
      `SELECT json FROM history WHERE ${condition} AND json_valid(json)
       ORDER BY recorded_at DESC, id`,
      parameters,
    );
    return rows.map((row) => JSON.parse(row.json) as HistoryItem);
  }

  return {
    getByTaskIds: (taskIds) =>
      getItems('task_id IN (SELECT value FROM json_each(?))', [JSON.stringify(taskIds)]),
    getByTimeRange: (from, to) => getItems(IS_IN_TIME_RANGE, [from, to, from, to]),
    update: (items, deletedIds) =>
      connection.runTransaction(async (database) => {
        const taskIds = [...new Set(items.map((item) => item.task_id))];
        await database.runAsync(INSERT_ITEMS, [JSON.stringify(items)]);
        if (deletedIds.length > 0)
          await database.runAsync(DELETE_ITEMS, [JSON.stringify(deletedIds)]);
        await database.runAsync(DELETE_OLDEST_ITEMS, [JSON.stringify(taskIds)]);
      }),
  };
}
