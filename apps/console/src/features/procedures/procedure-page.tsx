import type { Procedure } from '@gaugewalk/domain';
import { procedureStateSchema, type ProcedureState } from '@gaugewalk/domain/console/procedures';
import {
  mdiArchiveOutline,
  mdiClipboardCheckOutline,
  mdiHistory,
  mdiPencilOutline,
  mdiQrcode,
} from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { Navigate, useNavigate, useParams } from 'react-router';

import { appendQuery, buildApiUrl } from '../../api/client';
import { useApiQuery } from '../../api/use-api-query';
import { Badge } from '../../components/badge';
import { Banner } from '../../components/banner';
import { Button, ButtonLink, DownloadLink } from '../../components/button';
import { Menu } from '../../components/menu';
import { Page } from '../../components/page';
import { RecordPage } from '../../components/record-page';
import { useSiteTime } from '../../hooks/use-site-time';
import { RetireDialog } from './components/retire-dialog';
import { VersionBadge } from './components/version-badge';
import { VersionContent } from './components/version-content';
import { VersionHistory } from './components/version-history';

const PARENT = { to: '/procedures', label: 'Procedures' };

/** Shows the version in the URL, or else the current one. */
export function ProcedurePage(): ReactNode {
  const { id, version } = useParams();
  const query = useApiQuery(procedureStateSchema, `/procedures/${id}`);

  return (
    <RecordPage title="Procedure" parent={PARENT} query={query}>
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
    </RecordPage>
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
  const navigate = useNavigate();
  const { id, retired } = procedure;
  const isEarlierVersion = version < procedure.version;

  return (
    <Page
      title={procedure.title}
      subtitle={procedure.code}
      parent={PARENT}
      badge={
        isEarlierVersion ? (
          <Badge>Version {version}</Badge>
        ) : (
          <VersionBadge version={procedure.version} retired={retired} />
        )
      }
      actions={
        <>
          {!retired && (
            <DownloadLink href={buildApiUrl('/labels', { procedure_id: id })} icon={mdiQrcode}>
              QR labels
            </DownloadLink>
          )}
          <ButtonLink to={`/procedures/${id}/edit`} variant="primary" icon={mdiPencilOutline}>
            {draft ? 'Continue draft' : 'Edit'}
          </ButtonLink>
          <Menu
            label="More actions"
            items={[
              {
                label: 'Show runs',
                icon: mdiClipboardCheckOutline,
                onSelect: () => navigate(appendQuery('/runs', { search: procedure.code })),
              },
              {
                label: 'Show changes',
                icon: mdiHistory,
                onSelect: () => navigate(`/audit-log?record_id=${id}`),
              },
              {
                label: 'Retire',
                icon: mdiArchiveOutline,
                isDestructive: true,
                disabled: retired,
                onSelect: () => setIsChangingRetirement(true),
              },
            ]}
          />
        </>
      }
    >
      {retired && (
        <Banner
          title="This procedure is retired"
          action={
            <Button size="small" variant="primary" onClick={() => setIsChangingRetirement(true)}>
              Restore
            </Button>
          }
        >
          It is not on the phones and is never due. Its results are kept.
        </Banner>
      )}
      {draft && (
        <Banner tone="warning" title="There is an unpublished draft">
          {draft.author_name} last changed it {formatTime(draft.updated_at)}. Operators get it once
          it is published.
        </Banner>
      )}
      {isEarlierVersion && (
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
