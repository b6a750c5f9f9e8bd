import { formatCount } from '@gaugewalk/domain';
import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useFocusedSelector } from '../../../shell';
import { selectQuarantinedCount } from '../../../state';

export function QuarantineNotice(): ReactNode {
  const quarantinedCount = useFocusedSelector(selectQuarantinedCount);
  if (quarantinedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="database-alert-outline"
      title={`${formatCount(quarantinedCount, 'saved item')} can’t be read`}
      message="Nothing was erased, and your other work is not affected. Tell your supervisor before you sign out."
    />
  );
}
