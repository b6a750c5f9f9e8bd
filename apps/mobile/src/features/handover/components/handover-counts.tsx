import { Card, CountTile, type ThemeColor } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { SiteHandover } from '../use-handover';

interface HandoverCountsProps {
  handover: SiteHandover;
  /** When false, a count of zero is shown as unknown. */
  isComplete: boolean;
}

export function HandoverCounts({ handover, isComplete }: HandoverCountsProps): ReactNode {
  const counts: { label: string; count: number; color: ThemeColor }[] = [
    { label: 'Out of limit', count: handover.outOfLimitReadings.length, color: 'danger' },
    { label: 'Skipped', count: handover.skippedNodes.length, color: 'warning' },
    { label: 'Unfinished', count: handover.unfinishedRuns.length, color: 'warning' },
    { label: 'Missed', count: handover.missedRounds.length, color: 'danger' },
    { label: 'Requests', count: handover.workOrders.length, color: 'warning' },
    { label: 'Logs', count: handover.logs.length, color: 'foreground' },
  ];

  return (
    <Card className="flex-row flex-wrap gap-0 p-2">
      {counts.map(({ label, count, color }) => (
        <CountTile
          key={label}
          label={label}
          count={count === 0 && !isComplete ? null : count}
          color={color}
          variant="title"
          className="w-1/3 py-2"
        />
      ))}
    </Card>
  );
}
