import type { RootState } from './reducer';
import { getRow, type RowChange, type RowsByTable, type TableName } from './tables';

/** Collects changes that are applied and written together. */
export interface Transaction {
  /** The state at the start. It does not include this transaction's own changes. */
  readonly state: RootState;
  readonly now: string;
  generateId(): string;
  put<Name extends TableName>(table: Name, key: string, row: RowsByTable[Name]): void;
  remove(table: TableName, key: string): void;
  /** Starts an automatic sync pass once the changes are durable. */
  requestSync(): void;
}

/** Resolves when the changes are durable. When the write fails, reverts them and rejects. */
export type Transact = <Value>(execute: (transaction: Transaction) => Value) => Promise<Value>;

/** Returns the changes that undo `changes`, except in rows that have changed again since. */
export function getRevertingChanges(
  changes: readonly RowChange[],
  previousState: RootState,
  currentState: RootState,
): RowChange[] {
  return changes
    .filter(({ table, key, row }) => getRow(currentState, table, key) === row)
    .map(({ table, key }) => ({ table, key, row: getRow(previousState, table, key) }));
}
