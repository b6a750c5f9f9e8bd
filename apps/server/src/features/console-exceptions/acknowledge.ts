import { indexById, type User } from '@gaugewalk/domain';
import type { AcknowledgementInput } from '@gaugewalk/domain/console/exceptions';
import { and, eq, sql } from 'drizzle-orm';

import { matchAnyId } from '../../database/conditions';
import type { Queryable } from '../../database/database';
import { results } from '../../database/schema';
import { createApiError } from '../../errors';
import { writeAuditEntries } from '../audit/queries';
import { IS_OPEN_EXCEPTION } from '../console-results/queries';

/** Acknowledges all of `input.results`, or throws if any is closed or has another revision. */
export async function acknowledgeExceptions(
  transaction: Queryable,
  supervisor: User,
  input: AcknowledgementInput,
  now: Date,
): Promise<void> {
  const ids = [...new Set(input.results.map((result) => result.id))];
  const storedRows = await transaction
    .select({
      id: results.id,
      revision: results.revision,
      isOpen: sql<boolean>`${IS_OPEN_EXCEPTION}`,
    })
    .from(results)
    .where(and(matchAnyId(results.id, ids), eq(results.site_id, supervisor.site_id)))
    .orderBy(results.id)
    .for('update');
  const storedById = indexById(storedRows);

  for (const { id, revision } of input.results) {
    const stored = storedById.get(id);
    if (stored === undefined) throw createApiError('not_found', `No result with id ${id}`);
    if (stored.revision !== revision || !stored.isOpen) {
      throw createApiError(
        'review_conflict',
        `Expected result ${id} to be an open exception at revision ${revision}; the stored revision is ${stored.revision}`,
      );
    }
  }

  const comment = input.comment || null;
  await transaction
    .update(results)
    .set({
      acknowledged_at: now.toISOString(),
      acknowledged_by: supervisor.id,
      acknowledgement_comment: comment,
    })
    .where(matchAnyId(results.id, ids));
  await writeAuditEntries(
    transaction,
    supervisor,
    storedRows.map(({ id, revision }) => ({
      action: 'acknowledged',
      record_type: 'task_result',
      record_id: id,
      new_content: { revision, acknowledgement_comment: comment },
    })),
  );
}
