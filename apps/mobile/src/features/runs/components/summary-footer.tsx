import { Banner, Button } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RepeatedTapGuard } from '../../../components/repeated-tap-guard';
import { useAppDispatch, useCommand, useServices } from '../../../shell';
import { completeRun, isRunOpen, type Run } from '../../../state';
import type { SummaryRow } from '../summary-rows';
import { useRunNavigation } from '../use-run-navigation';

const BLOCKED_TITLE = 'This run isn’t finished';

interface SummaryFooterProps {
  run: Run;
  /** Undefined when the run can be completed. */
  firstBlockingRow: SummaryRow | undefined;
}

export function SummaryFooter({ run, firstBlockingRow }: SummaryFooterProps): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const command = useCommand();
  const [hasTappedWhileBlocked, setHasTappedWhileBlocked] = useState(false);
  const { openRunTarget } = useRunNavigation();
  const isBlocked = firstBlockingRow !== undefined;
  const isCompleteVisible = isRunOpen(run) || command.isRunning;

  function requestCompletion(): void {
    if (isBlocked) {
      haptics.play('warning');
      setHasTappedWhileBlocked(true);
      return;
    }
    void command.run(
      () => dispatch(completeRun(run.id)),
      () => haptics.play('success'),
    );
  }

  return (
    <RepeatedTapGuard stateKey={isCompleteVisible ? 'open' : 'finished'}>
      {hasTappedWhileBlocked && isBlocked && (
        <Banner
          tone="warning"
          title={BLOCKED_TITLE}
          message={`Next: ${firstBlockingRow.title}`}
          onPress={() =>
            openRunTarget({
              runId: run.id,
              nodeId: firstBlockingRow.nodeId,
              taskId: firstBlockingRow.taskId,
            })
          }
        />
      )}
      {command.error && <Banner tone="danger" title={command.error.message} />}
      {isCompleteVisible ? (
        <Button
          icon="check"
          label="Complete"
          blocked={isBlocked}
          loading={command.isRunning}
          accessibilityHint={isBlocked ? BLOCKED_TITLE : undefined}
          onPress={requestCompletion}
        />
      ) : (
        <Button label="Back to Procedures" onPress={() => router.dismissTo('/')} />
      )}
    </RepeatedTapGuard>
  );
}
