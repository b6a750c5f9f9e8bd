import type { Procedure, ProcedureNode } from '@gaugewalk/domain';
import { getOnlyRow, runTransaction, type Database } from '@gaugewalk/server/database/database';
import { procedureVersions } from '@gaugewalk/server/database/schema/index';
import { publishProcedure } from '@gaugewalk/server/features/procedures/publish';

/** Publishes version 4 of the demo site's PR-101, with the changes that `getChanges` returns. */
export async function publishPumpRound(
  database: Database,
  getChanges: (procedure: Procedure) => Partial<Procedure>,
): Promise<void> {
  const versions = await database.select().from(procedureVersions);
  const { document, published_by } = getOnlyRow(
    versions.filter(({ document }) => document.code === 'PR-101' && document.version === 3),
  );
  const author = { id: published_by, site_id: document.site_id };
  const content = { ...document, ...getChanges(document) };
  await runTransaction(database, (transaction) =>
    publishProcedure(transaction, author, content, new Date()),
  );
}

export function publishPumpRoundNodes(
  database: Database,
  changeNodes: (nodes: ProcedureNode[]) => ProcedureNode[],
): Promise<void> {
  return publishPumpRound(database, ({ nodes }) => ({ nodes: changeNodes(nodes) }));
}
