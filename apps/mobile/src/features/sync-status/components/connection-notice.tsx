import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useFocusedSelector } from '../../../shell';
import {
  selectIsConnected,
  selectIsSessionExpired,
  selectSyncOutcome,
  selectUnsyncedCount,
} from '../../../state';
import { selectIsServerReachable } from '../sync-summary';

/** Says why the last pass did not finish, or why the next one cannot start. */
export function ConnectionNotice(): ReactNode {
  const isSessionExpired = useFocusedSelector(selectIsSessionExpired);
  const isConnected = useFocusedSelector(selectIsConnected);
  const isServerReachable = useFocusedSelector(selectIsServerReachable);
  const unsyncedCount = useFocusedSelector(selectUnsyncedCount);
  const outcome = useFocusedSelector(selectSyncOutcome);

  if (isSessionExpired) {
    return (
      <Banner
        tone="warning"
        icon="account-clock-outline"
        title="Your session has expired"
        message="Your work is safe on this phone, and you can keep working. Sign in again to send it."
      />
    );
  }
  if (!isServerReachable) {
    return (
      <Banner
        icon="wifi-off"
        title={isConnected ? 'Can’t reach the server' : 'No signal'}
        message={
          unsyncedCount > 0
            ? 'Your work is safe on this phone. It will send when you reconnect.'
            : 'You can keep working. New work will send when you reconnect.'
        }
      />
    );
  }
  if (!outcome?.message || outcome.status === 'session_expired') return null;
  return <Banner tone="warning" title="Sync didn’t finish" message={outcome.message} />;
}
