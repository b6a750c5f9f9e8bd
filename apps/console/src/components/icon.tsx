import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { TONE_CLASSES, type Tone } from './tone';

/** `path` is an icon from `@mdi/js`. It is 20 px unless `className` sets a size. */
export function Icon({ path, className }: { path: string; className?: string }): ReactNode {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={20}
      height={20}
      className={clsx('shrink-0 fill-current', className)}
    >
      <path d={path} />
    </svg>
  );
}

export function IconTile({ path, tone = 'neutral' }: { path: string; tone?: Tone }): ReactNode {
  return (
    <span
      className={clsx('grid size-11 shrink-0 place-items-center rounded-xl', TONE_CLASSES[tone])}
    >
      <Icon path={path} className="size-6" />
    </span>
  );
}
