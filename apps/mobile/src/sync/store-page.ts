import {
  assetSchema,
  historyItemSchema,
  procedureSchema,
  remoteLogSchema,
  remoteRunSchema,
  remoteWorkOrderSchema,
  tombstoneSchema,
} from '@gaugewalk/domain';
import type { z } from 'zod';

import type { DownloadResource } from '../api/sync-api';
import { getProcedureKey } from '../state/records';
import { selectLatestProcedure } from '../state/selectors/procedures';
import type { RowsByTable } from '../state/tables';
import { updateHistory, type PassContext } from './pass-context';

interface ParsedPage<Item> {
  items: Item[];
  deletedIds: string[];
  invalidCount: number;
}

function parsePage<Item>(schema: z.ZodType<Item>, rawItems: readonly unknown[]): ParsedPage<Item> {
  const page: ParsedPage<Item> = { items: [], deletedIds: [], invalidCount: 0 };
  for (const rawItem of rawItems) {
    const item = schema.safeParse(rawItem).data;
    const tombstone = item === undefined ? tombstoneSchema.safeParse(rawItem).data : undefined;
    if (item !== undefined) page.items.push(item);
    else if (tombstone) page.deletedIds.push(tombstone.id);
    else page.invalidCount += 1;
  }
  return page;
}

/** Stores the valid items of one page, and resolves to the number of invalid ones. */
export async function storePage(
  context: PassContext,
  resource: DownloadResource,
  rawItems: readonly unknown[],
): Promise<number> {
  switch (resource) {
    case 'procedures':
      return storeProcedures(context, rawItems);
    case 'assets':
      return storeRows(context, 'assets', parsePage(assetSchema, rawItems));
    case 'work-orders':
      return storeRows(context, 'remoteWorkOrders', parsePage(remoteWorkOrderSchema, rawItems));
    case 'logs':
      return storeRows(context, 'remoteLogs', parsePage(remoteLogSchema, rawItems));
    case 'runs':
      return storeRows(context, 'remoteRuns', parsePage(remoteRunSchema, rawItems));
    case 'history': {
      const { items, deletedIds, invalidCount } = parsePage(historyItemSchema, rawItems);
      await updateHistory(context, items, deletedIds);
      return invalidCount;
    }
  }
}

async function storeProcedures(
  context: PassContext,
  rawItems: readonly unknown[],
): Promise<number> {
  const { items, invalidCount } = parsePage(procedureSchema, rawItems);
  await context.transact((transaction) => {
    for (const procedure of items) {
      const storedVersion = selectLatestProcedure(transaction.state, procedure.id)?.version ?? 0;
      if (procedure.version <= storedVersion) continue;
      transaction.put('procedures', getProcedureKey(procedure.id, procedure.version), procedure);
      if (storedVersion > 0 || !procedure.retired) context.counts.updatedProcedureCount += 1;
    }
  });
  return invalidCount;
}

async function storeRows<Name extends 'assets' | 'remoteWorkOrders' | 'remoteLogs' | 'remoteRuns'>(
  context: PassContext,
  table: Name,
  { items, deletedIds, invalidCount }: ParsedPage<RowsByTable[Name]>,
): Promise<number> {
  await context.transact((transaction) => {
    for (const item of items) transaction.put(table, item.id, item);
    for (const id of deletedIds) transaction.remove(table, id);
  });
  return invalidCount;
}
