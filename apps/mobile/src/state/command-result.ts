import type { z } from 'zod';

type CommandErrorCode =
  | 'not_saved'
  | 'not_found'
  | 'invalid'
  | 'read_only'
  | 'node_locked'
  | 'tag_mismatch'
  | 'run_ended'
  | 'run_incomplete'
  | 'note_required'
  | 'photo_limit'
  | 'photo_failed'
  | 'invalid_address'
  | 'insecure_address'
  | 'wrong_credentials'
  | 'throttled'
  | 'no_connection'
  | 'not_gaugewalk'
  | 'malformed_response'
  | 'server_error';

type FieldErrors = Partial<Record<string, string>>;

/** `message` and `fieldErrors` are shown to the operator. */
export class CommandError extends Error {
  readonly code: CommandErrorCode;
  readonly fieldErrors: FieldErrors;

  constructor(code: CommandErrorCode, message: string, fieldErrors: FieldErrors = {}) {
    super(message);
    this.name = 'CommandError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export type CommandResult<Value = void> =
  { isOk: true; value: Value } | { isOk: false; error: CommandError };

const NOT_SAVED_MESSAGE = 'Not saved. Free up some space on this phone, then try again.';

/** Any error other than a `CommandError` comes from storage, and is reported as `not_saved`. */
export async function toCommandResult<Value>(
  execute: () => Promise<Value>,
): Promise<CommandResult<Value>> {
  try {
    return { isOk: true, value: await execute() };
  } catch (error) {
    if (error instanceof CommandError) return { isOk: false, error };
    const notSavedError = new CommandError('not_saved', NOT_SAVED_MESSAGE);
    notSavedError.cause = error;
    return { isOk: false, error: notSavedError };
  }
}

export function createFieldError(
  field: string,
  message: string,
  code: CommandErrorCode = 'invalid',
): CommandError {
  return new CommandError(code, message, { [field]: message });
}

/** Throws an `invalid` error that has the first message of each field. */
export function parseFields<Fields>(schema: z.ZodType<Fields>, input: unknown): Fields {
  const { data, error } = schema.safeParse(input);
  if (error === undefined) return data;

  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) fieldErrors[String(issue.path[0])] ??= issue.message;
  throw new CommandError('invalid', error.issues[0]?.message ?? error.message, fieldErrors);
}

export function requireFound<Value>(value: Value | undefined, label: string): Value {
  if (value === undefined) {
    throw new CommandError('not_found', `This ${label} is no longer on this phone.`);
  }
  return value;
}
