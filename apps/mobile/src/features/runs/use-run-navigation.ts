import { router } from 'expo-router';

import { useAccount } from '../../shell';
import { type RunTarget, selectRunRoute } from './run-route';

interface RunNavigation {
  /** Opens `target` above the current screen. */
  openRunTarget(target: RunTarget): void;
  /** Leaves Scan or Task entry for `target`, so that the stack does not grow during a round. */
  advanceToRunTarget(target: RunTarget): void;
}

/** Reads the store when called, so a route reflects the command that has just finished. */
export function useRunNavigation(): RunNavigation {
  const { store } = useAccount();
  return {
    openRunTarget: (target) => router.navigate(selectRunRoute(store.getState(), target)),
    advanceToRunTarget(target) {
      const route = selectRunRoute(store.getState(), target);
      // Returns to the summary if it opened this screen, and otherwise replaces this screen.
      if (route.pathname === '/runs/[runId]/summary') router.dismissTo(route);
      else router.replace(route);
    },
  };
}
