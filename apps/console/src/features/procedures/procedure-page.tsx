import type { Procedure } from '@gaugewalk/domain';
import { procedureStateSchema, type ProcedureState } from '@gaugewalk/domain/console/procedures';
import { mdiArchiveOutline, mdiPencilOutline, mdiQrcode, mdiRestore } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Navigate, useParams } from 'react-router';

import { buildApiUrl } from '../../api/client';
import { useApiQuery } from '../../api/use-api-query';
import { Banner } from '../../components/banner';
import { Button, ButtonLink, DownloadLink } from '../../components/button';
import { Page } from '../../components/page';
import { QueryState } from '../../components/states';
import { useSiteTime } from '../../hooks/use-site-time';
import { RetireDialog } from './components/retire-dialog';
import { VersionBadge } from './components/version-badge';
import { VersionContent } from './components/version-content';
import { VersionHistory } from './components/version-history';

/** Shows the version in the URL, or else the current one. */
export function ProcedurePage(): ReactNode {
  const { id, version } = useParams();
  const query = useApiQuery(procedureStateSchema, `/procedures/${id}`);

  return (
    <QueryState query={query}>
      {({ published, last_edit }) =>
        published === null ? (
          <Navigate to={`/procedures/${id}/edit`} replace />
        ) : (
          <PublishedProcedure
            procedure={published}
            draft={last_edit}
            version={Number(version ?? published.version)}
          />
        )
      }
    </QueryState>
  );
}

interface PublishedProcedureProps {
  procedure: Procedure;
  draft: ProcedureState['last_edit'];
  version: number;
}

function PublishedProcedure({ procedure, draft, version }: PublishedProcedureProps): ReactNode {
  const [isChangingRetirement, setIsChangingRetirement] = useState(false);
  const { formatTime } = useSiteTime();
  const { id, retired } = procedure;

  return (
    <Page
      title={procedure.title}
      subtitle={procedure.code}
      parent={{ to: '/procedures', label: 'Procedures' }}
      badge={<VersionBadge version={procedure.version} retired={retired} />}
      actions={
        <>
          <Button
            icon={retired ? mdiRestore : mdiArchiveOutline}
            onClick={() => setIsChangingRetirement(true)}
          >
            {retired ? 'Restore' : 'Retire'}
          </Button>
          {!retired && (
            <DownloadLink href={buildApiUrl('/labels', { procedure_id: id })} icon={mdiQrcode}>
              Labels
            </DownloadLink>
          )}
          <ButtonLink to={`/procedures/${id}/edit`} variant="primary" icon={mdiPencilOutline}>
            {draft ? 'Continue draft' : 'Edit'}
          </ButtonLink>
        </>
      }
    >
      {draft && (
        <Banner tone="warning" title="There is an unpublished draft">
          {draft.author_name} last changed it {formatTime(draft.updated_at)}. Operators get it once
          it is published.
        </Banner>
      )}
      {version < procedure.version && (
        <Banner
          title={`You are reading version ${version}`}
          action={
            <ButtonLink to={`/procedures/${id}`} size="small" variant="primary">
              Show current
            </ButtonLink>
          }
        >
          New runs no longer use it. Runs that started on it keep it.
        </Banner>
      )}
      <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_17rem]">
        <div className="flex min-w-0 flex-col gap-4">
          <VersionContent procedureId={id} version={version} />
        </div>
        <VersionHistory procedureId={id} selectedVersion={version} />
      </div>
      {isChangingRetirement && (
        <RetireDialog procedure={procedure} onClose={() => setIsChangingRetirement(false)} />
      )}
    </Page>
  );
}
