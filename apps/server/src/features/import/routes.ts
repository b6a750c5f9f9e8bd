import multipart from '@fastify/multipart';
import {
  assetImportSchema,
  FILE_TOO_LARGE_MESSAGE,
  importKindSchema,
  MAX_IMPORT_BYTES,
  procedureImportSchema,
} from '@gaugewalk/domain/console/import';
import { revisionSchema } from '@gaugewalk/domain/console/procedures';
import { Mutex } from 'es-toolkit';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createApiError } from '../../errors';
import { runEdit } from '../console-procedures/edit-context';
import { importAssets, prepareAssetImport } from './import-assets';
import { importProcedure, previewProcedureImport } from './import-procedure';
import { ASSET_COLUMNS } from './plan-asset-import';
import { PROCEDURE_COLUMNS } from './procedure-columns';
import { SpreadsheetError } from './spreadsheet/limits';
import { type Column, readTable, type Table } from './spreadsheet/read-table';
import { buildCsvTemplate, buildXlsxTemplate } from './templates';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const templateQuerySchema = z.object({ kind: importKindSchema, format: z.enum(['csv', 'xlsx']) });
const assetOptions = { schema: { response: { 200: assetImportSchema } } };

/** The server keeps nothing between a preview and its import: both send the file. */
export const importRoutes: FastifyPluginAsyncZod = async (server) => {
  await server.register(multipart, { limits: { fileSize: MAX_IMPORT_BYTES, parts: 1 } });
  server.setErrorHandler((error) => {
    if (!(error instanceof SpreadsheetError)) throw error;
    throw createApiError('invalid_spreadsheet', 'file is not an importable table', error.message);
  });

  server.get(
    '/import/template',
    { schema: { querystring: templateQuerySchema } },
    async ({ query: { kind, format } }, reply) =>
      reply
        .type(CONTENT_TYPES[format])
        .header('content-disposition', `attachment; filename="${kind}-template.${format}"`)
        .send(format === 'csv' ? buildCsvTemplate(kind) : await buildXlsxTemplate(kind)),
  );

  // A table takes far more memory than its file, so the process holds one at a time.
  const tableMutex = new Mutex();

  async function processTable<Key extends string, Result>(
    request: FastifyRequest,
    columns: Record<Key, Column>,
    operation: (table: Table<Key>) => Promise<Result>,
  ): Promise<Result> {
    const file = await readUploadedFile(request);
    await tableMutex.acquire();
    try {
      return await operation(await readTable(file, columns));
    } finally {
      tableMutex.release();
    }
  }

  server.post('/import/assets/preview', assetOptions, (request) =>
    processTable(request, ASSET_COLUMNS, async (table) => {
      const plan = await prepareAssetImport(server.database, request.supervisor.site_id, table);
      return plan.preview;
    }),
  );

  server.post('/import/assets', assetOptions, (request) =>
    processTable(request, ASSET_COLUMNS, (table) =>
      runEdit(request, ({ transaction, author }) => importAssets(transaction, author, table)),
    ),
  );

  server.post(
    '/import/procedure/preview',
    { schema: { response: { 200: procedureImportSchema } } },
    (request) =>
      processTable(request, PROCEDURE_COLUMNS, (table) =>
        runEdit(request, ({ transaction, author }) =>
          previewProcedureImport(transaction, author.site_id, table),
        ),
      ),
  );

  server.post(
    '/import/procedure',
    { schema: { querystring: revisionSchema.partial() } },
    (request) =>
      processTable(request, PROCEDURE_COLUMNS, async (table) => {
        const { revision } = request.query;
        return {
          id: await runEdit(request, (context) => importProcedure(context, table, revision)),
        };
      }),
  );
};

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const content = await request
    .file()
    .then((part) => part?.toBuffer())
    .catch((error: FastifyError) => {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE'
        ? createApiError(
            'too_large',
            `file exceeds ${MAX_IMPORT_BYTES} bytes`,
            FILE_TOO_LARGE_MESSAGE,
          )
        : createApiError('invalid_request', `Invalid multipart body: ${error.message}`);
    });
  if (content === undefined) throw createApiError('invalid_request', 'Expected a file part');
  return content;
}
