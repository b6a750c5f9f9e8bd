import { Button, EmptyState, Screen } from '@gaugewalk/ui';
import type { ComponentProps, ReactNode } from 'react';

interface ErrorScreenProps extends Omit<ComponentProps<typeof EmptyState>, 'action'> {
  actionLabel: string;
  onAction(): void;
}

export function ErrorScreen({
  actionLabel,
  onAction,
  ...emptyStateProps
}: ErrorScreenProps): ReactNode {
  return (
    <Screen
      contentClassName="grow justify-center"
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <EmptyState {...emptyStateProps} />
    </Screen>
  );
}
