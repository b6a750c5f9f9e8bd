import { Banner, Button } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { RepeatedTapGuard } from '../../../components/repeated-tap-guard';
import { useAppDispatch, useCommand, useServices } from '../../../shell';
import { completeRun, isRunOpen, type Run } from '../../../state';

const BLOCKED_REASON = 'Finish what is listed under “Before you can complete”.';

export function SummaryFooter({ run, isBlocked }: { run: Run; isBlocked: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const command = useCommand();
  const [hasTappedWhileBlocked, setHasTappedWhileBlocked] = useState(false);
  const showsComplete = isRunOpen(run) || command.isRunning;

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
    <RepeatedTapGuard stateKey={showsComplete ? 'open' : 'finished'}>
      {hasTappedWhileBlocked && isBlocked && (
        <Banner tone="warning" title="This run isn’t finished" message={BLOCKED_REASON} />
      )}
      {command.error && <Banner tone="danger" title={command.error.message} />}
      {showsComplete ? (
        <Button
          icon="check"
          label="Complete"
          blocked={isBlocked}
          loading={command.isRunning}
          accessibilityHint={isBlocked ? BLOCKED_REASON : undefined}
          onPress={requestCompletion}
        />
      ) : (
        <Button label="Back to Procedures" onPress={() => router.dismissTo('/')} />
      )}
    </RepeatedTapGuard>
  );
}
