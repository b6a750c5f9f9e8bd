import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../api/client';
import { Icon } from './icon';
import { TONE_CLASSES, type Tone } from './tone';

export const TONE_ICONS: Record<Tone, string> = {
  neutral: mdiInformationOutline,
  primary: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

interface BannerProps {
  tone?: Tone;
  icon?: string;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({
  tone = 'primary',
  icon,
  title,
  action,
  children,
}: BannerProps): ReactNode {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex items-start gap-2.5 rounded-xl px-3.5 py-3', TONE_CLASSES[tone])}
    >
      <Icon path={icon ?? TONE_ICONS[tone]} className="mt-px" />
      <div className="min-w-0 flex-1 wrap-break-word">
        {title && <p className="font-semibold">{title}</p>}
        <div className="text-foreground">{children}</div>
      </div>
      {action && <div className="shrink-0 self-center print:hidden">{action}</div>}
    </div>
  );
}

/** Shows the error of a query or mutation, and nothing without one. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger">{getErrorMessage(error)}</Banner> : null;
}
