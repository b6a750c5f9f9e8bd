import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { getErrorMessage, hasErrorCode } from './client';

/** Shows `error` beside `fieldName` if the server answered with `code`. */
export function setFieldError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  code: string,
  fieldName: Path<Values>,
): void {
  if (!hasErrorCode(error, code)) return;
  setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
}

/** Returns `error` unless it has `code`, which a form shows beside a field instead. */
export function omitFieldError(error: unknown, code: string): unknown {
  return hasErrorCode(error, code) ? null : error;
}
