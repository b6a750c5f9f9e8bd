import { joinDetails, UNLOCK_METHOD_LABELS, type UnlockMethod } from '@gaugewalk/domain';
import type { RunDetail } from '@gaugewalk/domain/console/runs';
import { mdiBarcodeScan, mdiKeyboardOutline, mdiLockOutline, mdiQrcodeScan } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { RowList } from '../../components/row-list';
import type { NodeReport } from './run-report';
import { TaskRow } from './task-row';
import { useRunTime } from './use-run-time';

const UNLOCK_ICONS: Record<UnlockMethod, string> = {
  camera: mdiQrcodeScan,
  peripheral: mdiBarcodeScan,
  manual: mdiKeyboardOutline,
};

export function NodeCard({ run, report }: { run: RunDetail; report: NodeReport }): ReactNode {
  const formatRunTime = useRunTime(run);
  const { node, unlock, tasks } = report;
  const asset = run.procedure.assets.find(({ id }) => id === node.asset_id);

  return (
    <Card
      className="break-inside-avoid"
      title={
        <>
          {node.title}{' '}
          <Link
            to={`/assets/${node.asset_id}`}
            className="text-muted-foreground ml-1 font-sans text-sm font-normal hover:underline"
          >
            {joinDetails(asset?.name, `tag ${node.tag_code}`)}
          </Link>
        </>
      }
      actions={
        unlock ? (
          <Badge
            tone={unlock.method === 'manual' ? 'warning' : 'neutral'}
            icon={UNLOCK_ICONS[unlock.method]}
          >
            <span className="sr-only">Unlocked: </span>
            {joinDetails(UNLOCK_METHOD_LABELS[unlock.method], formatRunTime(unlock.unlocked_at))}
          </Badge>
        ) : (
          run.status !== 'awaited' && <Badge icon={mdiLockOutline}>Not unlocked</Badge>
        )
      }
    >
      <RowList>
        {tasks.map((taskReport) => (
          <TaskRow key={taskReport.task.id} run={run} report={taskReport} />
        ))}
      </RowList>
    </Card>
  );
}
