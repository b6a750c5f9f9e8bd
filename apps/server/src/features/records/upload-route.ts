import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import type { Queryable } from '../../database/database';
import { ERROR_RESPONSES, recordParamsSchema } from '../../http/schemas';
import { runWithAuthorLock } from './author-lock';
import { getUploadContext, type UploadContext } from './upload-context';

interface UploadRoute<Body, Response> {
  path: string;
  summary: string;
  bodySchema: z.ZodType<Body>;
  responseSchema: z.ZodType<Response>;
  store: (
    transaction: Queryable,
    context: UploadContext,
    upload: Body & { id: string },
  ) => Promise<Response>;
}

/** Adds the PUT of one JSON record. It answers only after the transaction has committed. */
export function addUploadRoute<Body, Response>(
  server: FastifyInstance,
  { path, summary, bodySchema, responseSchema, store }: UploadRoute<Body, Response>,
): void {
  server.put<{ Params: { id: string }; Body: object }>(
    path,
    {
      schema: {
        summary,
        params: recordParamsSchema,
        body: bodySchema,
        response: { 200: responseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => {
      const upload = { ...(request.body as Body), id: request.params.id };
      return runWithAuthorLock(server.database, request.author, (transaction) =>
        store(transaction, getUploadContext(request), upload),
      );
    },
  );
}
