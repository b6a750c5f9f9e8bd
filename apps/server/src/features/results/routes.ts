import {
  acknowledgementSchema,
  batchAcknowledgementSchema,
  idSchema,
  MAX_RESULTS_PER_BATCH,
  type ResultBatchItem,
  resultBatchItemSchema,
  resultUploadSchema,
} from '@gaugewalk/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getOnlyRow } from '../../database/database';
import { ApiError, createApiError } from '../../errors';
import { limitArrayLength } from '../../http/array-limit';
import { ERROR_RESPONSES, recordParamsSchema } from '../../http/schemas';
import { getUploadContext } from '../records/upload-context';
import { storeResults } from './store-results';

/** Requires only the ids, so that an invalid item fails alone. */
const batchSchema = z.object({
  items: z
    .array(
      z
        .looseObject({ id: idSchema })
        .meta({ description: 'The body of PUT /results/{id}, with its id' }),
    )
    .max(MAX_RESULTS_PER_BATCH),
});

function parseBatchItem(item: unknown): ResultBatchItem | ApiError {
  const parsed = resultBatchItemSchema.safeParse(item);
  return parsed.success
    ? parsed.data
    : createApiError('invalid_request', z.prettifyError(parsed.error));
}

export const resultRoutes: FastifyPluginAsyncZod = async (server) => {
  server.put(
    '/results/:id',
    {
      schema: {
        summary: 'Upload a result',
        params: recordParamsSchema,
        body: resultUploadSchema,
        response: { 200: acknowledgementSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const upload = { ...request.body, id: request.params.id };
      const outcome = getOnlyRow(
        await storeResults(server.database, getUploadContext(request), [upload]),
      );
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    },
  );

  server.put(
    '/results',
    {
      preValidation: limitArrayLength('items', MAX_RESULTS_PER_BATCH),
      schema: {
        summary: 'Upload a batch of results',
        body: batchSchema,
        response: { 200: batchAcknowledgementSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { items } = request.body;
      const outcomes = await storeResults(
        server.database,
        getUploadContext(request),
        items.map(parseBatchItem),
      );
      return {
        items: outcomes.map((outcome, index) =>
          outcome instanceof ApiError
            ? { id: String(items[index]?.id), error: outcome.body }
            : outcome,
        ),
      };
    },
  );
};
