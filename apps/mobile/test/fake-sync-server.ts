import {
  MAX_PHOTOS_PER_PARENT,
  type Credentials,
  type Page,
  type PageQuery,
  type Procedure,
  type ReviewStatus,
  type Session,
  type User,
} from '@gaugewalk/domain';

import {
  SyncApiError,
  type DownloadResource,
  type RecordType,
  type SyncApi,
} from '../src/api/sync-api';
import type { Clock } from '../src/device/services';
import { createStableId, OPERATOR, PASSWORD, SECOND_OPERATOR } from './builders';

const SESSION_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

export type FakeFault =
  'drop_request' | 'drop_response' | 'timeout' | 'proxy_page' | 'server_error' | 'unauthorized';

interface FakeRequest {
  method: keyof SyncApi;
  /** The record id or the download resource. */
  target?: string;
  serverUrl: string;
  token: string | null;
}

export type ServerRecord = Record<string, unknown> & {
  id: string;
  revision: number;
  user_id: string;
};

type DownloadItem = { id: string } & Record<string, unknown>;

const RESOURCES_BY_TYPE: Partial<Record<RecordType, DownloadResource>> = {
  result: 'history',
  log: 'logs',
  work_order: 'work-orders',
  run: 'runs',
};

/** The state behind every `FakeSyncApi` of a test, and the controls that inject faults. */
export class FakeSyncServer {
  serverId = createStableId('server');
  isReachable = true;
  pageSize = 100;
  readonly requests: FakeRequest[] = [];
  /** Runs before each request is handled. It can delay the request, or return a fault. */
  intercept: (request: FakeRequest) => FakeFault | void | Promise<FakeFault | void> = () =>
    undefined;

  private readonly clock: Clock;
  private readonly usersByToken = new Map<string, User>();
  private readonly records = new Map<
    string,
    { type: RecordType; content: string; record: ServerRecord }
  >();
  private readonly deletedIds = new Set<string>();
  private readonly rejectionMessages = new Map<string, string>();
  private readonly queuedFaults: { fault: FakeFault; method?: keyof SyncApi }[] = [];
  private readonly downloads = new Map<
    string,
    { resource: DownloadResource; sequence: number; item: DownloadItem }
  >();
  private sequence = 0;
  private workOrderCount = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  publishProcedure(procedure: Procedure): void {
    this.addDownloadItems('procedures', [procedure]);
    this.addDownloadItems('assets', procedure.assets);
  }

  addDownloadItems(resource: DownloadResource, items: readonly { id: string }[]): void {
    for (const item of items) {
      this.downloads.delete(item.id);
      this.downloads.set(item.id, { resource, sequence: ++this.sequence, item });
    }
  }

  reviewWorkOrder(
    id: string,
    review_status: ReviewStatus,
    review_comment: string | null = null,
  ): void {
    const reviewed_at = this.clock.now().toISOString();
    const item = {
      ...this.downloads.get(id)?.item,
      id,
      review_status,
      review_comment,
      reviewed_at,
    };
    this.addDownloadItems('work-orders', [item]);
  }

  rejectRecord(id: string, message: string): void {
    this.rejectionMessages.set(id, message);
  }

  acceptRecord(id: string): void {
    this.rejectionMessages.delete(id);
  }

  expireSessions(): void {
    this.usersByToken.clear();
  }

  /** Without `method`, applies to the next request other than `getHealth`. */
  failNextRequest(fault: FakeFault, method?: keyof SyncApi): void {
    this.queuedFaults.push({ fault, method });
  }

  getRecords(type: RecordType): ServerRecord[] {
    return [...this.records.values()]
      .filter((entry) => entry.type === type)
      .map(({ record }) => record);
  }

  // The methods below serve `FakeSyncApi`.

  async receiveRequest(request: FakeRequest): Promise<FakeFault | void> {
    this.requests.push(request);
    if (!this.isReachable) return 'drop_request';
    const index = this.queuedFaults.findIndex(({ method }) =>
      method ? method === request.method : request.method !== 'getHealth',
    );
    return index === -1 ? this.intercept(request) : this.queuedFaults.splice(index, 1)[0]?.fault;
  }

  logIn({ email, password }: Credentials): Session {
    const user = [OPERATOR, SECOND_OPERATOR].find(
      (user) => user.email === email.trim().toLowerCase(),
    );
    if (!user || password !== PASSWORD) throw new SyncApiError('unauthorized', { status: 401 });

    const token = `fake-token-${++this.sequence}`;
    this.usersByToken.set(token, user);
    const expiresAt = new Date(this.clock.now().getTime() + SESSION_DURATION_MS);
    return { token, user, expires_at: expiresAt.toISOString() };
  }

