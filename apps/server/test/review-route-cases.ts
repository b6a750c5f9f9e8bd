import { addMilliseconds } from 'date-fns';

import {
  buildLog,
  buildNode,
  buildNote,
  buildProcedureContent,
  buildResult,
  buildRun,
  buildTask,
  buildWorkOrder,
} from './builders';
import type { RouteCase } from './console-route-cases';
import { TEST_TIME } from './fake-clock';
import type { TestSite } from './seed';

/** Uploads one record of each kind that the review pages show. */
async function seedActivity({ operator, asset, procedure, task }: TestSite) {
  const run = buildRun(procedure);
  const result = buildResult(task, { run_id: run.id, value: '62' });
  const workOrder = buildWorkOrder(asset, { result_id: result.id });
  await operator.upload('notes', buildNote(result));
  await operator.upload('results', result);
  await operator.upload('logs', buildLog({ asset_id: asset.id }));
  await operator.upload('work-orders', workOrder);
  await operator.upload('runs', run);
  return { run, result, workOrder, asset };
}

function createActivityCase(
  getRequest: (
    activity: Awaited<ReturnType<typeof seedActivity>>,
  ) => Awaited<ReturnType<NonNullable<RouteCase['prepare']>>> = () => ({}),
): RouteCase {
  return { prepare: async (site) => getRequest(await seedActivity(site)) };
}

const SCHEDULED_CASE: RouteCase = {
  prepare: async ({ asset, publish }) => {
    const schedule = { times: ['09:30'], weekdays: [2], minutes_before: 60, minutes_after: 60 };
    await publish(buildProcedureContent([buildNode(asset, [buildTask()])], { schedule }));
    return {};
  },
};

const DRIFT_CASE: RouteCase = {
  prepare: async ({ operator, procedure, task }) => {
    await operator.upload('runs', buildRun(procedure));
    for (const [index, value] of ['40', '42', '44', '46', '48'].entries()) {
      const recorded_at = addMilliseconds(TEST_TIME, index).toISOString();
      await operator.upload('results', buildResult(task, { value, recorded_at }));
    }
    return {};
  },
};

export const REVIEW_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /open-counts': createActivityCase(),
  'GET /overview': SCHEDULED_CASE,
  'GET /rounds': SCHEDULED_CASE,
  'GET /drift-warnings': DRIFT_CASE,
  'GET /handover': createActivityCase(),
  'GET /exceptions': createActivityCase(),
  'GET /exceptions/:id': createActivityCase(({ result }) => ({ params: { id: result.id } })),
  'POST /acknowledgements': {
    ...createActivityCase(({ result }) => ({
      payload: { results: [{ id: result.id, revision: 1 }], comment: '' },
    })),
    otherSiteStatus: 404,
  },
  'GET /runs': createActivityCase(),
  'GET /runs/:id': createActivityCase(({ run }) => ({ params: { id: run.id } })),
  'GET /assets/:id/trends': createActivityCase(({ asset }) => ({ params: { id: asset.id } })),
  'GET /work-orders': createActivityCase(),
  'GET /work-orders/:id': createActivityCase(({ workOrder }) => ({ params: { id: workOrder.id } })),
  'PUT /work-orders/:id/review': createActivityCase(({ workOrder }) => ({
    params: { id: workOrder.id },
    payload: { revision: 1, previous_status: 'new', status: 'accepted', comment: '' },
  })),
  'GET /logs': createActivityCase(),
  'GET /exports/results': createActivityCase(),
  'GET /exports/runs/:id': createActivityCase(({ run }) => ({ params: { id: run.id } })),
  'GET /exports/exceptions': createActivityCase(),
  'GET /exports/work-orders': createActivityCase(),
  'GET /exports/logs': createActivityCase(),
};
