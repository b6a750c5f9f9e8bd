import { acknowledgementSchema, noteUploadSchema } from '@gaugewalk/domain';
import type { FastifyInstance } from 'fastify';

import { addUploadRoute } from '../records/upload-route';
import { storeNote } from './queries';

export async function noteRoutes(server: FastifyInstance): Promise<void> {
  addUploadRoute(server, {
    path: '/notes/:id',
    summary: 'Upload a note',
    bodySchema: noteUploadSchema,
    responseSchema: acknowledgementSchema,
    store: storeNote,
  });
}