  logOut(token: string | null): void {
    this.authorize(token);
    this.usersByToken.delete(token ?? '');
  }

  authorize(token: string | null): User {
    const user = this.usersByToken.get(token ?? '');
    if (!user) throw new SyncApiError('unauthorized', { status: 401 });
    return user;
  }

  /** `since` and the cursor both encode a position in the sequence of changes. */
  getPage(resource: DownloadResource, { since, cursor }: PageQuery): Page {
    const startSequence = cursor ? Number(cursor) : since ? Date.parse(since) : 0;
    const entries = [...this.downloads.values()].filter(
      (entry) => entry.resource === resource && entry.sequence > startSequence,
    );
    const pageEntries = entries.slice(0, this.pageSize);
    return {
      items: pageEntries.map(({ item }) => item),
      next_cursor: entries.length > this.pageSize ? String(pageEntries.at(-1)?.sequence) : null,
      next_since: new Date(this.sequence).toISOString(),
    };
  }

  /** Returns the stored record, or only the id and revision when the record was deleted. */
  putRecord(user: User, type: RecordType, id: string, body: Record<string, unknown>): ServerRecord {
    const rejectionMessage = this.rejectionMessages.get(id);
    if (rejectionMessage) throw createRejection(422, rejectionMessage);

    const record: ServerRecord = {
      ...body,
      id,
      revision: Number(body.revision ?? 1),
      user_id: user.id,
    };
    if (this.deletedIds.has(id) || this.deletedIds.has(String(body.parent_id))) return record;

    const stored = this.records.get(id);
    const content = JSON.stringify(body);
    if (stored) {
      if (stored.record.user_id !== user.id)
        throw createRejection(403, 'This belongs to someone else.');
      if (record.revision === stored.record.revision && content !== stored.content) {
        throw createRejection(409, 'The server already has a different copy of this.');
      }
      if (record.revision <= stored.record.revision) return stored.record;
    } else if (
      type === 'photo' &&
      this.getChildren('photo', body.parent_id).length >= MAX_PHOTOS_PER_PARENT
    ) {
      throw createRejection(409, 'This already has 5 photos.');
    }

    if (type === 'work_order') {
      record.work_order_number = stored?.record.work_order_number ?? ++this.workOrderCount;
    }
    this.records.set(id, { type, content, record });
    this.publishRecord(user, id);
    return record;
  }

  deleteRecord(user: User, type: RecordType, id: string): void {
    const record = this.records.get(id)?.record;
    if (record && record.user_id !== user.id)
      throw createRejection(403, 'This belongs to someone else.');

    this.records.delete(id);
    this.deletedIds.add(id);
    for (const childType of ['note', 'photo'] as const) {
      for (const child of this.getChildren(childType, id))
        this.deleteRecord(user, childType, child.id);
    }
    const resource = RESOURCES_BY_TYPE[type];
    const tombstone = { id, deleted_at: this.clock.now().toISOString() };
    if (record && resource) this.addDownloadItems(resource, [tombstone]);
    else if (record) this.publishRecord(user, String(record.parent_id));
  }

  private getChildren(type: 'note' | 'photo', parentId: unknown): ServerRecord[] {
    return this.getRecords(type).filter((record) => record.parent_id === parentId);
  }

  /** Makes the record, or the parent of a note or photo, available for download. */
  private publishRecord(user: User, id: string): void {
    const entry = this.records.get(id);
    if (!entry) return;
    const resource = RESOURCES_BY_TYPE[entry.type];
    if (!resource) return this.publishRecord(user, String(entry.record.parent_id));

    const getPhotoIds = (parentId: string): string[] =>
      this.getChildren('photo', parentId).map((photo) => photo.id);
    // One superset of every download shape: the client's schemas drop the fields of the others.
    const item = {
      unit: null,
      not_applicable: false,
      review_status: 'new',
      review_comment: null,
      reviewed_at: null,
      ...entry.record,
      display_name: user.display_name,
      photo_ids: getPhotoIds(id),
      notes: this.getChildren('note', id).map((note) => ({
        ...note,
        photo_ids: getPhotoIds(note.id),
      })),
    };
    this.addDownloadItems(resource, [item]);
  }
}

export function createRejection(status: number, message: string): SyncApiError {
  return new SyncApiError('rejected', { status, message });
}
