import { formatCount } from '@gaugewalk/domain';
import { assetImportSchema, type AssetImport } from '@gaugewalk/domain/console/import';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { requestJson } from '../../api/client';
import { Banner, ErrorBanner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Page } from '../../components/page';
import { useToast } from '../../components/toast';
import { ChangeList } from '../procedures/components/change-list';
import { ConfirmCard } from './confirm-card';
import { ImportSteps } from './import-steps';
import type { Upload } from './upload-file';

const TIPS: [string, string][] = [
  ['One row for each asset', 'Tag and Name are required. Type and Location are optional.'],
  [
    'Any other column',
    'It becomes an attribute that operators see, such as Model or Serial number.',
  ],
  ['A tag that exists already', 'That asset is updated. You see each change before you confirm.'],
  ['Tags such as 0012', 'Format the column as Text, or Excel drops the zeros as you type.'],
];

export function AssetImportPage(): ReactNode {
  return (
    <Page
      title="Import assets"
      subtitle="Add or update many assets from a spreadsheet"
      parent={{ to: '/assets', label: 'Assets' }}
    >
      <ImportSteps kind="assets" previewSchema={assetImportSchema} tips={TIPS}>
        {(upload) => <AssetPreview {...upload} />}
      </ImportSteps>
    </Page>
  );
}

function AssetPreview({ form, preview }: Upload<AssetImport>): ReactNode {
  const navigate = useNavigate();
  const showToast = useToast();
  const importMutation = useMutation({
    mutationFn: () => requestJson(assetImportSchema, 'POST', '/import/assets', form),
    onSuccess: (result) => {
      showToast(`Imported ${formatCount(result.added_count + result.changed_count, 'asset')}`);
      return navigate('/assets');
    },
  });
  const { added_count, changed_count, unchanged_count, attribute_names, changes } = preview;
  const changeCount = added_count + changed_count;

  return (
    <>
      <ConfirmCard
        title={changeCount > 0 ? 'Ready to import' : 'Your assets already match this file'}
        description={`${added_count} new · ${changed_count} changed · ${unchanged_count} unchanged`}
        action={
          changeCount > 0 && (
            <Button
              variant="primary"
              isPending={importMutation.isPending}
              onClick={() => importMutation.mutate()}
            >
              Import {formatCount(changeCount, 'asset')}
            </Button>
          )
        }
      >
        <ErrorBanner error={importMutation.error} />
        {changeCount > 0 && attribute_names.length > 0 && (
          <Banner>These columns become attributes: {attribute_names.join(', ')}.</Banner>
        )}
      </ConfirmCard>
      {changeCount > 0 && (
        <Card
          title={changes.length < changeCount ? `The first ${changes.length} changes` : 'Changes'}
          padded
        >
          <ChangeList changes={changes} />
        </Card>
      )}
    </>
  );
}
