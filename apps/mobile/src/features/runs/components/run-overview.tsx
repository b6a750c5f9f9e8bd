import { formatCount, type Procedure, type ProgressCounts } from '@gaugewalk/domain';
import { CountTile, ProgressRing, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../shell';
import type { RunView } from '../../../state';
import { countRecordedTasks, formatRunPeriod } from '../run-labels';

const TILE_CLASSES = 'flex-1 rounded-2xl bg-card py-3';

const RING_TONES = {
  in_progress: 'primary',
  completed: 'success',
  uploaded: 'success',
  abandoned: 'neutral',
} as const;

interface RunOverviewProps {
  run: RunView;
  procedure: Procedure;
  counts: ProgressCounts;
}

export function RunOverview({ run, procedure, counts }: RunOverviewProps): ReactNode {
  const now = useNow();
  const recordedCount = countRecordedTasks(counts);

  return (
    <View className="items-center gap-1 pt-2">
      <ProgressRing
        label="Progress of the run"
        value={recordedCount}
        max={counts.taskCount}
        tone={RING_TONES[run.status]}
      >
        <Text variant="display">{recordedCount}</Text>
        <Text variant="caption" maxFontSizeMultiplier={1.1}>
          {`of ${formatCount(counts.taskCount, 'task')}`}
        </Text>
      </ProgressRing>
      <Text role="heading" variant="prompt" className="max-w-full pt-2 text-center">
        {procedure.title}
      </Text>
      <Text variant="secondary" className="max-w-full text-center">
        {`${procedure.code} v${procedure.version} · ${formatRunPeriod(run, now)}`}
      </Text>
      <View className="flex-row gap-2 self-stretch pt-4">
        <CountTile
          className={TILE_CLASSES}
          label="Done"
          count={counts.doneCount}
          color="foreground"
        />
        <CountTile
          className={TILE_CLASSES}
          label="Skipped"
          count={counts.skippedCount}
          color="warning"
        />
        <CountTile
          className={TILE_CLASSES}
          label="Out of limit"
          count={counts.outOfLimitCount}
          color="danger"
        />
      </View>
    </View>
  );
}
