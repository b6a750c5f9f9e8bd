import { formatCount, joinDetails, matchesTagCode } from '@gaugewalk/domain';
import { assetDetailSchema, type AssetDetail } from '@gaugewalk/domain/console/assets';
import {
  mdiArchiveOutline,
  mdiHistory,
  mdiMapMarkerPath,
  mdiPencilOutline,
  mdiQrcode,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';

import { buildApiUrl, getErrorMessage, sendRequest } from '../../api/client';
import { useApiQuery } from '../../api/use-api-query';
import { Badge } from '../../components/badge';
import { Banner } from '../../components/banner';
import { Button, DownloadLink } from '../../components/button';
import { Card } from '../../components/card';
import { DescriptionList } from '../../components/description-list';
import { Menu } from '../../components/menu';
import { Page } from '../../components/page';
import { RecordPage } from '../../components/record-page';
import { LinkRow, RowList } from '../../components/row-list';
import { EmptyState } from '../../components/states';
import { CellText, RowLink } from '../../components/table';
import { useToast } from '../../components/toast';
import { AssetTrends } from '../trends/asset-trends';
import { AssetDialog } from './asset-dialog';
import { RetireAssetDialog } from './retire-asset-dialog';
import { TagCode } from './tag-code';

const PARENT = { to: '/assets', label: 'Assets' };

export function AssetPage(): ReactNode {
  const { assetId } = useParams();
  const query = useApiQuery(assetDetailSchema, `/assets/${assetId}`);
  return (
    <RecordPage title="Asset" parent={PARENT} query={query}>
      {(asset) => <AssetContent asset={asset} />}
    </RecordPage>
  );
}

function AssetContent({ asset }: { asset: AssetDetail }): ReactNode {
  const navigate = useNavigate();
  const [openDialog, setOpenDialog] = useState<'edit' | 'retire' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Page
      title={asset.name}
      subtitle={joinDetails(asset.tag_code, asset.type, asset.location)}
      badge={asset.retired && <Badge icon={mdiArchiveOutline}>Retired</Badge>}
      parent={PARENT}
      actions={
        <>
          <DownloadLink href={buildApiUrl('/labels', { asset_id: asset.id })} icon={mdiQrcode}>
            QR labels
          </DownloadLink>
          <Button variant="primary" icon={mdiPencilOutline} onClick={() => setOpenDialog('edit')}>
            Edit
          </Button>
          <Menu
            label="More actions"
            items={[
              {
                label: 'Show changes',
                icon: mdiHistory,
                onSelect: () => navigate(`/audit-log?record_id=${asset.id}`),
              },
              {
                label: 'Retire',
                icon: mdiArchiveOutline,
                isDestructive: true,
                disabled: asset.retired,
                onSelect: () => setOpenDialog('retire'),
              },
            ]}
          />
        </>
      }
    >
      {asset.retired && <RetiredBanner asset={asset} />}
      <div className="grid gap-4 lg:grid-cols-[2fr_3fr]">
        <DetailsCard asset={asset} />
        <LinkedNodesCard asset={asset} />
      </div>
      <AssetTrends assetId={asset.id} />
      {openDialog === 'edit' && <AssetDialog asset={asset} onClose={closeDialog} />}
      {openDialog === 'retire' && <RetireAssetDialog asset={asset} onClose={closeDialog} />}
    </Page>
  );
}

function RetiredBanner({ asset }: { asset: AssetDetail }): ReactNode {
  const showToast = useToast();
  const restoreMutation = useMutation({
    mutationFn: () => sendRequest('POST', `/assets/${asset.id}/restore`),
    onSuccess: () => showToast(`${asset.name} restored`),
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });

  return (
    <Banner
      title="This asset is retired"
      action={
        <Button
          variant="primary"
          size="small"
          isPending={restoreMutation.isPending}
          onClick={() => restoreMutation.mutate()}
        >
          Restore
        </Button>
      }
    >
      Its history is kept. Restore it to use it in procedures, requests and logs again.
    </Banner>
  );
}

function DetailsCard({ asset }: { asset: AssetDetail }): ReactNode {
  const notSet = <span className="text-muted-foreground">Not set</span>;
  return (
    <Card title="Details" padded>
      <DescriptionList
        items={[
          { label: 'Tag', value: <TagCode code={asset.tag_code} /> },
          { label: 'Type', value: asset.type || notSet },
          { label: 'Location', value: asset.location || notSet },
          ...Object.entries(asset.attributes).map(([label, value]) => ({
            label,
            value: value || notSet,
          })),
        ]}
      />
    </Card>
  );
}

function LinkedNodesCard({ asset }: { asset: AssetDetail }): ReactNode {
  return (
    <Card title="Nodes">
      {asset.nodes.length === 0 ? (
        <EmptyState
          icon={mdiMapMarkerPath}
          title="No procedure visits this asset"
          description={!asset.retired && 'Add a node for it to a procedure, then publish.'}
        />
      ) : (
        <RowList>
          {asset.nodes.map((node) => (
            <LinkRow key={node.id}>
              <CellText
                title={<RowLink to={`/procedures/${node.procedure_id}`}>{node.title}</RowLink>}
                detail={`${node.procedure_code} ${node.procedure_title} · ${formatCount(node.task_count, 'task')}`}
              />
              {!matchesTagCode(node.tag_code, asset.tag_code) && (
                <span className="text-muted-foreground text-right text-sm">
                  <span className="mr-2">Own tag</span>
                  <TagCode code={node.tag_code} />
                </span>
              )}
            </LinkRow>
          ))}
        </RowList>
      )}
    </Card>
  );
}
