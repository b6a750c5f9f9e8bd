import { randomUUID } from 'node:crypto';

import type { Database } from '@gaugewalk/server/database/database';
import { buildRun } from '@gaugewalk/server/test/builders';
import type { APIRequestContext } from '@playwright/test';

import { connectOperator } from './operator-client';
import { publishPumpRound } from './publish';

const RUN_AGE_MS = 20 * 24 * 60 * 60 * 1000;

/** Publishes `count` procedures without nodes, each with one run that is older than the demo's latest. */
export async function addWalkedProcedures(
  database: Database,
  request: APIRequestContext,
  count: number,
): Promise<void> {
  const { upload } = await connectOperator(request, 'PR-101');
  const started_at = new Date(Date.now() - RUN_AGE_MS).toISOString();
  for (let index = 0; index < count; index += 1) {
    const id = randomUUID();
    const changes = { id, code: `EMPTY-${index}`, schedule: null, nodes: [] };
    await publishPumpRound(database, () => changes);
    await upload('runs', buildRun({ id, version: 1 }, { started_at }));
  }
}
