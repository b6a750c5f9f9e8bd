import type { Services } from '../device/services';
import { syncStatusChanged } from '../state/reducer';
import type { AppStore } from '../state/store';
import type { SyncOutcome } from '../state/sync-status';

export const PASS_INTERVAL_MS = 5 * 60 * 1000;
export const FIRST_RETRY_DELAY_MS = 30 * 1000;

interface Scheduler {
  /** Replaces the timer of the next automatic pass. */
  scheduleNextPass(previousOutcome: SyncOutcome): void;
  stop(): void;
}

/** Doubles with each failure up to the regular interval. Jitter shortens it by up to a half. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), PASS_INTERVAL_MS);
  return maxDelayMs * (1 - Math.random() / 2);
}

/** Calls `startPass` on reconnection, on return to the foreground, on request and on a timer. */
export function startScheduler(
  store: AppStore,
  { appLifecycle, clock, connectivity }: Pick<Services, 'appLifecycle' | 'clock' | 'connectivity'>,
  startPass: () => void,
): Scheduler {
  let isInForeground = true;
  let isStopped = false;
  let failureCount = 0;
  let handledRequestCount = store.getState().syncStatus.passRequestCount;
  let cancelTimer: (() => void) | undefined;

  const subscriptions = [
    connectivity.subscribe((isConnected) => {
      if (isConnected === store.getState().syncStatus.isConnected) return;
      store.dispatch(syncStatusChanged({ isConnected }));
      if (isConnected) startPass();
    }),
    appLifecycle.subscribe((isNowInForeground) => {
      isInForeground = isNowInForeground;
      if (isInForeground) startPass();
      else cancelTimer?.();
    }),
    store.subscribe(() => {
      const { passRequestCount } = store.getState().syncStatus;
      if (passRequestCount === handledRequestCount) return;
      handledRequestCount = passRequestCount;
      startPass();
    }),
  ];

  return {
    scheduleNextPass({ status }) {
      cancelTimer?.();
      // An expired session waits for sign-in, which an early retry cannot bring about.
      failureCount = status === 'succeeded' || status === 'session_expired' ? 0 : failureCount + 1;
      if (isStopped || !isInForeground) return;
      const delayMs = failureCount === 0 ? PASS_INTERVAL_MS : getRetryDelayMs(failureCount);
      cancelTimer = clock.setTimeout(startPass, delayMs);
    },
    stop() {
      isStopped = true;
      cancelTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
