import { mdiAlertCircleOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { ApiError, getErrorMessage } from '../api/client';
import { Button } from './button';
import { IconTile } from './icon';
import type { Tone } from './tone';

const SKELETON_ROW_WIDTHS = ['w-2/5', 'w-1/4', 'w-1/3', 'w-1/5'];

interface EmptyStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, description, action }: EmptyStateProps): ReactNode {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center px-6 py-12 text-center">
      <IconTile path={icon} tone={tone} />
      <p className="font-display mt-3 text-base font-semibold wrap-anywhere">{title}</p>
      {description && <p className="text-muted-foreground mt-1 text-balance">{description}</p>}
      {action && <div className="mt-5 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}

export function LoadingState(): ReactNode {
  return (
    <div role="status" aria-label="Loading" className="space-y-6 p-4 motion-safe:animate-pulse">
      {SKELETON_ROW_WIDTHS.map((width) => (
        <div key={width} className="space-y-2">
          <div className={`bg-muted h-4 rounded-md ${width}`} />
          <div className="bg-muted h-3 w-3/5 rounded-md" />
        </div>
      ))}
    </div>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  // A query is rejected with 400 when an id or filter in the page's URL is malformed.
  const isNotFound = error instanceof ApiError && [400, 404].includes(error.status);
  return (
    <div role="alert">
      {isNotFound ? (
        <EmptyState
          icon={mdiMapMarkerQuestionOutline}
          title="Not found"
          description="It may have been deleted. Check the link, or choose a page from the menu."
        />
      ) : (
        <EmptyState
          icon={mdiAlertCircleOutline}
          tone="danger"
          title="This could not be loaded"
          description={getErrorMessage(error)}
          action={<Button onClick={onRetry}>Try again</Button>}
        />
      )}
    </div>
  );
}
