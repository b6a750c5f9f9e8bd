import type { RunStatus } from '@gaugewalk/domain/console/runs';
import { mdiCancel, mdiCheck, mdiCloudClockOutline, mdiWalk } from '@mdi/js';
import type { ReactNode } from 'react';

import { Badge } from '../../components/badge';
import { RUN_STATUS_LABELS } from './run-labels';

const STATUS_STYLES = {
  completed: { tone: 'success', icon: mdiCheck },
  in_progress: { tone: 'primary', icon: mdiWalk },
  abandoned: { tone: 'warning', icon: mdiCancel },
  awaited: { tone: 'neutral', icon: mdiCloudClockOutline },
} as const;

export function RunStatusBadge({ status }: { status: RunStatus }): ReactNode {
  return <Badge {...STATUS_STYLES[status]}>{RUN_STATUS_LABELS[status]}</Badge>;
}
