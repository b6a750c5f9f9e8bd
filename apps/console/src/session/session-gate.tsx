import { consoleSessionSchema } from '@gaugewalk/domain/console/session';
import { useQuery } from '@tanstack/react-query';
import { Dialog } from 'radix-ui';
import type { ReactNode } from 'react';

import { requestJson } from '../api/client';
import { queryClient, SESSION_QUERY_KEY, type SessionState } from '../api/query-client';
import { LaunchScreen } from '../components/launch-screen';
import { QueryState } from '../components/states';
import { SessionContext } from './session-context';
import { SignInPage } from './sign-in-page';

async function fetchSessionState(): Promise<SessionState> {
  const session = await requestJson(consoleSessionSchema.nullable(), 'GET', '/session');
  const previousState = queryClient.getQueryData<SessionState>(SESSION_QUERY_KEY);
  if (!previousState) return session && { session, isExpired: false };
  if (!session) return { ...previousState, isExpired: true };

  // Reloading discards the cached data and unsaved input of the previous user.
  if (session.user.id !== previousState.session.user.id) window.location.reload();
  return { session, isExpired: false };
}

/** Renders `children` for a signed-in supervisor, and otherwise sign-in at the same URL. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const sessionQuery = useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSessionState });
  if (sessionQuery.isPending) return <LaunchScreen />;

  return (
    <QueryState query={sessionQuery}>
      {(state) =>
        state === null ? (
          <SignInPage />
        ) : (
          <SessionContext value={state.session}>
            {children}
            {state.isExpired && <ExpiredSessionDialog email={state.session.user.email} />}
          </SessionContext>
        )
      }
    </QueryState>
  );
}

function ExpiredSessionDialog({ email }: { email: string }): ReactNode {
  return (
    <Dialog.Root open>
      <Dialog.Portal>
        <Dialog.Overlay className="bg-background fixed inset-0 z-50 overflow-y-auto">
          <Dialog.Content aria-describedby={undefined} className="outline-none">
            <Dialog.Title className="sr-only">Session ended</Dialog.Title>
            <SignInPage expiredEmail={email} />
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
