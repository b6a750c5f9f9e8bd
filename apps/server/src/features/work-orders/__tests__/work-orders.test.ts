import type { ReviewStatus } from '@gaugewalk/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { buildWorkOrder } from '../../../../test/builders';
import { seedSite, type TestSite } from '../../../../test/seed';
import { establishSyncBaseline, downloadItems } from '../../../../test/sync-helpers';
import { setUpTestServer } from '../../../../test/test-server';
import { assets, workOrders } from '../../../database/schema';

const testServer = await setUpTestServer();
const { database } = testServer;
let site: TestSite;

beforeEach(async () => {
  site = await seedSite(testServer);
});

async function uploadWorkOrder(
  overrides: Parameters<typeof buildWorkOrder>[1] = {},
  author = site.operator,
) {
  return (await author.upload('work-orders', buildWorkOrder(site.asset, overrides))).json();
}

function setReviewStatus(id: string, review_status: ReviewStatus) {
  return database
    .update(workOrders)
    .set({ review_status, review_comment: 'Seen' })
    .where(eq(workOrders.id, id));
}

test('concurrent requests of one site are numbered from 1 without gaps', async () => {
  const authors = [site.operator, site.supervisor, site.operator, site.supervisor];
  const acknowledgements = await Promise.all(authors.map((author) => uploadWorkOrder({}, author)));
  expect(acknowledgements.map(({ work_order_number }) => work_order_number).sort()).toEqual([
    1, 2, 3, 4,
  ]);
});

test('a higher revision keeps the number and clears the review', async () => {
  const { id } = await uploadWorkOrder();
  await setReviewStatus(id, 'rejected');
  await uploadWorkOrder({ id, revision: 2 });
  expect(await downloadItems(site.operator, 'work-orders')).toMatchObject([
    { work_order_number: 1, review_status: 'new', review_comment: null },
  ]);
});

test('a review reaches the phone', async () => {
  const { id } = await uploadWorkOrder();
  const since = await establishSyncBaseline(database, site.operator);
  await setReviewStatus(id, 'accepted');
  expect(await downloadItems(site.operator, 'work-orders', since)).toMatchObject([
    { id, review_status: 'accepted', review_comment: 'Seen' },
  ]);
});

test('of old requests, a first download has only the open ones', async () => {
  const open = await uploadWorkOrder({ created_at: '2025-01-01T00:00:00Z' });
  const closed = await uploadWorkOrder({ created_at: '2025-01-01T00:00:00Z' });
  await setReviewStatus(closed.id, 'done');
  expect(await downloadItems(site.operator, 'work-orders')).toMatchObject([{ id: open.id }]);
});

test('a request for an asset that was retired meanwhile is accepted', async () => {
  await database.update(assets).set({ retired: true }).where(eq(assets.id, site.asset.id));
  expect(await uploadWorkOrder()).toMatchObject({ work_order_number: 1 });
});

test('another site’s asset is refused', async () => {
  const { asset } = await seedSite(testServer);
  expect(await uploadWorkOrder({ asset_id: asset.id })).toMatchObject({ code: 'unknown_asset' });
});

test('another site’s task is refused', async () => {
  const { task } = await seedSite(testServer);
  expect(await uploadWorkOrder({ task_id: task.id })).toMatchObject({ code: 'unknown_task' });
});

test('a request that was deleted before it arrived gets no number', async () => {
  const { id } = buildWorkOrder(site.asset);
  await site.operator.delete(`/work-orders/${id}`);
  expect(await uploadWorkOrder({ id })).toEqual({ id, revision: 1, work_order_number: null });
});
