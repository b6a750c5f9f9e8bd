import type { Procedure } from '@gaugewalk/domain';
import { Button, EmptyState, Screen, StackHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { goBack } from '../../../shell';
import type { Run } from '../../../state';

interface UnreadableRunViewProps {
  procedure: Procedure;
  run: Run;
  onAbandon(): void;
}

/** An open run whose procedure version is quarantined. The server sends only the latest version. */
export function UnreadableRunView({
  procedure,
  run,
  onAbandon,
}: UnreadableRunViewProps): ReactNode {
  return (
    <Screen
      header={<StackHeader title={procedure.code} subtitle={procedure.title} onBack={goBack} />}
      footer={<Button label="Abandon this run" onPress={onAbandon} />}
    >
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title="This run can’t be continued"
        message={`Version ${run.procedure_version} of the procedure is damaged on this phone. The readings you saved are safe and will be uploaded. A value that is typed but not saved will be lost. Abandon the run to start a new one.`}
      />
    </Screen>
  );
}
