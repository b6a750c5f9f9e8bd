import { joinDetails, type Asset } from '@gaugewalk/domain';
import { assetPageSchema } from '@gaugewalk/domain/console/assets';
import { mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { usePagedList } from '../../../api/use-paged-list';
import { ButtonLink } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { Field } from '../../../components/fields';
import { Icon } from '../../../components/icon';
import { PagedList } from '../../../components/paged-list';
import { SearchField } from '../../../components/search-field';
import { EmptyState } from '../../../components/states';
import { AssetIcon } from '../../assets/asset-icon';

interface AssetPickerProps {
  asset: Asset | undefined;
  error: string | undefined;
  onSelect: (asset: Asset) => void;
}

export function AssetPicker({ asset, error, onSelect }: AssetPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectAsset(selectedAsset: Asset): void {
    onSelect(selectedAsset);
    setIsOpen(false);
  }

  return (
    <>
      <Field label="Asset" error={error}>
        {(attributes) => (
          <button
            {...attributes}
            type="button"
            role="combobox"
            aria-haspopup="dialog"
            aria-expanded={isOpen}
            onClick={() => setIsOpen(true)}
            className="field-control flex items-center justify-between gap-2 text-left"
          >
            <span className={asset ? 'truncate' : 'text-muted-foreground'}>
              {asset?.name ?? 'Choose an asset'}
            </span>
            <Icon path={mdiMagnify} className="text-muted-foreground" />
          </button>
        )}
      </Field>
      {isOpen && (
        <Dialog title="Choose an asset" onClose={() => setIsOpen(false)}>
          <AssetSearch onSelect={selectAsset} />
        </Dialog>
      )}
    </>
  );
}

function AssetSearch({ onSelect }: Pick<AssetPickerProps, 'onSelect'>): ReactNode {
  const [search, setSearch] = useState('');
  const list = usePagedList(assetPageSchema, '/assets', { search });

  const emptyState = (
    <EmptyState
      icon={mdiMagnify}
      title={search ? `No asset matches “${search}”` : 'No assets yet'}
      description="Add the asset first. Your draft is kept."
      action={<ButtonLink to="/assets">Go to Assets</ButtonLink>}
    />
  );
  return (
    <>
      <div className="flex *:max-w-none">
        <SearchField
          label="Search name, tag, type or location"
          value={search}
          onChange={setSearch}
        />
      </div>
      <div className="-mx-2 h-96 overflow-y-auto">
        <PagedList list={list} emptyState={emptyState}>
          {(assets) => (
            <ul>
              {assets.map((asset) => (
                <li key={asset.id}>
                  <button
                    type="button"
                    onClick={() => onSelect(asset)}
                    className="hover:bg-primary-soft flex w-full items-center gap-3 rounded-xl p-2 text-left -outline-offset-2"
                  >
                    <AssetIcon assetType={asset.type} />
                    <span className="min-w-0">
                      <span className="block truncate font-semibold">{asset.name}</span>
                      <span className="text-muted-foreground block truncate text-sm">
                        {joinDetails(asset.tag_code, asset.location)}
                      </span>
                    </span>
                  </button>
                </li>
              ))}
            </ul>
          )}
        </PagedList>
      </div>
    </>
  );
}
