import { formatWorkOrderNumber } from '@gaugewalk/domain';
import {
  rejectionCommentSchema,
  type ReviewDecision,
  type ReviewInput,
  type WorkOrderDetail,
} from '@gaugewalk/domain/console/work-orders';
import type { ReactNode } from 'react';

import { sendRequest } from '../../api/client';
import { CellText } from '../../components/table';
import { useToast } from '../../components/toast';
import { CommentDialog } from '../review/comment-dialog';
import { PriorityBadge, ReviewStatusBadge } from './request-badges';

export const DECISION_LABELS: Record<ReviewDecision, { action: string; outcome: string }> = {
  accepted: { action: 'Accept', outcome: 'accepted' },
  rejected: { action: 'Reject', outcome: 'rejected' },
  done: { action: 'Mark done', outcome: 'marked done' },
};

interface ReviewDialogProps {
  request: WorkOrderDetail;
  decision: ReviewDecision;
  onClose: () => void;
}

export function ReviewDialog({ request, decision, onClose }: ReviewDialogProps): ReactNode {
  const showToast = useToast();
  const { action, outcome } = DECISION_LABELS[decision];
  const requestNumber = formatWorkOrderNumber(request.work_order_number);
  const isRejection = decision === 'rejected';

  async function submitReview(displayed: WorkOrderDetail, comment: string): Promise<void> {
    const input: ReviewInput = {
      revision: displayed.revision,
      previous_status: displayed.review_status,
      status: decision,
      comment,
    };
    await sendRequest('PUT', `/work-orders/${displayed.id}/review`, input);
    showToast(`${requestNumber} ${outcome}`);
  }

  return (
    <CommentDialog
      title={decision === 'done' ? `Mark ${requestNumber} done` : `${action} ${requestNumber}`}
      submitLabel={action}
      hint={`${isRejection ? '' : 'Optional. '}${request.display_name} sees it on the phone after the next sync.`}
      commentSchema={isRejection ? rejectionCommentSchema : undefined}
      item={request}
      getVersion={({ revision, review_status }) => `${revision}/${review_status}`}
      onSubmit={submitReview}
      onClose={onClose}
    >
      {(displayed) => (
        <>
          <CellText title={displayed.title} detail={displayed.asset.name} />
          {displayed.description && (
            <p className="wrap-anywhere whitespace-pre-line">{displayed.description}</p>
          )}
          <div className="flex gap-2">
            <PriorityBadge priority={displayed.priority} />
            <ReviewStatusBadge status={displayed.review_status} />
          </div>
        </>
      )}
    </CommentDialog>
  );
}
