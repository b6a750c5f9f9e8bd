import { FILE_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from '@gaugewalk/domain/console/import';
import type { z } from 'zod';

import { ApiError, requestJson } from '../../api/client';

/**
 * Copies `file` into memory, so that the import sends the bytes that were previewed even if the
 * file is saved again in between.
 */
async function buildFileForm(file: File): Promise<FormData> {
  if (file.size > MAX_IMPORT_BYTES) throw new ApiError(413, 'too_large', FILE_TOO_LARGE_MESSAGE);
  const form = new FormData();
  form.append('file', new Blob([await file.arrayBuffer()]), file.name);
  return form;
}

export interface Upload<Preview> {
  form: FormData;
  preview: Preview;
}

export async function requestPreview<Preview>(
  previewSchema: z.ZodType<Preview>,
  path: string,
  file: File,
): Promise<Upload<Preview>> {
  const form = await buildFileForm(file);
  return { form, preview: await requestJson(previewSchema, 'POST', path, form) };
}
