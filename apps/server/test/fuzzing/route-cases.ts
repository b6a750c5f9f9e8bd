import { randomUUID } from 'node:crypto';

import { buildCsvTemplate } from '../../src/features/import/templates';
import { buildLog, buildNote, buildResult, buildRun, buildWorkOrder } from '../builders';
import { CONSOLE_ROUTE_CASES, type RouteCase } from '../console-route-cases';
import { TEST_TIME } from '../fake-clock';
import { buildPhotoForm, createJpeg, TEST_PASSWORD, type TestSite } from '../seed';
import { buildFileForm } from '../spreadsheets';

function createUploadCase(buildRecord: (site: TestSite) => { id: string }): RouteCase {
  return {
    prepare: (site) => {
      const { id, ...payload } = buildRecord(site);
      return { params: { id }, payload };
    },
  };
}

const loginCase: RouteCase = {
  prepare: ({ supervisor }) => ({ payload: { email: supervisor.email, password: TEST_PASSWORD } }),
};
const deletionCase: RouteCase = { prepare: () => ({ params: { id: randomUUID() } }) };
const wildcardCase: RouteCase = { prepare: () => ({ params: { '*': 'unknown' } }) };

const SYNC_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /openapi.json': {},
  'GET /health': {},
  'POST /auth/login': loginCase,
  'POST /auth/logout': {},
  'GET /site': {},
  'GET /procedures': {},
  'GET /assets': {},
  'GET /history': {},
  'GET /logs': {},
  'GET /work-orders': {},
  'GET /runs': {},
  'GET /photos/:id': { ...CONSOLE_ROUTE_CASES['GET /photos/:id'] },
  'PUT /photos/:id': {
    prepare: async () => ({
      params: { id: randomUUID() },
      payload: buildPhotoForm(
        { parent_type: 'log', parent_id: randomUUID() },
        await createJpeg(64, 48),
      ),
    }),
  },
  'PUT /notes/:id': createUploadCase(() => buildNote({ id: randomUUID() })),
  'PUT /results/:id': createUploadCase(({ task }) => buildResult(task)),
  'PUT /results': { prepare: ({ task }) => ({ payload: { items: [buildResult(task)] } }) },
  'PUT /logs/:id': createUploadCase(() => buildLog()),
  'PUT /work-orders/:id': createUploadCase(({ asset }) => buildWorkOrder(asset)),
  'PUT /runs/:id': createUploadCase(({ procedure }) =>
    buildRun(procedure, {
      node_unlocks: [{ node_id: randomUUID(), method: 'camera', unlocked_at: TEST_TIME }],
    }),
  ),
  'DELETE /photos/:id': deletionCase,
  'DELETE /notes/:id': deletionCase,
  'DELETE /results/:id': deletionCase,
  'DELETE /logs/:id': deletionCase,
  'DELETE /work-orders/:id': deletionCase,
  'DELETE /runs/:id': deletionCase,
};

const PUBLIC_CONSOLE_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /': {},
  'GET /console': {},
  'GET /console/*': wildcardCase,
  'GET /console/static/*': wildcardCase,
  'GET /console/api/*': wildcardCase,
  'GET /console/api/session': {},
  'POST /console/api/session': loginCase,
  'DELETE /console/api/session': {},
};

/** A template has every column, so a mutation can reach the parser of each. */
const assetImportCase: RouteCase = {
  prepare: () => ({ payload: buildFileForm(buildCsvTemplate('assets')) }),
};
const procedureImportCase: RouteCase = {
  prepare: () => ({ payload: buildFileForm(buildCsvTemplate('procedure')) }),
};

const consoleEntries = Object.entries({
  ...CONSOLE_ROUTE_CASES,
  'POST /import/assets/preview': assetImportCase,
  'POST /import/assets': assetImportCase,
  'POST /import/procedure/preview': procedureImportCase,
  'POST /import/procedure': procedureImportCase,
}).map(([route, routeCase]) => [route.replace(' ', ' /console/api'), routeCase]);

/** A valid request for every route of the server. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  ...SYNC_ROUTE_CASES,
  ...PUBLIC_CONSOLE_ROUTE_CASES,
  ...Object.fromEntries(consoleEntries),
};
