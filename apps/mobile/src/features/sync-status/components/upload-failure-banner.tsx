import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAccount } from '../../../shell';
import type { LogView } from '../../../state';
import { formatUploadError } from '../queue-labels';
import { useSyncPass } from '../use-sync-pass';

interface UploadFailureBannerProps {
  type: 'log' | 'result';
  record: Pick<LogView, 'id' | 'sync_state' | 'sync_error'>;
}

/** Renders nothing unless the upload of `record` has failed. */
export function UploadFailureBanner({ type, record }: UploadFailureBannerProps): ReactNode {
  const { sync } = useAccount();
  const retry = useSyncPass(() => sync.retryItem(type, record.id));
  if (record.sync_state !== 'failed') return null;

  return (
    <Banner
      tone="danger"
      title={`This ${type} could not be sent`}
      message={record.sync_error === null ? undefined : formatUploadError(record.sync_error)}
      action={{ label: 'Retry', loading: retry.isRunning, onPress: retry.start }}
    />
  );
}
