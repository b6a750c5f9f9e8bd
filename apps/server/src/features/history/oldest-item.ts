import { HISTORY_RESULTS_PER_TASK } from '@gaugewalk/domain';
import { desc, eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { results } from '../../database/schema';
import { TRANSACTION_TIME } from '../../database/schema/columns';

/**
 * A deletion moves an older result into a task's latest 20. Phones have dropped that result or
 * never had it, so it must be sent again.
 */
export async function markOldestHistoryItemChanged(
  transaction: Queryable,
  taskId: string,
): Promise<void> {
  const oldestItem = transaction
    .select({ id: results.id })
    .from(results)
    .where(eq(results.task_id, taskId))
    .orderBy(desc(results.recorded_at))
    .offset(HISTORY_RESULTS_PER_TASK - 1)
    .limit(1);
  await transaction
    .update(results)
    .set({ updated_at: TRANSACTION_TIME })
    .where(eq(results.id, oldestItem));
}
