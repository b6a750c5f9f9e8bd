import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudSyncOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { Icon } from '../../../components/icon';
import type { Draft } from './use-draft';

export function SaveStatus({ draft }: { draft: Draft }): ReactNode {
  const [icon, text] = describeSaveStatus(draft);
  return (
    <p role="status" className="text-muted-foreground mr-2 flex items-center gap-1.5 text-sm">
      <Icon path={icon} />
      {text}
    </p>
  );
}

function describeSaveStatus(draft: Draft): [icon: string, text: string] {
  if (!draft.hasUnsavedChanges) {
    return [mdiCloudCheckOutline, draft.hasDraft ? 'Draft saved' : 'No changes yet'];
  }
  return draft.saveError || draft.conflict
    ? [mdiCloudAlertOutline, 'Not saved']
    : [mdiCloudSyncOutline, 'Saving…'];
}
