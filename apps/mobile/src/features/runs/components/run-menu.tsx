import { ActionSheet, IconButton } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { getSummaryRoute } from '../run-route';

interface RunMenuProps {
  runId: string;
  onAbandon(): void;
}

export function RunMenu({ runId, onAbandon }: RunMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="dots-horizontal" label="More" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title="This run"
        onClose={() => setIsOpen(false)}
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
            onPress: onAbandon,
          },
        ]}
      />
    </>
  );
}
