import { ActionSheet, IconButton, ReasonSheet } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAppDispatch, useCommand, useFocusedSelector } from '../../../shell';
import { abandonRun, selectUnsavedInputs } from '../../../state';
import { formatDiscardWarning } from '../run-labels';
import { getSummaryRoute } from '../run-route';

const ABANDON_REASONS = ['Called away', 'End of shift', 'Plant shut down', 'Started by mistake'];

/** Stays mounted without `openRunId`, so that a failed write to abandon a run keeps the reason. */
export function RunMenu({ openRunId }: { openRunId: string | undefined }): ReactNode {
  const dispatch = useAppDispatch();
  const command = useCommand();
  const [openSheet, setOpenSheet] = useState<'menu' | 'abandon' | null>(null);
  const [runId, setRunId] = useState('');
  const unsavedInputs = useFocusedSelector((state) => selectUnsavedInputs(state, runId));
  const messageLines = [
    'The readings you saved are kept and uploaded. The run can’t be resumed.',
    ...unsavedInputs.map(formatDiscardWarning),
  ];

  function openMenu(menuRunId: string): void {
    setRunId(menuRunId);
    setOpenSheet('menu');
  }

  function closeSheet(): void {
    setOpenSheet(null);
    command.reset();
  }

  return (
    <>
      {openRunId && (
        <IconButton icon="dots-horizontal" label="More" onPress={() => openMenu(openRunId)} />
      )}
      <ActionSheet
        visible={openSheet === 'menu'}
        title="This run"
        onClose={closeSheet}
        actions={[
          {
            label: 'Run summary',
            description: 'See what is done and what is left',
            icon: 'clipboard-list-outline',
            onPress: () => router.navigate(getSummaryRoute(runId)),
          },
          {
            label: 'Abandon run',
            description: 'Stop here and keep the readings',
            icon: 'cancel',
            destructive: true,
            onPress: () => setOpenSheet('abandon'),
          },
        ]}
      />
      <ReasonSheet
        destructive
        visible={openSheet === 'abandon'}
        title="Abandon this run?"
        message={messageLines.join('\n\n')}
        reasons={ABANDON_REASONS}
        submitLabel="Abandon run"
        loading={command.isRunning}
        error={command.error?.message}
        onSubmit={(reason) =>
          void command.run(() => dispatch(abandonRun({ runId, reason })), closeSheet)
        }
        onClose={closeSheet}
      />
    </>
  );
}
