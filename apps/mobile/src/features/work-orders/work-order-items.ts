import { formatCount } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';

import {
  type Draft,
  type RootState,
  selectDrafts,
  selectUser,
  selectWorkOrders,
  type WorkOrderView,
} from '../../state';

/** A request in any state, including a draft that has not been submitted. */
export interface WorkOrderItem extends Omit<WorkOrderView, 'status' | 'asset_id'> {
  status: WorkOrderView['status'] | 'draft';
  asset_id: string | null;
}

function selectWorkOrderDrafts(state: RootState): Draft<'work_order'>[] {
  return selectDrafts(state, 'work_order');
}

/** The drafts, then the site's requests, each newest first. */
export const selectWorkOrderItems = createSelector(
  [selectWorkOrders, selectWorkOrderDrafts, selectUser],
  (workOrders, drafts, user): WorkOrderItem[] => {
    const savedIds = new Set(workOrders.map(({ id }) => id));
    const draftItems = drafts
      .filter((draft) => draft.is_dirty && !savedIds.has(draft.id))
      .map(({ id, fields, photos, updated_at }): WorkOrderItem => ({
        ...fields,
        id,
        title: fields.title.trim() || 'Untitled request',
        status: 'draft',
        user_id: user.id,
        display_name: user.display_name,
        created_at: updated_at,
        sync_state: 'pending',
        sync_error: null,
        work_order_number: null,
        review_status: null,
        review_comment: null,
        reviewed_at: null,
        photo_ids: photos.map((photo) => photo.id),
        uploaded_photo_count: 0,
        notes: [],
      }));
    return [...draftItems, ...workOrders];
  },
);

export function isUnsentUrgent({ priority, status }: WorkOrderItem): boolean {
  return priority === 'urgent' && status !== 'submitted';
}

/** Returns `1 of 3 photos sent`, or null when there is no upload under way. */
export function formatPhotoProgress(item: WorkOrderItem): string | null {
  const totalCount = item.photo_ids.length;
  if (item.status === 'draft' || item.uploaded_photo_count === totalCount) return null;
  return `${item.uploaded_photo_count} of ${formatCount(totalCount, 'photo')} sent`;
}
