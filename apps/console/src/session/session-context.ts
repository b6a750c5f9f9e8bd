import type { ConsoleSession } from '@gaugewalk/domain/console/session';
import { createContext, use } from 'react';

export const SessionContext = createContext<ConsoleSession | null>(null);

export function useSession(): ConsoleSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionGate');
  return session;
}
