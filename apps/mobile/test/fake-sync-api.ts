import {
  logUploadSchema,
  noteUploadSchema,
  photoUploadSchema,
  resultUploadSchema,
  runUploadSchema,
  workOrderUploadSchema,
  type Acknowledgement,
  type BatchAcknowledgement,
  type ResultBatchItem,
} from '@gaugewalk/domain';
import type { z } from 'zod';

import {
  SyncApiError,
  type RecordType,
  type ServerConnection,
  type SyncApi,
} from '../src/api/sync-api';
import { SITE } from './builders';
import {
  createRejection,
  type FakeFault,
  type FakeSyncServer,
  type ServerRecord,
} from './fake-sync-server';

const UPLOAD_SCHEMAS: Record<RecordType, z.ZodObject> = {
  photo: photoUploadSchema,
  note: noteUploadSchema,
  result: resultUploadSchema,
  log: logUploadSchema,
  work_order: workOrderUploadSchema,
  run: runUploadSchema,
};

const FAULT_ERRORS: Record<FakeFault, SyncApiError> = {
  drop_request: new SyncApiError('network'),
  drop_response: new SyncApiError('network'),
  timeout: new SyncApiError('timeout'),
  proxy_page: new SyncApiError('malformed_response', { status: 200 }),
  server_error: new SyncApiError('rejected', { status: 500 }),
  unauthorized: new SyncApiError('unauthorized', { status: 401 }),
};

/** A client of `FakeSyncServer`. The contract suite keeps it in step with the real client. */
export class FakeSyncApi implements SyncApi {
  private readonly server: FakeSyncServer;
  private readonly connection: ServerConnection;

  constructor(server: FakeSyncServer, connection: ServerConnection) {
    this.server = server;
    this.connection = connection;
  }

  getHealth: SyncApi['getHealth'] = () =>
    this.send('getHealth', undefined, () => ({
      service: 'gaugewalk',
      server_id: this.server.serverId,
    }));

  logIn: SyncApi['logIn'] = (credentials) =>
    this.send('logIn', undefined, () => this.server.logIn(credentials));

  logOut: SyncApi['logOut'] = () =>
    this.send('logOut', undefined, () => this.server.logOut(this.connection.token));

  getSite: SyncApi['getSite'] = () =>
    this.send('getSite', undefined, () => {
      this.server.authorize(this.connection.token);
      return SITE;
    });

  getPage: SyncApi['getPage'] = (resource, query) =>
    this.send('getPage', resource, () => {
      this.server.authorize(this.connection.token);
      return this.server.getPage(resource, query);
    });

  putPhoto: SyncApi['putPhoto'] = (id, photo) =>
    this.send('putPhoto', id, () => {
      this.store('photo', id, photo);
      return { id, remote_key: `photos/${id}` };
    });

  putNote: SyncApi['putNote'] = (id, note) =>
    this.send('putNote', id, () => createAcknowledgement(this.store('note', id, note)));

  putResult: SyncApi['putResult'] = (id, result) =>
    this.send('putResult', id, () => createAcknowledgement(this.store('result', id, result)));

  putResults: SyncApi['putResults'] = (items) =>
    this.send('putResults', undefined, () => {
      this.server.authorize(this.connection.token);
      return { items: items.map((item) => this.storeBatchItem(item)) };
    });

  putLog: SyncApi['putLog'] = (id, log) =>
    this.send('putLog', id, () => createAcknowledgement(this.store('log', id, log)));

  putWorkOrder: SyncApi['putWorkOrder'] = (id, workOrder) =>
    this.send('putWorkOrder', id, () => {
      const record = this.store('work_order', id, workOrder);
      const number = record.work_order_number;
      return {
        ...createAcknowledgement(record),
        work_order_number: typeof number === 'number' ? number : null,
      };
    });

  putRun: SyncApi['putRun'] = (id, run) =>
    this.send('putRun', id, () => createAcknowledgement(this.store('run', id, run)));

  deleteRecord: SyncApi['deleteRecord'] = (type, id) =>
    this.send('deleteRecord', id, () =>
      this.server.deleteRecord(this.server.authorize(this.connection.token), type, id),
    );

  getPhotoSource: SyncApi['getPhotoSource'] = (id, size) => ({
    uri: `${this.connection.serverUrl}/photos/${id}?size=${size}`,
    headers: { Authorization: `Bearer ${this.connection.token}` },
  });

  private store(type: RecordType, id: string, body: object): ServerRecord {
    const user = this.server.authorize(this.connection.token);
    const { data, error } = UPLOAD_SCHEMAS[type].safeParse(body);
    if (error) throw createRejection(400, error.issues[0]?.message ?? error.message);
    return this.server.putRecord(user, type, id, data);
  }

  private storeBatchItem(item: ResultBatchItem): BatchAcknowledgement['items'][number] {
    try {
      return createAcknowledgement(this.store('result', item.id, item));
    } catch (error) {
      if (!(error instanceof SyncApiError)) throw error;
      return { id: item.id, error: { code: 'rejected', message: error.message } };
    }
  }

  private async send<Response>(
    method: keyof SyncApi,
    target: string | undefined,
    handleRequest: () => Response,
  ): Promise<Response> {
    const { serverUrl, signal } = this.connection;
    const token = method === 'getHealth' || method === 'logIn' ? null : this.connection.token;
    if (signal?.aborted) throw FAULT_ERRORS.drop_request;

    let rejectOnAbort = (): void => undefined;
    const fault = await new Promise<FakeFault | void>((resolve, reject) => {
      rejectOnAbort = () => reject(FAULT_ERRORS.drop_request);
      signal?.addEventListener('abort', rejectOnAbort);
      this.server.receiveRequest({ method, target, serverUrl, token }).then(resolve, reject);
    }).finally(() => signal?.removeEventListener('abort', rejectOnAbort));

    if (!fault) return handleRequest();
    if (fault === 'drop_response') handleRequest();
    throw FAULT_ERRORS[fault];
  }
}

function createAcknowledgement({ id, revision }: ServerRecord): Acknowledgement {
  return { id, revision };
}
