import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAccount } from '../../../shell';
import type { LogView } from '../../../state';
import { formatUploadError } from '../../sync-status/queue-labels';
import { useSyncPass } from '../../sync-status/use-sync-pass';
import { ControlRoomNotice } from '../../work-orders/components/control-room-notice';

/** For a log that has not synced. */
export function LogUploadState({ log }: { log: LogView }): ReactNode {
  const { sync } = useAccount();
  const retry = useSyncPass(() => sync.retryItem('log', log.id));

  return (
    <>
      {log.category === 'safety' && <ControlRoomNotice subject="This safety log" />}
      {log.sync_state === 'failed' && (
        <Banner
          tone="danger"
          title="This log could not be sent"
          message={formatUploadError(log.sync_error ?? '')}
          action={{ label: 'Retry', loading: retry.isRunning, onPress: retry.start }}
        />
      )}
    </>
  );
}
