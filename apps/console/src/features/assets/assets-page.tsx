import type { Asset } from '@gaugewalk/domain';
import { assetPageSchema } from '@gaugewalk/domain/console/assets';
import { mdiArchiveOutline, mdiPlus, mdiPump, mdiQrcode, mdiTrayArrowUp } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { buildApiUrl } from '../../api/client';
import { usePagedList } from '../../api/use-paged-list';
import { Button, ButtonLink, DownloadLink } from '../../components/button';
import { NoMatchesState } from '../../components/no-matches-state';
import { Page } from '../../components/page';
import { PagedTable } from '../../components/paged-table';
import { SearchField } from '../../components/search-field';
import { SegmentedControl } from '../../components/segmented-control';
import { buildOptions } from '../../components/select-options';
import { EmptyState } from '../../components/states';
import { RowLink, type Column } from '../../components/table';
import { Toolbar } from '../../components/toolbar';
import { useListFilters } from '../../hooks/use-list-filters';
import { AssetDialog } from './asset-dialog';
import { AssetIcon } from './asset-icon';
import { TagCode } from './tag-code';

const STATUS_OPTIONS = buildOptions({ active: 'In service', retired: 'Retired' });

const COLUMNS: Column<Asset>[] = [
  {
    header: 'Asset',
    render: (asset) => (
      <div className="flex min-w-40 items-center gap-3">
        <AssetIcon assetType={asset.type} />
        <RowLink to={`/assets/${asset.id}`}>{asset.name}</RowLink>
      </div>
    ),
  },
  { header: 'Tag', className: 'w-1/5', render: (asset) => <TagCode code={asset.tag_code} /> },
  { header: 'Type', className: 'w-1/5 wrap-anywhere', render: (asset) => asset.type },
  { header: 'Location', className: 'w-1/4 wrap-anywhere', render: (asset) => asset.location },
];

export function AssetsPage(): ReactNode {
  const { filters, bindFilter } = useListFilters({ search: '', status: 'active' });
  const list = usePagedList(assetPageSchema, '/assets', filters);
  const [isAdding, setIsAdding] = useState(false);
  const { search, status } = filters;

  function renderEmptyState(): ReactNode {
    if (search !== '') {
      return (
        <NoMatchesState title="No assets match" onClear={() => bindFilter('search').onChange('')} />
      );
    }
    if (status === 'retired') {
      return (
        <EmptyState
          icon={mdiArchiveOutline}
          title="No retired assets"
          description="Retire an asset from its page. It keeps its history and is listed here."
        />
      );
    }
    return (
      <EmptyState
        icon={mdiPump}
        title="No assets yet"
        description="Add the equipment that your rounds visit, or import it from a spreadsheet."
        action={
          <>
            <ButtonLink to="/assets/import">Use a spreadsheet</ButtonLink>
            <Button variant="primary" onClick={() => setIsAdding(true)}>
              Add the first asset
            </Button>
          </>
        }
      />
    );
  }

  return (
    <Page
      title="Assets"
      subtitle="The equipment that operators visit and scan"
      actions={
        <>
          {status === 'active' && list.items.length > 0 && (
            <DownloadLink href={buildApiUrl('/labels', { search })} icon={mdiQrcode}>
              {search === '' ? 'QR labels' : 'QR labels for these'}
            </DownloadLink>
          )}
          <ButtonLink to="/assets/import" icon={mdiTrayArrowUp}>
            Import
          </ButtonLink>
          <Button variant="primary" icon={mdiPlus} onClick={() => setIsAdding(true)}>
            Add asset
          </Button>
        </>
      }
    >
      <Toolbar>
        <SearchField label="Search name, tag, type or location" {...bindFilter('search')} />
        <SegmentedControl label="Status" options={STATUS_OPTIONS} {...bindFilter('status')} />
      </Toolbar>
      <PagedTable
        label="Assets"
        list={list}
        columns={COLUMNS}
        getRowKey={(asset) => asset.id}
        emptyState={renderEmptyState()}
      />
      {isAdding && <AssetDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
