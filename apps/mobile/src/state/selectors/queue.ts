import { formatResultValue, LOG_CATEGORY_LABELS, PRIORITY_LABELS } from '@gaugewalk/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RecordType } from '../../api/sync-api';
import { isRunOpen, type Run, type SyncFields, type TaskResult } from '../records';
import type { RootState } from '../reducer';
import { findResult, listPartitions, RECORD_TYPES, type Table, type Tables } from '../tables';
import type { QueueItem } from '../views';
import { getUnsyncedRows, indexTasksById, listUnsyncedRecords } from './indexes';
import { selectRunProcedure } from './runs';

type Description = Pick<QueueItem, 'title' | 'subtitle' | 'target'>;

type DescribedTables = Pick<
  Tables,
  | 'photos'
  | 'notes'
  | 'results'
  | 'logs'
  | 'workOrders'
  | 'runs'
  | 'procedures'
  | 'remoteWorkOrders'
>;

const selectDescribedTables = createSelector(
  [
    (state: RootState) => state.photos,
    (state: RootState) => state.notes,
    (state: RootState) => state.results,
    (state: RootState) => state.logs,
    (state: RootState) => state.workOrders,
    (state: RootState) => state.runs,
    (state: RootState) => state.procedures,
    (state: RootState) => state.remoteWorkOrders,
  ],
  (photos, notes, results, logs, workOrders, runs, procedures, remoteWorkOrders) => ({
    photos,
    notes,
    results,
    logs,
    workOrders,
    runs,
    procedures,
    remoteWorkOrders,
  }),
);

function describeResult(tables: DescribedTables, result: TaskResult): Description {
  const runId = result.run_id;
  const procedure = selectRunProcedure(tables, runId);
  const location = procedure && indexTasksById(procedure).get(result.task_id);
  if (!location) return { title: result.value, subtitle: 'Reading', target: null };

  const { node, task } = location;
  const separator = /[?:]$/.test(task.prompt) ? '' : ':';
  return {
    title: `${task.prompt}${separator} ${formatResultValue(task, result)}`,
    subtitle: `${procedure.code} · ${node.title}`,
    target: { screen: 'task', runId, nodeId: node.id, taskId: task.id },
  };
}

function describeRun(tables: DescribedTables, run: Run): Description {
  const procedure = selectRunProcedure(tables, run.id);
  const endLabel = run.completed_at === null ? 'Abandoned' : 'Completed';
  return {
    title: procedure ? `${procedure.code} ${procedure.title}` : 'Run',
    subtitle: isRunOpen(run) ? 'In progress' : endLabel,
    target: { screen: 'run', runId: run.id },
  };
}

function describeChild(tables: DescribedTables, title: string, parentId: string): Description {
  const parent = describeRecord(tables, parentId);
  return { title, subtitle: parent.title, target: parent.target };
}

/** Ids are unique across tables, so the id alone identifies the record. */
function describeRecord(tables: DescribedTables, id: string): Description {
  const photo = tables.photos[id];
  if (photo) return describeChild(tables, 'Photo', photo.parent_id);

  const note = tables.notes[id];
  if (note) return describeChild(tables, note.text || 'Note with photos', note.parent_id);

  const result = findResult(tables, id);
  if (result) return describeResult(tables, result);

  const run = tables.runs[id];
  if (run) return describeRun(tables, run);

  const log = tables.logs[id];
  if (log) {
    const subtitle = `${LOG_CATEGORY_LABELS[log.category]} log`;
    return { title: log.text, subtitle, target: { screen: 'log', logId: id } };
  }

  const workOrder = tables.workOrders[id] ?? tables.remoteWorkOrders[id];
  if (workOrder) {
    const subtitle = `${PRIORITY_LABELS[workOrder.priority]} priority`;
    return { title: workOrder.title, subtitle, target: { screen: 'work_order', workOrderId: id } };
  }
  return { title: 'Task without a reading yet', subtitle: '', target: null };
}

export const selectQueueByType = createSelector(
  [selectDescribedTables],
  (tables): Record<RecordType, QueueItem[]> => {
    function listItems(type: RecordType): QueueItem[] {
      return listUnsyncedRecords(tables, type).map(
        ({ id, sync_state, sync_error, retry_count }) => ({
          type,
          id,
          sync_state,
          sync_error,
          retry_count,
          ...describeRecord(tables, id),
        }),
      );
    }
    return {
      photo: listItems('photo'),
      note: listItems('note'),
      result: listItems('result'),
      log: listItems('log'),
      work_order: listItems('work_order'),
      run: listItems('run'),
    };
  },
);

/** In upload order. */
export const selectQueueItems = createSelector([selectQueueByType], (itemsByType) =>
  RECORD_TYPES.flatMap((type) => itemsByType[type]),
);

export const selectFailedItems = createSelector([selectQueueItems], (items) =>
  items.filter((item) => item.sync_state === 'failed'),
);

const countPartition = weakMapMemoize((partition: Table<SyncFields>) => {
  const records = getUnsyncedRows(partition);
  const failedCount = records.filter((record) => record.sync_state === 'failed').length;
  return { unsyncedCount: records.length, failedCount };
});

const selectQueueCounts = createSelector([selectDescribedTables], (tables) => {
  const totals = { unsyncedCount: 0, failedCount: 0 };
  for (const type of RECORD_TYPES) {
    for (const partition of listPartitions(tables, type)) {
      const { unsyncedCount, failedCount } = countPartition(partition);
      totals.unsyncedCount += unsyncedCount;
      totals.failedCount += failedCount;
    }
  }
  return totals;
});

export function selectUnsyncedCount(state: RootState): number {
  return selectQueueCounts(state).unsyncedCount;
}

export function selectDeletionCount(state: RootState): number {
  return Object.keys(state.deletions).length;
}

export function selectFailedCount(state: RootState): number {
  return selectQueueCounts(state).failedCount;
}

export const selectMissingPhotos = createSelector(
  [selectDescribedTables, (state: RootState) => state.missingPhotos],
  (tables, missingPhotos) =>
    Object.values(missingPhotos).map(({ id, parent_id }) => ({
      id,
      ...describeChild(tables, 'Photo', parent_id),
    })),
);
