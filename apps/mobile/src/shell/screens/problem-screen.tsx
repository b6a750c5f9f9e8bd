import { Button, EmptyState, Screen } from '@gaugewalk/ui';
import type { ComponentProps, ReactNode } from 'react';

interface ProblemScreenProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  actionLabel: string;
  onAction(): void;
}

export function ProblemScreen({
  actionLabel,
  onAction,
  ...problem
}: ProblemScreenProps): ReactNode {
  return (
    <Screen
      contentClassName="grow justify-center"
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <EmptyState {...problem} />
    </Screen>
  );
}
