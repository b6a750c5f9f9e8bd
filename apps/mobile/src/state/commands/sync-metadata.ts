import { selectSyncMetadata } from '../selectors/status';
import type { SyncMetadata } from '../tables';
import type { Transaction } from '../transaction';

export function updateSyncMetadata(transaction: Transaction, changes: Partial<SyncMetadata>): void {
  const metadata = selectSyncMetadata(transaction.state);
  const names = Object.keys(changes) as (keyof SyncMetadata)[];
  if (names.every((name) => changes[name] === metadata[name])) return;
  transaction.put('metadata', 'sync', { ...metadata, ...changes });
}
