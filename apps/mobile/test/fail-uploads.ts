import type { SignedInApp } from './signed-in-app';

const MAX_RETRY_COUNT = 5;

/** Has the server reject each of `recordIds` until it is marked failed. */
export async function failUploads(app: SignedInApp, recordIds: string[]): Promise<void> {
  for (const id of recordIds) app.services.server.rejectRecord(id, 'Storage is full.');
  for (let count = 0; count < MAX_RETRY_COUNT; count += 1) await app.account.sync.syncNow();
}
