import type { User } from '@gaugewalk/domain';
import type { ReviewInput } from '@gaugewalk/domain/console/work-orders';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { workOrders } from '../../database/schema';
import { createApiError } from '../../errors';
import { writeAuditEntry } from '../audit/queries';

/** Throws if the stored revision or review status differs from the one that `input` names. */
export async function reviewWorkOrder(
  transaction: Queryable,
  supervisor: User,
  { id, ...input }: ReviewInput & { id: string },
  now: Date,
): Promise<void> {
  const [stored] = await transaction
    .select()
    .from(workOrders)
    .where(and(eq(workOrders.id, id), eq(workOrders.site_id, supervisor.site_id)))
    .for('update');
  if (stored === undefined) throw createApiError('not_found', `No work order with id ${id}`);
  if (stored.revision !== input.revision || stored.review_status !== input.previous_status) {
    throw createApiError(
      'review_conflict',
      `Expected revision ${input.revision} with status ${input.previous_status}; stored is revision ${stored.revision} with status ${stored.review_status}`,
    );
  }

  const review = { review_status: input.status, review_comment: input.comment || null };
  await transaction
    .update(workOrders)
    .set({ ...review, reviewed_at: now.toISOString(), reviewed_by: supervisor.id })
    .where(eq(workOrders.id, id));
  await writeAuditEntry(transaction, supervisor, {
    action: 'reviewed',
    record_type: 'work_order',
    record_id: id,
    old_content: { review_status: stored.review_status, review_comment: stored.review_comment },
    new_content: review,
  });
}
