import type {
  Acknowledgement,
  BatchAcknowledgement,
  Credentials,
  Health,
  LogUpload,
  NoteUpload,
  Page,
  PageQuery,
  PhotoAcknowledgement,
  PhotoUpload,
  ResultBatchItem,
  ResultUpload,
  RunUpload,
  Session,
  Site,
  WorkOrderAcknowledgement,
  WorkOrderUpload,
} from '@gaugewalk/domain';

import type { UploadFile } from '../device/photos';

export type RecordType = 'photo' | 'note' | 'result' | 'log' | 'work_order' | 'run';
export type DownloadResource =
  'procedures' | 'assets' | 'work-orders' | 'logs' | 'runs' | 'history';
export type PhotoSize = 'thumbnail' | 'full';

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Every request resolves to a validated response or rejects with a `SyncApiError`. */
export interface SyncApi {
  getHealth(): Promise<Health>;
  logIn(credentials: Credentials): Promise<Session>;
  logOut(): Promise<void>;
  getSite(): Promise<Site>;
  getPage(resource: DownloadResource, query: PageQuery): Promise<Page>;
  putPhoto(id: string, photo: PhotoUpload, file: UploadFile): Promise<PhotoAcknowledgement>;
  putNote(id: string, note: NoteUpload): Promise<Acknowledgement>;
  putResult(id: string, result: ResultUpload): Promise<Acknowledgement>;
  putResults(items: ResultBatchItem[]): Promise<BatchAcknowledgement>;
  putLog(id: string, log: LogUpload): Promise<Acknowledgement>;
  putWorkOrder(id: string, workOrder: WorkOrderUpload): Promise<WorkOrderAcknowledgement>;
  putRun(id: string, run: RunUpload): Promise<Acknowledgement>;
  deleteRecord(type: RecordType, id: string): Promise<void>;
  getPhotoSource(id: string, size: PhotoSize): PhotoSource;
}

export interface ServerConnection {
  /** Has no trailing slash. */
  serverUrl: string;
  token: string | null;
  /** Aborts every request in flight. */
  signal?: AbortSignal;
}

export type CreateSyncApi = (connection: ServerConnection) => SyncApi;

/**
 * - `network`, `timeout`: no response.
 * - `malformed_response`: a 2xx whose body is not the expected one, such as a proxy's page.
 * - `unauthorized`: a 401.
 * - `rejected`: any other status.
 */
type SyncApiErrorKind = 'network' | 'timeout' | 'malformed_response' | 'unauthorized' | 'rejected';

const DEFAULT_MESSAGES: Record<SyncApiErrorKind, string> = {
  network: 'No connection to the server.',
  timeout: 'The server took too long to answer.',
  malformed_response:
    'The answer did not come from the Gaugewalk server. This network may need you to sign in.',
  unauthorized: 'Your session has expired. Sign in again.',
  rejected: 'The server had a problem. Try again in a moment.',
};

/** False for the messages that the app supplies when a failed request has none. */
export function isServerMessage(message: string): boolean {
  return !Object.values(DEFAULT_MESSAGES).includes(message);
}

/** `message` is shown to the operator. */
export class SyncApiError extends Error {
  readonly kind: SyncApiErrorKind;
  readonly status: number | null;

  constructor(kind: SyncApiErrorKind, response: { status?: number; message?: string } = {}) {
    super(response.message ?? DEFAULT_MESSAGES[kind]);
    this.name = 'SyncApiError';
    this.kind = kind;
    this.status = response.status ?? null;
  }

  /** True when the request may not have reached the server. */
  get isTransportFailure(): boolean {
    return this.kind !== 'rejected' && this.kind !== 'unauthorized';
  }
}
