import {
  type ReviewInput,
  workOrderDetailSchema,
  workOrderPageSchema,
} from '@gaugewalk/domain/console/work-orders';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildNote, buildWorkOrder } from '../../../../test/builders';
import { offsetTestTime, type ConsoleSite, seedConsoleSite } from '../../../../test/console-site';
import { setUpTestServer } from '../../../../test/test-server';

const testServer = await setUpTestServer();
let site: ConsoleSite;

beforeEach(async () => {
  site = await seedConsoleSite(testServer);
});

function listWorkOrders(query = '') {
  return site.getJson(workOrderPageSchema, `/work-orders?${query}`);
}

function submitReview({ id }: { id: string }, overrides: Partial<ReviewInput> = {}) {
  const input = { revision: 1, previous_status: 'new', status: 'accepted', comment: '' };
  return site.client.put(`/work-orders/${id}/review`, { ...input, ...overrides });
}

async function uploadWorkOrder() {
  const workOrder = buildWorkOrder(site.asset);
  await site.upload('work-orders', workOrder);
  return workOrder;
}

describe('the list', () => {
  it('continues in order of priority across pages', async () => {
    const priorities = ['medium', 'urgent', 'low', 'high'] as const;
    const workOrders = Array.from({ length: 52 }, (_, index) =>
      buildWorkOrder(site.asset, {
        priority: priorities[index % 4],
        created_at: offsetTestTime(-index),
      }),
    );
    await site.upload('work-orders', ...workOrders);

    const firstPage = await listWorkOrders();
    const secondPage = await listWorkOrders(`cursor=${firstPage.next_cursor}`);

    expect([...firstPage.items, ...secondPage.items].map((item) => item.priority)).toEqual(
      ['urgent', 'high', 'medium', 'low'].flatMap((priority) => Array(13).fill(priority)),
    );
  });

  it('excludes closed requests by default', async () => {
    const [open, closed] = [await uploadWorkOrder(), await uploadWorkOrder()];

    await submitReview(closed, { status: 'done' });

    expect((await listWorkOrders()).items).toMatchObject([{ id: open.id }]);
  });

  it('finds a request by its number', async () => {
    await uploadWorkOrder();
    const second = await uploadWorkOrder();

    expect((await listWorkOrders('search=wr-2')).items).toMatchObject([{ id: second.id }]);
  });
});

it('shows a request’s follow-up notes', async () => {
  const workOrder = await uploadWorkOrder();

  await site.upload(
    'notes',
    buildNote(workOrder, { parent_type: 'work_order', text: 'Worse now.' }),
  );

  const detail = await site.getJson(workOrderDetailSchema, `/work-orders/${workOrder.id}`);
  expect(detail.notes).toMatchObject([{ text: 'Worse now.' }]);
});

describe('a review', () => {
  it('reaches the phone with its comment', async () => {
    const workOrder = await uploadWorkOrder();
    const { next_since } = (await site.operator.get('/work-orders')).json();

    await submitReview(workOrder, { comment: 'Planned for Monday.' });

    const download = await site.operator.get(`/work-orders?since=${next_since}`);
    expect(download.json().items).toMatchObject([
      { review_status: 'accepted', review_comment: 'Planned for Monday.' },
    ]);
  });

  it('is refused when the operator has edited the request since', async () => {
    const workOrder = await uploadWorkOrder();
    await site.upload(
      'work-orders',
      buildWorkOrder(site.asset, { ...workOrder, revision: 2, priority: 'urgent' }),
    );

    const response = await submitReview(workOrder);

    expect(response.json()).toMatchObject({ code: 'review_conflict' });
  });

  it('is refused when another supervisor has decided since', async () => {
    const workOrder = await uploadWorkOrder();
    await submitReview(workOrder, { status: 'done' });

    const response = await submitReview(workOrder);

    expect(response.json()).toMatchObject({ code: 'review_conflict' });
  });

  it('needs a comment to reject', async () => {
    const response = await submitReview(await uploadWorkOrder(), {
      status: 'rejected',
      comment: ' ',
    });

    expect(response.statusCode).toBe(400);
  });
});
