import { OPEN_REVIEW_STATUSES, type RemoteNote } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import { isUnsynced, type Draft, type DraftType, type WorkOrder } from '../records';
import type { RootState } from '../reducer';
import type { Tables } from '../tables';
import type { LogView, NoteView, WorkOrderView } from '../views';
import { compareTimestamps, getNotes, getPhotos, mergeById, selectId } from './indexes';

export const SYNCED = { sync_state: 'synced', sync_error: null } as const;

const WORK_ORDER_STATUSES = { pending: 'queued', synced: 'submitted', failed: 'failed' } as const;

export type NoteTables = Pick<Tables, 'notes' | 'photos' | 'deletions'>;

export const selectNoteTables = createSelector(
  [
    (state: RootState) => state.notes,
    (state: RootState) => state.photos,
    (state: RootState) => state.deletions,
  ],
  (notes, photos, deletions): NoteTables => ({ notes, photos, deletions }),
);

function getPhotoIds(tables: NoteTables, parentId: string): string[] {
  return getPhotos(tables.photos, parentId).map((photo) => photo.id);
}

function compareNewestFirst(first: { created_at: string }, second: { created_at: string }): number {
  return compareTimestamps(second.created_at, first.created_at);
}

/** Oldest first. */
export function mergeNotes(
  tables: NoteTables,
  parentId: string,
  remoteNotes: readonly RemoteNote[] = [],
): NoteView[] {
  return mergeById<NoteView>(
    remoteNotes.map((note) => ({ ...note, ...SYNCED })),
    getNotes(tables.notes, parentId).map((note) => ({
      ...note,
      photo_ids: getPhotoIds(tables, note.id),
    })),
    tables.deletions,
  ).sort((first, second) => compareTimestamps(first.created_at, second.created_at));
}

/** The notes that this phone holds for a result, request or log. */
export const selectNotes = createSelector([selectNoteTables, selectId], (tables, parentId) =>
  mergeNotes(tables, parentId),
);

export function selectDraft<Type extends DraftType>(
  state: RootState,
  type: Type,
  id: string,
): Draft<Type> | undefined {
  const draft = state.drafts[id];
  return draft?.type === type ? (draft as Draft<Type>) : undefined;
}

const selectDraftsOfType = createSelector(
  [(state: RootState) => state.drafts, (_state: RootState, type: DraftType) => type],
  (drafts, type) =>
    Object.values(drafts)
      .filter((draft) => draft.type === type)
      .sort((first, second) => compareTimestamps(second.updated_at, first.updated_at)),
);

/** Latest first. Includes the drafts that edit a saved record, which have that record's id. */
export function selectDrafts<Type extends DraftType>(state: RootState, type: Type): Draft<Type>[] {
  return selectDraftsOfType(state, type) as Draft<Type>[];
}

export const selectWorkOrders = createSelector(
  [
    (state: RootState) => state.workOrders,
    (state: RootState) => state.remoteWorkOrders,
    (state: RootState) => state.user,
    selectNoteTables,
  ],
  (workOrders, remoteWorkOrders, user, tables) => {
    function createLocalView(workOrder: WorkOrder): WorkOrderView {
      const remote = remoteWorkOrders[workOrder.id];
      const photos = getPhotos(tables.photos, workOrder.id);
      return {
        ...workOrder,
        user_id: user.id,
        display_name: user.display_name,
        status: WORK_ORDER_STATUSES[workOrder.sync_state],
        work_order_number: workOrder.work_order_number ?? remote?.work_order_number ?? null,
        review_status: remote?.review_status ?? (isUnsynced(workOrder) ? null : 'new'),
        review_comment: remote?.review_comment ?? null,
        reviewed_at: remote?.reviewed_at ?? null,
        photo_ids: photos.map((photo) => photo.id),
        uploaded_photo_count: photos.filter((photo) => !isUnsynced(photo)).length,
        notes: mergeNotes(tables, workOrder.id, remote?.notes),
      };
    }

    return mergeById<WorkOrderView>(
      Object.values(remoteWorkOrders).map((workOrder) => ({
        ...workOrder,
        ...SYNCED,
        status: 'submitted',
        uploaded_photo_count: workOrder.photo_ids.length,
        notes: mergeNotes(tables, workOrder.id, workOrder.notes),
      })),
      Object.values(workOrders).map(createLocalView),
      tables.deletions,
    ).sort(compareNewestFirst);
  },
);

export const selectWorkOrder = createSelector([selectWorkOrders, selectId], (workOrders, id) =>
  workOrders.find((workOrder) => workOrder.id === id),
);

export const selectOpenWorkOrders = createSelector(
  [selectWorkOrders, selectId],
  (workOrders, assetId) =>
    workOrders.filter(
      ({ asset_id, review_status }) =>
        asset_id === assetId && OPEN_REVIEW_STATUSES.includes(review_status ?? 'new'),
    ),
);

export const selectLogs = createSelector(
  [
    (state: RootState) => state.logs,
    (state: RootState) => state.remoteLogs,
    (state: RootState) => state.user,
    selectNoteTables,
  ],
  (logs, remoteLogs, { id: user_id, display_name }, tables) =>
    mergeById<LogView>(
      Object.values(remoteLogs).map((log) => ({ ...log, ...SYNCED })),
      Object.values(logs).map((log) => ({
        ...log,
        user_id,
        display_name,
        photo_ids: getPhotoIds(tables, log.id),
      })),
      tables.deletions,
    ).sort(compareNewestFirst),
);

export const selectOwnLogs = createSelector(
  [selectLogs, (state: RootState) => state.user.id],
  (logs, userId) => logs.filter((log) => log.user_id === userId),
);

export const selectLog = createSelector([selectLogs, selectId], (logs, id) =>
  logs.find((log) => log.id === id),
);
