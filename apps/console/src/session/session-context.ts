import type { ConsoleSession } from '@gaugewalk/domain/console/session';
import { createContext, use } from 'react';

import type { SessionState } from '../api/query-client';

export const SessionContext = createContext<SessionState>(null);

export function useSessionState(): NonNullable<SessionState> {
  const state = use(SessionContext);
  if (!state) throw new Error('useSessionState must be called inside SessionGate');
  return state;
}

export function useSession(): ConsoleSession {
  return useSessionState().session;
}
