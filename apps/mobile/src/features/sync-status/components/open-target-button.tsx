import { Button } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { QueueItemTarget } from '../../../state';
import { useOpenQueueTarget } from '../use-open-queue-target';

interface OpenTargetButtonProps {
  target: QueueItemTarget;
  /** The record's title, for the accessible name. */
  title: string;
}

export function OpenTargetButton({ target, title }: OpenTargetButtonProps): ReactNode {
  const openTarget = useOpenQueueTarget();
  return (
    <Button
      variant="muted"
      size="sm"
      className="flex-1"
      label="Open"
      aria-label={`Open ${title}`}
      onPress={() => openTarget(target)}
    />
  );
}
