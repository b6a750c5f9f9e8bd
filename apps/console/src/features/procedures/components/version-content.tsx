import { convertToDraftWithAssets, diffDrafts } from '@gaugewalk/domain/console/procedure-diff';
import { versionDetailSchema, type VersionDetail } from '@gaugewalk/domain/console/procedures';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../../api/use-api-query';
import { Card } from '../../../components/card';
import { CardQueryState } from '../../../components/query-state';
import { ChangeList } from './change-list';
import { NodeCards, ProcedureSummaryCard } from './procedure-outline';

interface VersionContentProps {
  procedureId: string;
  version: number;
}

export function VersionContent({ procedureId, version }: VersionContentProps): ReactNode {
  const query = useApiQuery(versionDetailSchema, `/procedures/${procedureId}/versions/${version}`);

  return (
    <CardQueryState query={query}>
      {(detail) => {
        const draft = convertToDraftWithAssets(detail.procedure);
        return (
          <>
            <ProcedureSummaryCard content={draft.content} />
            <VersionChanges {...detail} />
            <NodeCards {...draft} />
          </>
        );
      }}
    </CardQueryState>
  );
}

function VersionChanges({ procedure, previous }: VersionDetail): ReactNode {
  if (previous === null) return null;
  const changes = diffDrafts(
    convertToDraftWithAssets(previous),
    convertToDraftWithAssets(procedure),
  );
  const restoredText = previous.retired ? 'The procedure was restored.' : 'Nothing changed.';

  return (
    <Card title={`Changes since version ${previous.version}`} padded>
      {changes.length > 0 ? (
        <ChangeList changes={changes} />
      ) : (
        <p>{procedure.retired ? 'The procedure was retired.' : restoredText}</p>
      )}
    </Card>
  );
}
