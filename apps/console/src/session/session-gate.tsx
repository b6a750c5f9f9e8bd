import { consoleSessionSchema } from '@gaugewalk/domain/console/session';
import { useQuery } from '@tanstack/react-query';
import { Dialog } from 'radix-ui';
import type { ReactNode } from 'react';

import { requestJson } from '../api/client';
import { queryClient, SESSION_QUERY_KEY, type SessionState } from '../api/query-client';
import { Card } from '../components/card';
import { LaunchScreen } from '../components/launch-screen';
import { StandalonePage } from '../components/standalone-page';
import { ErrorState } from '../components/states';
import { SessionContext } from './session-context';
import { SignInPage } from './sign-in-page';

async function fetchSessionState(): Promise<SessionState> {
  const session = await requestJson(consoleSessionSchema.nullable(), 'GET', '/session');
  const previousState = queryClient.getQueryData<SessionState>(SESSION_QUERY_KEY);
  if (!previousState) return session && { session, isExpired: false };
  if (!session) return { ...previousState, isExpired: true };
  if (session.user.id === previousState.session.user.id) return { session, isExpired: false };

  // Reloading discards the previous user's data, which stays hidden if `beforeunload` cancels it.
  window.location.reload();
  return { ...previousState, isExpired: true };
}

/** Renders `children` for a signed-in supervisor, and otherwise sign-in at the same URL. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const sessionQuery = useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchSessionState });
  if (sessionQuery.isPending) return <LaunchScreen />;
  if (sessionQuery.isLoadingError) {
    return (
      <StandalonePage title="Not available">
        <Card>
          <ErrorState error={sessionQuery.error} onRetry={() => sessionQuery.refetch()} />
        </Card>
      </StandalonePage>
    );
  }

  const state = sessionQuery.data;
  if (state === null) return <SignInPage />;
  return (
    <SessionContext value={state}>
      {children}
      {state.isExpired && <ExpiredSessionDialog email={state.session.user.email} />}
    </SessionContext>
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
