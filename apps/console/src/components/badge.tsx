import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { TONE_CLASSES, type Tone } from './tone';

interface BadgeProps {
  tone?: Tone;
  icon?: string;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon, children }: BadgeProps): ReactNode {
  return (
    <span
      className={clsx(
        'inline-flex shrink-0 items-center gap-1 rounded-full px-2.5 font-sans text-[0.8125rem]/6.5 font-semibold whitespace-nowrap',
        TONE_CLASSES[tone],
        // The tone's background would not show on a selected row.
        'in-aria-[current=true]:bg-card',
      )}
    >
      {icon && <Icon path={icon} className="size-4" />}
      {children}
    </span>
  );
}
