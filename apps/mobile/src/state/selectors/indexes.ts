import { groupByKey, type Procedure, type ProcedureNode, type Task } from '@gaugewalk/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RecordType } from '../../api/sync-api';
import { isUnsynced, type Note, type Photo, type SyncFields } from '../records';
import {
  listPartitions,
  listRows,
  type LocalRecord,
  type RecordTables,
  type Table,
} from '../tables';

// Each index is computed once for a given table object, and is collected with it.

export const NO_ROWS: never[] = [];

/** Compares UTC timestamps, which sort as strings. */
export function compareTimestamps(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Merges by id. A local row replaces its remote copy, and a deleted record is left out. */
export function mergeById<Row extends { id: string }>(
  remoteRows: readonly Row[],
  localRows: readonly Row[],
  deletions: Table<unknown>,
): Row[] {
  const rowsById = new Map([...remoteRows, ...localRows].map((row) => [row.id, row]));
  return [...rowsById.values()].filter((row) => !(row.id in deletions));
}

const indexNotesByParentId = weakMapMemoize((notes: Table<Note>) =>
  groupByKey(listRows(notes), (note) => note.parent_id),
);

const indexPhotosByParentId = weakMapMemoize((photos: Table<Photo>) =>
  groupByKey(
    Object.values(photos).sort((first, second) => first.order - second.order),
    (photo) => photo.parent_id,
  ),
);

export const indexTasksById = weakMapMemoize(
  (procedure: Procedure): Map<string, { node: ProcedureNode; task: Task }> =>
    new Map(procedure.nodes.flatMap((node) => node.tasks.map((task) => [task.id, { node, task }]))),
);

export const getUnsyncedRows = weakMapMemoize(<Row extends SyncFields>(table: Table<Row>): Row[] =>
  listRows(table).filter(isUnsynced),
);

export function listUnsyncedRecords(tables: RecordTables, type: RecordType): LocalRecord[] {
  return listPartitions(tables, type).flatMap((partition) => getUnsyncedRows(partition));
}

export function getNotes(notes: Table<Note>, parentId: string): Note[] {
  return indexNotesByParentId(notes).get(parentId) ?? NO_ROWS;
}

export function getPhotos(photos: Table<Photo>, parentId: string): Photo[] {
  return indexPhotosByParentId(photos).get(parentId) ?? NO_ROWS;
}

export function selectId(_state: unknown, id: string): string {
  return id;
}
