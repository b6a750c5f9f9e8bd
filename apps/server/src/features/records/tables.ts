import { logs, notes, results, runs, workOrders } from '../../database/schema';

/** The tables of the records that have revisions. Photos have none. */
export const RECORD_TABLES = {
  task_result: results,
  note: notes,
  log: logs,
  work_order: workOrders,
  run: runs,
};

export type JsonRecordType = keyof typeof RECORD_TABLES;
export type RecordTable = (typeof RECORD_TABLES)[JsonRecordType];
export type StoredRecord<Type extends JsonRecordType> =
  (typeof RECORD_TABLES)[Type]['$inferSelect'];
