import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES, photoAcknowledgementSchema, photoUploadSchema } from '@gaugewalk/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Queryable } from '../../database/database';
import { createApiError } from '../../errors';
import { ERROR_RESPONSES, recordParamsSchema } from '../../http/schemas';
import { runWithAuthorLock } from '../records/author-lock';
import { getUploadContext } from '../records/upload-context';
import { processJpeg } from './jpeg';
import { findPhotoContent, storePhoto } from './queries';

export const photoQuerySchema = z.object({ size: z.literal('thumbnail').optional() });

const photoFormSchema = photoUploadSchema.extend({
  file: z
    .instanceof(Buffer, { error: 'Expected a file' })
    .meta({ type: 'string', format: 'binary' }),
});

/** Reads the multipart form into `request.body`, for the route's schema to validate. */
async function readPhotoForm(request: FastifyRequest): Promise<void> {
  const fields = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      fields.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // The parser's errors for malformed input have no status code and would become a 500.
    const { code, message } = error as FastifyError;
    throw code === 'FST_REQ_FILE_TOO_LARGE'
      ? createApiError('photo_too_large', `file exceeds ${MAX_PHOTO_BYTES} bytes`)
      : createApiError('invalid_request', `Invalid multipart/form-data body: ${message}`);
  }
  request.body = Object.fromEntries(fields);
}

export async function sendPhoto(
  database: Queryable,
  reply: FastifyReply,
  siteId: string,
  id: string,
  size?: 'thumbnail',
): Promise<FastifyReply> {
  const content = await findPhotoContent(database, siteId, id, size);
  if (content === undefined) throw createApiError('not_found', `No photo with id ${id}`);
  return reply
    .type('image/jpeg')
    .header('cache-control', 'private, max-age=86400, immutable')
    .send(content);
}

export const photoRoutes: FastifyPluginAsyncZod = async (server) => {
  await server.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, fieldSize: 100, files: 1, parts: 10 },
  });

  server.put(
    '/photos/:id',
    {
      preValidation: readPhotoForm,
      schema: {
        summary: 'Upload a JPEG photo',
        consumes: ['multipart/form-data'],
        params: recordParamsSchema,
        body: photoFormSchema,
        response: { 200: photoAcknowledgementSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const { id } = request.params;
      const { file, ...parent } = request.body;
      const photo = { id, ...parent, ...(await processJpeg(file)) };
      await runWithAuthorLock(server.database, request.author, (transaction) =>
        storePhoto(transaction, getUploadContext(request), photo),
      );
      return { id, remote_key: `photos/${id}` };
    },
  );

  server.get(
    '/photos/:id',
    {
      schema: {
        summary: 'Download a JPEG photo or its thumbnail',
        produces: ['image/jpeg'],
        params: recordParamsSchema,
        querystring: photoQuerySchema,
      },
    },
    ({ author, params, query }, reply) =>
      sendPhoto(server.database, reply, author.site_id, params.id, query.size),
  );
};
