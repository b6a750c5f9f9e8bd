import { versionSchema } from '@gaugewalk/domain';
import { idParamsSchema, pageQuerySchema } from '@gaugewalk/domain/console/paging';
import {
  draftSaveSchema,
  newProcedureSchema,
  procedureListQuerySchema,
  publishedVersionSchema,
  revisionSchema,
  savedDraftSchema,
} from '@gaugewalk/domain/console/procedures';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createDraft, discardDraft, saveDraft } from './drafts';
import { runEdit } from './edit-context';
import { getProcedureState } from './procedure-state';
import { publishDraft, setProcedureRetired } from './publishing';
import { getVersion, listProcedures, listVersions } from './queries';

/** Enough for the draft of the largest spreadsheet that can be imported. */
const MAX_DRAFT_BYTES = 8 * 1024 * 1024;

const params = idParamsSchema;
const versionParamsSchema = params.extend({ version: z.coerce.number().pipe(versionSchema) });
const versionResponse = { 200: publishedVersionSchema };

export const consoleProcedureRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get('/procedures', { schema: { querystring: procedureListQuerySchema } }, (request) =>
    listProcedures(server.database, request.supervisor.site_id, request.query),
  );

  server.post('/procedures', { schema: { body: newProcedureSchema } }, async (request) => ({
    id: await runEdit(request, (context) => createDraft(context, request.body)),
  }));

  server.get('/procedures/:id', { schema: { params } }, (request) =>
    getProcedureState(server.database, request.supervisor.site_id, request.params.id),
  );

  server.put(
    '/procedures/:id/draft',
    {
      bodyLimit: MAX_DRAFT_BYTES,
      schema: { params, body: draftSaveSchema, response: { 200: savedDraftSchema } },
    },
    (request) => runEdit(request, (context) => saveDraft(context, request.params.id, request.body)),
  );

  server.delete(
    '/procedures/:id/draft',
    { schema: { params, querystring: revisionSchema } },
    async (request, reply) => {
      const { revision } = request.query;
      await runEdit(request, (context) => discardDraft(context, request.params.id, revision));
      return reply.status(204).send();
    },
  );

  server.post(
    '/procedures/:id/versions',
    { schema: { params, body: revisionSchema, response: versionResponse } },
    (request) =>
      runEdit(request, (context) =>
        publishDraft(context, request.params.id, request.body.revision),
      ),
  );

  server.put(
    '/procedures/:id/retired',
    { schema: { params, body: z.object({ retired: z.boolean() }), response: versionResponse } },
    (request) =>
      runEdit(request, (context) =>
        setProcedureRetired(context, request.params.id, request.body.retired),
      ),
  );

  server.get(
    '/procedures/:id/versions',
    { schema: { params, querystring: pageQuerySchema } },
    ({ supervisor, params: { id }, query }) =>
      listVersions(server.database, supervisor.site_id, id, query.cursor),
  );

  server.get(
    '/procedures/:id/versions/:version',
    { schema: { params: versionParamsSchema } },
    (request) => getVersion(server.database, request.supervisor.site_id, request.params),
  );
};
