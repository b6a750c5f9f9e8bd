import { convertToDraft } from '@gaugewalk/domain/console/procedure-conversion';

import type { RouteCase } from './console-route-cases';
import type { TestSite } from './seed';
import { buildFileForm } from './spreadsheets';

const revision = 'version-1';
const getParams = ({ procedure }: TestSite) => ({ id: procedure.id, version: 1 });

const procedureCase: RouteCase = { prepare: (site) => ({ params: getParams(site) }) };
const assetImportCase: RouteCase = {
  prepare: ({ asset }) => ({ payload: buildFileForm(`Tag,Name\n${asset.tag_code},Renamed`) }),
};
const procedureImportCase: RouteCase = {
  prepare: ({ asset }) => ({
    payload: buildFileForm(
      `Code,Title,Asset tag,Asset name,Task,Type\nPR-9,Round,${asset.tag_code},Pump,Leaks?,Text`,
    ),
  }),
};

export const AUTHORING_ROUTE_CASES: Record<string, RouteCase> = {
  'GET /procedures': {},
  'POST /procedures': { prepare: () => ({ payload: { code: 'PR-9', title: 'Round' } }) },
  'GET /procedures/:id': procedureCase,
  'PUT /procedures/:id/draft': {
    prepare: (site) => ({
      params: getParams(site),
      payload: { revision, content: { ...convertToDraft(site.procedure), title: 'Renamed' } },
    }),
  },
  'DELETE /procedures/:id/draft': {
    prepare: (site) => ({ params: getParams(site), query: { revision } }),
  },
  'POST /procedures/:id/versions': {
    prepare: (site) => ({ params: getParams(site), payload: { revision } }),
  },
  'PUT /procedures/:id/retired': {
    prepare: (site) => ({ params: getParams(site), payload: { retired: true } }),
  },
  'GET /procedures/:id/versions': procedureCase,
  'GET /procedures/:id/versions/:version': procedureCase,
  'GET /import/template': { prepare: () => ({ query: { kind: 'assets', format: 'xlsx' } }) },
  'POST /import/assets/preview': assetImportCase,
  'POST /import/assets': assetImportCase,
  'POST /import/procedure/preview': procedureImportCase,
  'POST /import/procedure': procedureImportCase,
};
