import type { CellError, ImportErrors } from '@gaugewalk/domain/console/import';

import { createApiError } from '../../errors';

export const MAX_PREVIEW_ITEM_COUNT = 200;

/** Keeps the first error of each cell, since later ones usually follow from it. */
export function summarizeErrors(errors: readonly CellError[]): ImportErrors {
  const errorsByCell = new Map<string, CellError>();
  for (const error of errors) {
    const key = `${error.row} ${error.column}`;
    if (!errorsByCell.has(key)) errorsByCell.set(key, error);
  }
  const sortedErrors = [...errorsByCell.values()].sort((left, right) => left.row - right.row);
  return {
    error_count: sortedErrors.length,
    errors: sortedErrors.slice(0, MAX_PREVIEW_ITEM_COUNT),
  };
}

export function assertNoErrors({ error_count, errors: [error] }: ImportErrors): void {
  if (error === undefined) return;
  throw createApiError(
    'invalid_spreadsheet',
    `error_count is ${error_count}, the first in row ${error.row}, column "${error.column}"`,
    `Nothing was imported. Row ${error.row}: ${error.message}`,
  );
}
