import {
  type Priority,
  PRIORITY_LABELS,
  REVIEW_STATUS_LABELS,
  type ReviewStatus,
} from '@gaugewalk/domain';
import type { IconName, Tone } from '@gaugewalk/ui';

import type { WorkOrderItem } from './work-order-items';

interface BadgeStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const PRIORITY_BADGES: Record<Priority, BadgeStyle> = {
  low: { label: PRIORITY_LABELS.low, icon: 'chevron-down', tone: 'neutral' },
  medium: { label: PRIORITY_LABELS.medium, icon: 'equal', tone: 'neutral' },
  high: { label: PRIORITY_LABELS.high, icon: 'chevron-double-up', tone: 'warning' },
  urgent: { label: PRIORITY_LABELS.urgent, icon: 'alert-outline', tone: 'danger' },
};

const STATUS_BADGES: Record<WorkOrderItem['status'], BadgeStyle> = {
  draft: { label: 'Draft', icon: 'pencil-outline', tone: 'neutral' },
  queued: { label: 'Queued', icon: 'cloud-upload-outline', tone: 'neutral' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
  submitted: { label: 'Submitted', icon: 'check', tone: 'success' },
};

export const REVIEW_BADGES: Record<Exclude<ReviewStatus, 'new'>, BadgeStyle> = {
  accepted: { label: REVIEW_STATUS_LABELS.accepted, icon: 'progress-wrench', tone: 'primary' },
  rejected: { label: REVIEW_STATUS_LABELS.rejected, icon: 'close', tone: 'warning' },
  done: { label: REVIEW_STATUS_LABELS.done, icon: 'check-all', tone: 'success' },
};

/** The supervisor's decision once there is one, and the upload state until then. */
export function getWorkOrderBadge({ status, review_status }: WorkOrderItem): BadgeStyle {
  const isReviewed = status === 'submitted' && review_status !== null && review_status !== 'new';
  return isReviewed ? REVIEW_BADGES[review_status] : STATUS_BADGES[status];
}
