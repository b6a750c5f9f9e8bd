import { capitalizeText, formatRelativeTime, formatWorkOrderNumber } from '@gaugewalk/domain';
import type { IconName, Tone } from '@gaugewalk/ui';

import { formatUploadError } from '../sync-status/queue-labels';
import { REVIEW_BADGES } from './work-order-badges';
import type { WorkOrderItem } from './work-order-items';

export interface ProgressStep {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  /** The supervisor's review comment. */
  comment?: string | null;
}

function formatStepTime(timestamp: string, now: Date): string {
  return capitalizeText(formatRelativeTime(new Date(timestamp), now));
}

export function getCreationStep(item: WorkOrderItem, isOwn: boolean, now: Date): ProgressStep {
  return {
    icon: 'check',
    tone: 'success',
    title: `${item.status === 'draft' ? 'Saved' : 'Raised'} by ${isOwn ? 'you' : item.display_name}`,
    detail: formatStepTime(item.created_at, now),
  };
}

export function getUploadStep(item: WorkOrderItem, isSessionExpired: boolean): ProgressStep {
  const { status, sync_error: syncError, work_order_number: workOrderNumber } = item;
  switch (status) {
    case 'draft':
      return {
        icon: 'pencil-outline',
        tone: 'warning',
        title: 'Not submitted yet',
        detail: 'Nobody else can see a draft.',
      };
    case 'queued':
      return {
        icon: 'cloud-upload-outline',
        tone: 'warning',
        title: 'Waiting to send',
        detail:
          syncError === null
            ? `Safe on this phone. It sends ${isSessionExpired ? 'when you sign in' : 'by itself'}.`
            : formatUploadError(syncError),
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: 'Could not be sent',
        detail: syncError === null ? undefined : formatUploadError(syncError),
      };
    case 'submitted':
      return {
        icon: 'check',
        tone: 'success',
        title:
          workOrderNumber === null
            ? 'Received'
            : `Received as ${formatWorkOrderNumber(workOrderNumber)}`,
      };
  }
}

export function getReviewStep(item: WorkOrderItem, now: Date): ProgressStep {
  const { review_status: status, review_comment: comment, reviewed_at: reviewedAt } = item;
  if (status === null || status === 'new') {
    const title =
      item.status === 'submitted' ? 'Waiting for the supervisor' : 'Supervisor’s review';
    return { icon: 'account-clock-outline', tone: 'neutral', title, comment };
  }

  const { icon, tone, label } = REVIEW_BADGES[status];
  return {
    icon,
    tone,
    comment,
    title: status === 'done' ? 'The work is done' : `${label} by the supervisor`,
    detail: reviewedAt === null ? undefined : formatStepTime(reviewedAt, now),
  };
}
