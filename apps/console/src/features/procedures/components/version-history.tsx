import { versionPageSchema } from '@gaugewalk/domain/console/procedures';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { usePagedList } from '../../../api/use-paged-list';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { PagedList } from '../../../components/paged-list';
import { CellText } from '../../../components/table';
import { useSiteTime } from '../../../hooks/use-site-time';

interface VersionHistoryProps {
  procedureId: string;
  selectedVersion: number;
}

export function VersionHistory({ procedureId, selectedVersion }: VersionHistoryProps): ReactNode {
  const path = `/procedures/${procedureId}/versions`;
  const list = usePagedList(versionPageSchema, path);
  const { formatTime } = useSiteTime();

  return (
    <Card title="Versions" className="print:hidden">
      <PagedList list={list} emptyState={null}>
        {(versions) => (
          <ul>
            {versions.map(({ version, retired, author_name, published_at }) => (
              <li key={version} className="border-muted not-first:border-t">
                <Link
                  to={`${path}/${version}`}
                  aria-current={version === selectedVersion}
                  className="hover:bg-primary-soft/50 aria-[current=true]:bg-primary-soft flex items-center justify-between gap-2 px-4 py-2.5 -outline-offset-2"
                >
                  <CellText
                    title={`Version ${version}`}
                    detail={`${author_name} · ${formatTime(published_at)}`}
                  />
                  {retired && <Badge>Retired</Badge>}
                </Link>
              </li>
            ))}
          </ul>
        )}
      </PagedList>
    </Card>
  );
}
