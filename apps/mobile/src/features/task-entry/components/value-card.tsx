import { Card, cn } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

interface ValueCardProps {
  isOutOfLimit: boolean;
  isFocused?: boolean;
  className?: string;
  children: ReactNode;
}

/** The border is always present, so that its colour changes without moving the content. */
export function ValueCard({
  isOutOfLimit,
  isFocused = false,
  className,
  children,
}: ValueCardProps): ReactNode {
  const borderClassName = isFocused ? 'border-primary' : 'border-card';
  return (
    <Card
      className={cn(
        'gap-1 border-2 px-3.5 py-2.5',
        isOutOfLimit ? 'border-danger' : borderClassName,
        className,
      )}
    >
      {children}
    </Card>
  );
}
