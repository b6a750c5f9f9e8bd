import { createContext, useSyncExternalStore } from 'react';

import type { SessionController } from '../session/session-controller';
import type { SessionState } from '../session/session-state';
import { useRequiredContext } from './use-required-context';

export const SessionControllerContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext, 'SessionControllerContext');
}

export function useSession(): SessionState {
  const { subscribe, getSnapshot } = useSessionController();
  return useSyncExternalStore(subscribe, getSnapshot);
}
