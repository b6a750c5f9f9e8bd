import {
  groupByKey,
  type Asset,
  type Procedure,
  type RemoteLog,
  type RemoteRun,
  type RemoteWorkOrder,
  type Site,
} from '@gaugewalk/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RecordType } from '../api/sync-api';
import type {
  Deletion,
  Draft,
  LogEntry,
  MissingPhoto,
  Note,
  Photo,
  Run,
  RunPosition,
  TaskInput,
  TaskResult,
  WorkOrder,
} from './records';

export interface SyncMetadata {
  /** The end of the latest pass in which upload and download both succeeded. */
  last_sync_at: string | null;
  last_upload_at: string | null;
  last_download_at: string | null;
  /** Automatic passes download procedures and history only once the operator has asked for them. */
  has_requested_download: boolean;
  is_session_expired: boolean;
  /** The number of quarantined rows when the downloads last restarted to replace them. */
  handled_quarantined_count: number;
}

export interface DownloadCursor {
  since: string | null;
  /** Set between the pages of a download, so that an interrupted one resumes. */
  next_page: { cursor: string; next_since: string; has_invalid_item: boolean } | null;
}

/** The durable state. A table is keyed by record id unless its comment says otherwise. */
export interface RowsByTable {
  runs: Run;
  results: TaskResult;
  notes: Note;
  photos: Photo;
  logs: LogEntry;
  workOrders: WorkOrder;
  deletions: Deletion;
  missingPhotos: MissingPhoto;
  drafts: Draft;
  /** Keyed by `getTaskInputKey`. */
  taskInputs: TaskInput;
  /** Keyed by run id. */
  runPositions: RunPosition;

  sites: Site;
  /** Keyed by `getProcedureKey`. */
  procedures: Procedure;
  assets: Asset;
  remoteRuns: RemoteRun;
  remoteLogs: RemoteLog;
  remoteWorkOrders: RemoteWorkOrder;
  /** Keyed by `DownloadResource`. */
  downloadCursors: DownloadCursor;
  /** Has the one key `sync`. */
  metadata: SyncMetadata;
}

export type TableName = keyof RowsByTable;
export type Table<Row> = Readonly<Record<string, Row>>;
export type Tables = { [Name in Exclude<TableName, 'results'>]: Table<RowsByTable[Name]> } & {
  /** Partitioned by run id, so that saving a result copies one run rather than 30 days of them. */
  results: Table<Table<TaskResult>>;
};

export const PARTITION_FIELDS = { results: 'run_id' } as const;

export const EMPTY_TABLES: Tables = {
  runs: {},
  results: {},
  notes: {},
  photos: {},
  logs: {},
  workOrders: {},
  deletions: {},
  missingPhotos: {},
  drafts: {},
  taskInputs: {},
  runPositions: {},
  sites: {},
  procedures: {},
  assets: {},
  remoteRuns: {},
  remoteLogs: {},
  remoteWorkOrders: {},
  downloadCursors: {},
  metadata: {},
};

export const RECORD_TABLE_NAMES = {
  photo: 'photos',
  note: 'notes',
  result: 'results',
  log: 'logs',
  work_order: 'workOrders',
  run: 'runs',
} as const satisfies Record<RecordType, TableName>;

export type LocalRecord<Type extends RecordType = RecordType> =
  RowsByTable[(typeof RECORD_TABLE_NAMES)[Type]];

/** In upload order. */
export const RECORD_TYPES = Object.keys(RECORD_TABLE_NAMES) as RecordType[];

/** Enumerating a large object is slow, so the readers of one table share the list. */
export const listRows = weakMapMemoize(<Row>(table: Table<Row>): readonly Row[] =>
  Object.values(table),
);

/** Searches the runs from the latest. With the run id at hand, index `results` instead. */
export function findResult(
  { results }: Pick<Tables, 'results'>,
  id: string,
): TaskResult | undefined {
  return listRows(results).findLast((runResults) => id in runResults)?.[id];
}

export function getRow(tables: Tables, table: TableName, key: string): RowChange['row'] {
  return (table === 'results' ? findResult(tables, key) : tables[table][key]) ?? null;
}

export type RecordTables = Pick<Tables, (typeof RECORD_TABLE_NAMES)[RecordType]>;

export function getRecord<Type extends RecordType>(
  tables: Tables,
  type: Type,
  id: string,
): LocalRecord<Type> | undefined {
  return (getRow(tables, RECORD_TABLE_NAMES[type], id) ?? undefined) as
    LocalRecord<Type> | undefined;
}

/** The results of each run, or the one table that holds the records of any other type. */
export function listPartitions(
  tables: RecordTables,
  type: RecordType,
): readonly Table<LocalRecord>[] {
  return type === 'result' ? listRows(tables.results) : [tables[RECORD_TABLE_NAMES[type]]];
}

export function listRecords<Type extends RecordType>(
  tables: RecordTables,
  type: Type,
): LocalRecord<Type>[] {
  return listPartitions(tables, type).flatMap((partition) =>
    listRows(partition),
  ) as LocalRecord<Type>[];
}

/** `row` is null to delete. */
export interface RowChange {
  table: TableName;
  key: string;
  row: RowsByTable[TableName] | null;
}

/** Copies each changed table and partition once, and keeps the identity of everything else. */
export function applyRowChanges<State extends Tables>(
  state: State,
  changes: readonly RowChange[],
): State {
  const changedTables: Partial<Record<TableName, object>> = {};
  for (const [name, tableChanges] of groupByKey(changes, (change) => change.table)) {
    const table = name as TableName;
    changedTables[table] =
      table === 'results'
        ? applyResultChanges(state, tableChanges)
        : applyTableChanges(state[table], tableChanges);
  }
  return { ...state, ...changedTables };
}

function applyTableChanges(table: Table<object>, changes: readonly RowChange[]): Table<object> {
  const rows = { ...table };
  for (const { key, row } of changes) {
    if (row === null) delete rows[key];
    else rows[key] = row;
  }
  return rows;
}

function applyResultChanges(state: Tables, changes: readonly RowChange[]): Table<Table<object>> {
  const getRunId = ({ key, row }: RowChange): string =>
    ((row as TaskResult | null) ?? findResult(state, key))?.run_id ?? '';

  const partitions: Record<string, Table<object>> = { ...state.results };
  for (const [runId, runChanges] of groupByKey(changes, getRunId)) {
    const partition = applyTableChanges(partitions[runId] ?? {}, runChanges);
    if (listRows(partition).length === 0) delete partitions[runId];
    else partitions[runId] = partition;
  }
  return partitions;
}
