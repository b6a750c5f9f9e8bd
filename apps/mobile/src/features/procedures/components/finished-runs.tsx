import { formatCount, formatRelativeTime } from '@gaugewalk/domain';
import { ListRow } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ExpandableGroup } from '../../../components/expandable-group';
import { useFocusedSelector, useNow } from '../../../shell';
import { isRunOpen, selectRuns } from '../../../state';
import { getSummaryRoute } from '../../runs/run-route';

const STATUS_APPEARANCES = {
  in_progress: { label: 'In progress', icon: 'walk', tone: 'primary' },
  completed: { label: 'Queued', icon: 'cloud-upload-outline', tone: 'warning' },
  uploaded: { label: 'Uploaded', icon: 'cloud-check-outline', tone: 'success' },
  abandoned: { label: 'Abandoned', icon: 'cancel', tone: 'neutral' },
} as const;

export function FinishedRuns({ procedureId }: { procedureId: string }): ReactNode {
  const runs = useFocusedSelector(selectRuns);
  const now = useNow();

  return (
    <ExpandableGroup
      title="Your finished runs"
      className="pt-3"
      initialCount={3}
      items={runs.filter((run) => run.procedure_id === procedureId && !isRunOpen(run))}
      renderRow={(run) => {
        const { label, icon, tone } = STATUS_APPEARANCES[run.status];
        return (
          <ListRow
            key={run.id}
            title={`Started ${formatRelativeTime(new Date(run.started_at), now)}`}
            subtitle={`${label} · v${run.procedure_version} · ${formatCount(run.result_count, 'result')}`}
            icon={icon}
            tone={tone}
            onPress={() => router.navigate(getSummaryRoute(run.id))}
          />
        );
      }}
    />
  );
}
