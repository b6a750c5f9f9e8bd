import {
  acknowledgementSchema,
  type BatchAcknowledgement,
  batchAcknowledgementSchema,
  MAX_RESULTS_PER_BATCH,
  type ResultBatchItem,
  resultBatchItemSchema,
  resultUploadSchema,
} from '@gaugewalk/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getOnlyRow } from '../../database/database';
import { ApiError, createApiError } from '../../errors';
import { ERROR_RESPONSES, recordParamsSchema } from '../../http/schemas';
import { getUploadContext } from '../records/upload-context';
import { storeResults } from './store-results';
import { TaskRulesCache } from './task-rules';

type BatchAnswer = BatchAcknowledgement['items'][number];

/** Leaves the items to `parseBatchItem`, so that an invalid one fails alone. */
const batchSchema = z.object({
  items: z
    .array(z.unknown().describe('The body of PUT /results/{id}, with its id'))
    .max(MAX_RESULTS_PER_BATCH),
});
const compiledItemSchema = z.compile(resultBatchItemSchema);

/** Throws for an item without a valid id, because no answer could refer to it. */
function parseBatchItem(item: unknown, index: number): ResultBatchItem | BatchAnswer {
  const parsed = compiledItemSchema.safeParse(item);
  if (parsed.success) return parsed.data;

  const id = recordParamsSchema.safeParse(item).data?.id;
  if (id === undefined)
    throw createApiError('invalid_request', `body/items/${index}/id must be a UUID`);
  return { id, error: createApiError('invalid_request', z.prettifyError(parsed.error)).body };
}

export const resultRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const taskRules = new TaskRulesCache(database);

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
        await storeResults(database, taskRules, getUploadContext(request), [upload]),
      );
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    },
  );

  server.put(
    '/results',
    {
      // The answer repeats ids that were just validated, so parsing it again would only cost time.
      serializerCompiler: () => JSON.stringify,
      // It is at most 11 KB of random ids, of which compression would save little.
      compress: false,
      schema: {
        summary: 'Upload a batch of results',
        body: batchSchema,
        response: { 200: batchAcknowledgementSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const items = request.body.items.map(parseBatchItem);
      const uploads = items.filter((item) => 'task_id' in item);
      const outcomes = await storeResults(database, taskRules, getUploadContext(request), uploads);
      const outcomesByItem = new Map<object, (typeof outcomes)[number] | undefined>(
        uploads.map((upload, index) => [upload, outcomes[index]]),
      );
      return {
        items: items.map((item) => {
          const outcome = outcomesByItem.get(item) ?? item;
          return outcome instanceof ApiError ? { id: item.id, error: outcome.body } : outcome;
        }),
      };
    },
  );
};
