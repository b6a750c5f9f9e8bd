import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY, sortNewestFirst } from '@gaugewalk/domain';
import { splitIntoInsertBatches, type Queryable } from '@gaugewalk/server/database/database';
import {
  logs,
  notes,
  photos,
  results,
  runs,
  sites,
  workOrders,
} from '@gaugewalk/server/database/schema/index';
import { processJpeg } from '@gaugewalk/server/features/photos/jpeg';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import { drawDrippingFlange, drawGauge } from '../drawings';
import type { HistoryContext, HistoryRows } from './context';
import { addStandaloneReports } from './reports';
import { planRuns } from './run-plans';
import { addRun } from './run-rows';

const FIRST_WORK_ORDER_NUMBER = 1036;

export async function insertHistory(
  transaction: Queryable,
  context: HistoryContext,
): Promise<void> {
  const rows = buildHistoryRows(context);
  await transaction.insert(runs).values(rows.runs);
  for (const batch of splitIntoInsertBatches(rows.results)) {
    await transaction.insert(results).values(batch);
  }
  await transaction.insert(notes).values(rows.notes);
  await transaction.insert(logs).values(rows.logs);
  await insertWorkOrders(transaction, context.site.id, rows);
  await insertPhotos(transaction, rows);
}

function buildHistoryRows(context: HistoryContext): HistoryRows {
  const rows: HistoryRows = {
    runs: [],
    results: [],
    notes: [],
    workOrders: [],
    logs: [],
    photos: [],
  };
  const latestVersions = new Map(context.procedureVersions.map((version) => [version.id, version]));
  for (const procedure of latestVersions.values()) {
    for (const plan of planRuns(context, procedure)) addRun(context, rows, plan);
  }
  addStandaloneReports(context, rows);
  return rows;
}

async function insertWorkOrders(
  transaction: Queryable,
  siteId: string,
  rows: HistoryRows,
): Promise<void> {
  const lastNumber = FIRST_WORK_ORDER_NUMBER + rows.workOrders.length - 1;
  const numberedRows = sortNewestFirst(rows.workOrders, (row) => row.created_at).map(
    (row, index) => ({ ...row, work_order_number: lastNumber - index }),
  );
  await transaction.insert(workOrders).values(numberedRows);
  await transaction
    .update(sites)
    .set({ last_work_order_number: lastNumber })
    .where(eq(sites.id, siteId));
}

async function insertPhotos(transaction: Queryable, rows: HistoryRows): Promise<void> {
  const imagesBySubject = {
    high_gauge: await renderPhoto(drawGauge(0.86)),
    dripping_flange: await renderPhoto(drawDrippingFlange()),
  };
  await transaction
    .insert(photos)
    .values(rows.photos.map(({ subject, ...row }) => ({ ...row, ...imagesBySubject[subject] })));
}

async function renderPhoto(svg: string): ReturnType<typeof processJpeg> {
  const jpeg = await sharp(Buffer.from(svg))
    .resize(MAX_PHOTO_EDGE_PIXELS)
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer();
  return processJpeg(jpeg);
}
