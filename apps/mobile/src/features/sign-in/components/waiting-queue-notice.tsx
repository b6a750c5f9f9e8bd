import { formatCount } from '@gaugewalk/domain';
import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { StoredAccount } from '../../../session/session-state';

interface WaitingQueueNoticeProps {
  account: StoredAccount;
  onPress(): void;
}

export function WaitingQueueNotice({ account, onPress }: WaitingQueueNoticeProps): ReactNode {
  const { unsynced_count, user } = account;
  return (
    <Banner
      icon="cloud-upload-outline"
      title={`${user.display_name} has ${formatCount(unsynced_count, 'item')} waiting`}
      message={`Sign in as ${user.email} to send ${unsynced_count === 1 ? 'it' : 'them'}.`}
      onPress={onPress}
    />
  );
}
