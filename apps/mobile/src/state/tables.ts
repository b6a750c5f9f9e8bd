import type {
  Asset,
  Procedure,
  RemoteLog,
  RemoteRun,
  RemoteWorkOrder,
  Site,
} from '@gaugewalk/domain';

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
export type Tables = { [Name in TableName]: Table<RowsByTable[Name]> };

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

export function getRecordTable<Type extends RecordType>(
  tables: Pick<Tables, (typeof RECORD_TABLE_NAMES)[RecordType]>,
  type: Type,
): Table<LocalRecord<Type>> {
  return tables[RECORD_TABLE_NAMES[type]] as Table<LocalRecord<Type>>;
}

/** `row` is null to delete. */
export interface RowChange {
  table: TableName;
  key: string;
  row: RowsByTable[TableName] | null;
}

/** Copies each changed table once, and keeps the identity of every other table and row. */
export function applyRowChanges<State extends Tables>(
  state: State,
  changes: readonly RowChange[],
): State {
  const changedTables: Partial<Record<TableName, Record<string, object>>> = {};
  for (const { table, key, row } of changes) {
    const rows = (changedTables[table] ??= { ...state[table] });
    if (row === null) delete rows[key];
    else rows[key] = row;
  }
  return { ...state, ...changedTables };
}
