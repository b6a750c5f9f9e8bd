import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { UploadedRecordType } from '../../database/schema';
import { ignoreRequestBodies } from '../../http/ignore-bodies';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSE, recordParamsSchema } from '../../http/schemas';
import { runWithAuthorLock } from './author-lock';
import { deleteRecord } from './delete-record';

const RECORD_TYPES_BY_PATH: Record<string, UploadedRecordType> = {
  '/photos/:id': 'photo',
  '/notes/:id': 'note',
  '/results/:id': 'task_result',
  '/logs/:id': 'log',
  '/work-orders/:id': 'work_order',
  '/runs/:id': 'run',
};

export const deletionRoutes: FastifyPluginAsyncZod = async (server) => {
  ignoreRequestBodies(server);
  for (const [path, type] of Object.entries(RECORD_TYPES_BY_PATH)) {
    server.delete(
      path,
      {
        schema: {
          summary: 'Delete a record with its notes and photos',
          params: recordParamsSchema,
          response: { ...NO_CONTENT_RESPONSE, ...ERROR_RESPONSES },
        },
      },
      async ({ author, params }, reply) => {
        await runWithAuthorLock(server.database, author, (transaction) =>
          deleteRecord(transaction, author, type, params.id),
        );
        return reply.status(204).send(null);
      },
    );
  }
};
