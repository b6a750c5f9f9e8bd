import { type ErrorBody, MAX_PHOTOS_PER_PARENT } from '@gaugewalk/domain';

/** Each code with its HTTP status and its message in the user's words. */
const ERROR_CATALOGUE = {
  invalid_request: [400, 'The server could not read what was sent.'],
  invalid_value: [400, 'This answer does not fit the task. Enter it again.'],
  invalid_photo: [400, 'This photo is damaged or is not a JPEG. Take it again.'],
  invalid_draft: [400, 'This draft has problems. Correct them, then publish again.'],
  invalid_spreadsheet: [400, 'This file has errors. Correct them, then import it again.'],
  invalid_credentials: [401, 'Wrong email or password.'],
  unauthenticated: [401, 'Your session has ended. Sign in again.'],
  forbidden: [403, 'Your account is not allowed to do this.'],
  account_deactivated: [403, 'This account is deactivated. Ask your supervisor.'],
  not_author: [403, 'Someone else recorded this, so only they can change it.'],
  supervisor_required: [403, 'The console is for supervisors. Operators use the phone app.'],
  cross_site_request: [403, 'This request came from another website, so it was refused.'],
  https_required: [403, 'Use the server’s https:// address.'],
  not_found: [404, 'This was not found on the server.'],
  unknown_task: [404, 'The server does not know this task. Tell your supervisor.'],
  unknown_procedure: [404, 'The server does not know this procedure. Tell your supervisor.'],
  unknown_asset: [404, 'The server does not know this asset. Choose another one.'],
  revision_conflict: [409, 'The server already holds a different copy of this.'],
  run_ended: [409, 'This run has already ended on the server.'],
  too_many_photos: [
    409,
    `The server already holds ${MAX_PHOTOS_PER_PARENT} photos for this. Remove one, then sync again.`,
  ],
  last_supervisor: [409, 'The site needs an active supervisor. Make someone else one first.'],
  own_password_reset: [409, 'Change your own password in Settings.'],
  asset_in_use: [409, 'A procedure still visits this asset. Remove its nodes and publish first.'],
  asset_conflict: [
    409,
    'Someone else has just changed this asset. Cancel to see their change, then edit it again.',
  ],
  concurrent_publish: [409, 'Someone has just published a procedure with this asset. Save again.'],
  review_conflict: [409, 'This changed after you opened it. Check the change, then try again.'],
  email_taken: [409, 'Another account already uses this email.'],
  tag_code_taken: [409, 'Another asset already has this tag code.'],
  procedure_code_taken: [409, 'Another procedure already has this code.'],
  node_id_taken: [409, 'A node here belongs to another procedure. Remove it and add it again.'],
  draft_conflict: [409, 'Someone else changed this procedure in the meantime.'],
  task_id_taken: [409, 'A task here belongs to another procedure. Remove it and add it again.'],
  too_large: [413, 'This is too large to send.'],
  photo_too_large: [413, 'This photo is too large. Take it again.'],
  unsupported_media_type: [415, 'The server could not read what was sent.'],
  too_many_logins: [429, 'Too many sign-in attempts. Try again in 15 minutes.'],
  rate_limited: [429, 'The server is busy. Try again in a minute.'],
  internal_error: [500, 'Something went wrong on the server. Try again later.'],
  unavailable: [503, 'The server is not available right now. Try again later.'],
} as const satisfies Record<string, readonly [statusCode: number, message: string]>;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: Required<ErrorBody>,
  ) {
    super(`${body.code}: ${body.details}`);
  }
}

/**
 * `details` is technical English that names the parameters and values. `message` replaces the
 * catalogue's where the user needs specifics.
 */
export function createApiError(code: ErrorCode, details: string, message?: string): ApiError {
  const [statusCode, defaultMessage] = ERROR_CATALOGUE[code];
  return new ApiError(statusCode, { code, message: message ?? defaultMessage, details });
}
