import { formatDrift } from '@gaugewalk/domain';
import { DRIFT_PROCEDURES_PER_PAGE, trendPageSchema } from '@gaugewalk/domain/console/trends';
import { mdiTrendingDown, mdiTrendingUp } from '@mdi/js';
import type { ReactNode } from 'react';

import { usePagedList } from '../../api/use-paged-list';
import { ErrorBanner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconTile } from '../../components/icon';
import { LinkRow, RowList } from '../../components/row-list';
import { ErrorState } from '../../components/states';
import { CellText, RowLink } from '../../components/table';

const REFRESH_INTERVAL_MS = 60_000;

export const DRIFT_ICONS = { min: mdiTrendingDown, max: mdiTrendingUp };

/** Renders nothing while loading, and when no procedure has a drifting reading. */
export function DriftWarnings(): ReactNode {
  const { items, query } = usePagedList(trendPageSchema, '/drift-warnings', undefined, {
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  if (items.length === 0 && !query.hasNextPage && !query.isError) return null;

  return (
    <Card title="Drifting towards a limit">
      <RowList>
        {items.map(
          ({ task_id, task, asset, drift }) =>
            drift && (
              <LinkRow key={task_id}>
                <IconTile path={DRIFT_ICONS[drift.limit]} tone="warning" />
                <CellText
                  title={
                    <RowLink to={`/assets/${asset.id}`}>
                      {asset.name} · {task.prompt}
                    </RowLink>
                  }
                  detail={formatDrift(task, drift)}
                />
              </LinkRow>
            ),
        )}
        {query.hasNextPage && (
          <li className="text-muted-foreground flex items-center justify-between gap-3 px-4 py-2.5 text-sm">
            {items.length === 0 ? 'None in' : 'These are from'} the procedures walked most recently.
            <Button
              size="small"
              isPending={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              Check {DRIFT_PROCEDURES_PER_PAGE} more
            </Button>
          </li>
        )}
      </RowList>
      {query.isFetchNextPageError ? (
        <div className="px-4 pb-4">
          <ErrorBanner error={query.error} />
        </div>
      ) : (
        query.isError &&
        items.length === 0 && <ErrorState error={query.error} onRetry={() => query.refetch()} />
      )}
    </Card>
  );
}
