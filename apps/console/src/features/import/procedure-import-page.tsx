import { formatCount } from '@gaugewalk/domain';
import { procedureImportSchema, type ProcedureImport } from '@gaugewalk/domain/console/import';
import { idParamsSchema } from '@gaugewalk/domain/console/paging';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { appendQuery, hasErrorCode, requestJson } from '../../api/client';
import { Banner, ErrorBanner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Page } from '../../components/page';
import { useToast } from '../../components/toast';
import { ChangeList } from '../procedures/components/change-list';
import { NodeCards, ProcedureSummaryCard } from '../procedures/components/procedure-outline';
import { ConfirmCard } from './confirm-card';
import { ImportSteps } from './import-steps';
import type { Upload } from './upload-file';

const TIPS: [string, string][] = [
  [
    'One row for each task',
    'Fill in “Procedure code” and “Procedure title” once, and “Asset tag” where each node starts.',
  ],
  [
    'Five types',
    'Number, Text, Pick-list, Yes/no or Scan. Separate choices with |, as in Low | Normal | High.',
  ],
  ['A schedule', '“Schedule times” such as 06:00, 18:00 and “Schedule days” such as Mon-Fri.'],
  [
    'A task that only sometimes applies',
    'Name an earlier task in “Show when task”, and its answer or “Out of limit” in “Show when answer”.',
  ],
  [
    'A code that exists already',
    'The file becomes its next draft. Tasks with the same wording keep their history.',
  ],
  ['A tag that is new', 'Fill in “Asset name”, and the asset is added too.'],
];

export function ProcedureImportPage(): ReactNode {
  return (
    <Page
      title="Import a procedure"
      subtitle="It becomes a draft that you can check before you publish"
      parent={{ to: '/procedures', label: 'Procedures' }}
    >
      <ImportSteps kind="procedure" previewSchema={procedureImportSchema} tips={TIPS}>
        {(upload) => <ProcedurePreview {...upload} />}
      </ImportSteps>
    </Page>
  );
}

function ProcedurePreview({ form, preview }: Upload<ProcedureImport>): ReactNode {
  const { draft, existing, changes, new_assets, ignored_columns } = preview;
  const navigate = useNavigate();
  const showToast = useToast();
  const path = appendQuery('/import/procedure', { revision: existing?.revision });
  const importMutation = useMutation({
    mutationFn: () => requestJson(idParamsSchema, 'POST', path, form),
    onSuccess: ({ id }) => {
      showToast('Imported as a draft');
      return navigate(`/procedures/${id}/edit`);
    },
  });
  if (draft === null) return null;

  const { code } = draft.content;
  const draftAuthorName = existing?.draft_author_name;
  const isUnchanged = existing !== null && changes.length === 0;
  return (
    <>
      <ConfirmCard
        title={isUnchanged ? `${code} already matches this file` : 'Ready to import'}
        description={describeTarget(code, existing)}
        action={
          !isUnchanged && (
            <Button
              variant={draftAuthorName ? 'danger' : 'primary'}
              isPending={importMutation.isPending}
              onClick={() => importMutation.mutate()}
            >
              {draftAuthorName ? 'Replace the draft' : 'Import as draft'}
            </Button>
          )
        }
      >
        {hasErrorCode(importMutation.error, 'draft_conflict') ? (
          <Banner tone="danger" title="Nothing was imported">
            Someone changed {code} after this preview. Choose the file again to see what it would
            change now.
          </Banner>
        ) : (
          <ErrorBanner error={importMutation.error} />
        )}
        {draftAuthorName && !isUnchanged && (
          <Banner tone="warning" title={`${draftAuthorName} has an unpublished draft of ${code}`}>
            Importing replaces that draft, with the changes listed below.
          </Banner>
        )}
        {new_assets.length > 0 && (
          <Banner title={`This also adds ${formatCount(new_assets.length, 'asset')}`}>
            {new_assets.map((asset) => `${asset.name} (${asset.tag_code})`).join(', ')}
          </Banner>
        )}
        {ignored_columns.length > 0 && (
          <Banner tone="warning" title="These columns are not in the template and are left out">
            {ignored_columns.join(', ')}
          </Banner>
        )}
      </ConfirmCard>
      {changes.length > 0 && (
        <Card title="Changes" padded>
          <ChangeList changes={changes} />
        </Card>
      )}
      <ProcedureSummaryCard content={draft.content} />
      <NodeCards {...draft} />
    </>
  );
}

function describeTarget(code: string, existing: ProcedureImport['existing']): string {
  if (existing === null) return `${code} is a new procedure.`;
  if (existing.version === null) return `${code} exists as a draft.`;
  return `${code} exists. Operators keep version ${existing.version} until you publish the draft.`;
}
