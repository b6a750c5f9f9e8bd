import { taskSchema, type Procedure, type User } from '@gaugewalk/domain';
import type { Queryable } from '@gaugewalk/server/database/database';
import { createAssets } from '@gaugewalk/server/features/assets/queries';
import {
  publishProcedure,
  type ProcedureContent,
} from '@gaugewalk/server/features/procedures/publish';

import { DEMO_ASSETS, DEMO_PROCEDURES } from './catalogue';
import type { DemoProcedure } from './catalogue/builders';
import { PUMP_ROUND } from './catalogue/shift-rounds';
import { DAY_MS, HISTORY_DAYS } from './history/context';

interface Publication {
  content: ProcedureContent;
  daysAgo: number;
}

/** Creates the assets and publishes every version. Returns the versions, oldest first. */
export async function publishCatalogue(
  transaction: Queryable,
  supervisor: User,
  now: Date,
): Promise<Procedure[]> {
  await createAssets(transaction, supervisor, DEMO_ASSETS);
  const versions: Procedure[] = [];
  for (const { content, daysAgo } of DEMO_PROCEDURES.flatMap(listPublications)) {
    const publishedAt = new Date(now.getTime() - daysAgo * DAY_MS);
    versions.push(await publishProcedure(transaction, supervisor, content, publishedAt));
  }
  return versions;
}

function listPublications(procedure: DemoProcedure): Publication[] {
  const content = convertToContent(procedure);
  if (procedure !== PUMP_ROUND) return [{ content, daysAgo: HISTORY_DAYS }];

  // Version 2 added the transfer pump, and version 3 the scan of the bypass valve.
  const nodesWithoutScan = content.nodes.map((node) => ({
    ...node,
    tasks: node.tasks.filter((task) => task.input_type !== 'scan'),
  }));
  const feedPumpNodes = nodesWithoutScan.filter((node) => node.tag_code !== 'P-13');
  return [
    {
      content: { ...content, description: 'Feed pumps, once a shift.', nodes: feedPumpNodes },
      daysAgo: HISTORY_DAYS,
    },
    { content: { ...content, nodes: nodesWithoutScan }, daysAgo: 21 },
    { content, daysAgo: 9 },
  ];
}

function convertToContent(procedure: DemoProcedure): ProcedureContent {
  const nodes = procedure.nodes.map((node) => ({
    ...node,
    // Parsing drops `profile`, which is not part of a published task.
    tasks: node.tasks.map((task) => taskSchema.parse(task)),
  }));
  return { ...procedure, retired: false, nodes };
}
