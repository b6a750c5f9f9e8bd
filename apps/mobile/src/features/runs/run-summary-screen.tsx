import { Card, Screen, StackHeader, Text } from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '../../components/not-found-screen';
import { SectionList } from '../../components/section-list';
import { goBack, useFocusedSelector } from '../../shell';
import {
  isRunOpen,
  selectRun,
  selectRunProcedure,
  selectRunProgress,
  selectUnsavedInputs,
} from '../../state';
import { RunOverview } from './components/run-overview';
import { SummaryFooter } from './components/summary-footer';
import { SummaryListRow } from './components/summary-list-row';
import { UnreadableRunSummary } from './components/unreadable-run-summary';
import { UploadState } from './components/upload-state';
import { buildSummarySections, listBlockingRows } from './summary-rows';

export function RunSummaryScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const run = useFocusedSelector((state) => selectRun(state, runId));
  const procedure = useFocusedSelector((state) => selectRunProcedure(state, runId));
  const progress = useFocusedSelector((state) => selectRunProgress(state, runId));
  const unsavedInputs = useFocusedSelector((state) => selectUnsavedInputs(state, runId));
  if (!run) return <NotFoundScreen subject="run" />;
  if (!procedure || !progress) return <UnreadableRunSummary run={run} />;

  const blockingRows = listBlockingRows(run, progress.nodes, unsavedInputs);
  const header = (
    <View className="gap-3">
      {!isRunOpen(run) && <UploadState run={run} />}
      <RunOverview run={run} procedure={procedure} counts={progress} />
      {run.abandon_reason ? (
        <Card className="gap-1">
          <Text variant="secondary">Reason for abandoning</Text>
          <Text>{run.abandon_reason}</Text>
        </Card>
      ) : null}
    </View>
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader title="Run summary" onBack={goBack} />}
      footer={<SummaryFooter run={run} firstBlockingRow={blockingRows[0]} />}
    >
      <SectionList
        // The list returns to its top when the run ends or stops being blocked.
        key={`${isRunOpen(run)}:${blockingRows.length > 0}`}
        header={header}
        sections={buildSummarySections(progress.nodes, blockingRows)}
        renderRow={(row) => <SummaryListRow runId={runId} row={row} />}
      />
    </Screen>
  );
}
