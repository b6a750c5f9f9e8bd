import { formatCount, formatSchedule, joinDetails } from '@gaugewalk/domain';
import { Badge, Banner, Card, cn, Icon, ProgressBar, Text, useIsLargeText } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../shell';
import { countRecordedTasks, formatStartTime, formatTaskProgress } from '../../runs/run-labels';
import { formatOtherOperator, getStatusBadge } from '../procedure-status';
import type { ProcedureDetail } from '../use-procedure-detail';

export function ProcedureOverview({ detail }: { detail: ProcedureDetail }): ReactNode {
  const { procedure, status, run, progress } = detail;
  const { retired, schedule, version: latestVersion } = status.procedure;
  const now = useNow();
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-3 pt-1">
      <View className="gap-1">
        <Text role="heading" variant="title">
          {procedure.title}
        </Text>
        <Text variant="secondary">
          {joinDetails(`Version ${procedure.version}`, procedure.description)}
        </Text>
      </View>
      {retired && (
        <Banner
          tone="warning"
          icon="archive-outline"
          title="This procedure has been retired"
          message={run ? 'You can still finish this run.' : 'No new runs can be started.'}
        />
      )}
      {!retired && latestVersion > procedure.version && (
        <Banner
          title="Newer version available"
          message={`Version ${latestVersion} applies to your next run.`}
        />
      )}
      {status.otherOperatorName ? (
        <Banner icon="walk" title={formatOtherOperator(status.otherOperatorName)} />
      ) : null}
      {run && (
        <View className="gap-2 px-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label">{formatTaskProgress(progress)}</Text>
            <Text variant="secondary">{`Started ${formatStartTime(run, now)}`}</Text>
          </View>
          <ProgressBar
            label="Progress of the run"
            value={countRecordedTasks(progress)}
            max={progress.taskCount}
          />
        </View>
      )}
      {!run && !retired && (
        <Card className={cn('py-3', isLargeText ? 'items-start gap-2' : 'flex-row items-center')}>
          {!isLargeText && <Icon name={schedule ? 'calendar-clock-outline' : 'map-marker-path'} />}
          <View className={cn(!isLargeText && 'flex-1')}>
            <Text variant="label">
              {`${formatCount(procedure.nodes.length, 'node')} · ${formatCount(progress.taskCount, 'task')}`}
            </Text>
            <Text variant="secondary">{schedule ? formatSchedule(schedule) : 'Not scheduled'}</Text>
          </View>
          <Badge {...getStatusBadge(status)} className={cn(!isLargeText && 'max-w-1/2')} />
        </Card>
      )}
    </View>
  );
}
