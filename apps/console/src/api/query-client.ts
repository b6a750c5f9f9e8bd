import type { ConsoleSession } from '@gaugewalk/domain/console/session';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from './client';

const MAX_RETRY_COUNT = 2;

export const SESSION_QUERY_KEY = ['session'];

/** An expired session is kept so that its page stays mounted behind the sign-in form. */
export type SessionState = { session: ConsoleSession; isExpired: boolean } | null;

/** `forbidden` means that the user is no longer a supervisor. */
function expireSessionIfUnauthorized(error: Error): void {
  if (!hasErrorCode(error, 'unauthenticated') && !hasErrorCode(error, 'forbidden')) return;
  queryClient.setQueryData<SessionState>(
    SESSION_QUERY_KEY,
    (state) => state && { ...state, isExpired: true },
  );
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof ApiError && (error.status === 0 || error.status >= 500);
  return isTransient && failureCount < MAX_RETRY_COUNT;
}

export const queryClient: QueryClient = new QueryClient({
  // `networkMode: 'always'` fails with a message when offline; the default waits silently.
  defaultOptions: {
    queries: { retry: shouldRetry, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: expireSessionIfUnauthorized }),
  mutationCache: new MutationCache({
    onError: expireSessionIfUnauthorized,
    // One change can affect lists, counts and the audit log, so every active query is refetched.
    onSuccess: (_data, _variables, _onMutateResult, mutation) =>
      mutation.meta?.skipInvalidation ? undefined : queryClient.invalidateQueries(),
  }),
});
