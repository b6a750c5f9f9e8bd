import { Button, EmptyState, Screen, StackHeader } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '../../../shell';
import { isRunOpen, type Run } from '../../../state';
import { UploadState } from './upload-state';

/** The summary of a run whose procedure version is quarantined. */
export function UnreadableRunSummary({ run }: { run: Run }): ReactNode {
  return (
    <Screen
      header={<StackHeader title="Run summary" onBack={goBack} />}
      footer={<Button label="Back to Procedures" onPress={() => router.dismissTo('/')} />}
    >
      {!isRunOpen(run) && <UploadState run={run} />}
      <EmptyState
        icon="file-alert-outline"
        tone="neutral"
        title="The readings can’t be listed here"
        message={`Version ${run.procedure_version} of the procedure is damaged on this phone. The readings you saved are not affected.`}
      />
    </Screen>
  );
}
