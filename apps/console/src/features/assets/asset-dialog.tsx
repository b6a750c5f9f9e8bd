import { matchesTagCode } from '@gaugewalk/domain';
import {
  MAX_ATTRIBUTE_COUNT,
  type AssetDetail,
  type AssetInput,
} from '@gaugewalk/domain/console/assets';
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { hasErrorCode, sendRequest } from '../../api/client';
import { omitFieldError, setFieldError } from '../../api/field-errors';
import { Banner } from '../../components/banner';
import { Button, IconButton } from '../../components/button';
import { TextField } from '../../components/fields';
import { FormDialog } from '../../components/form-dialog';
import { useToast } from '../../components/toast';
import { assetFormSchema, getAssetFormValues } from './asset-form';
import { formatProcedureCodes } from './format-procedure-codes';

interface AssetDialogProps {
  /** The asset to edit. Without it, the dialog adds one. */
  asset?: AssetDetail;
  onClose: () => void;
}

export function AssetDialog({ asset, onClose }: AssetDialogProps): ReactNode {
  const showToast = useToast();
  const queryClient = useQueryClient();
  // A refetch changes `asset`, but not the form's values.
  const [initialAsset] = useState(asset);
  const { register, control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(assetFormSchema),
    defaultValues: getAssetFormValues(asset),
  });
  const { errors, isDirty } = formState;
  const attributes = useFieldArray({ control, name: 'attributes' });
  const tagCode = useWatch({ control, name: 'tag_code' });
  const saveMutation = useMutation({
    mutationFn: (input: AssetInput) =>
      asset
        ? sendRequest('PUT', `/assets/${asset.id}`, { ...input, previous: initialAsset })
        : sendRequest('POST', '/assets', input),
    onSuccess: (_response, input) => {
      showToast(`${input.name} ${asset ? 'saved' : 'added'}`);
      onClose();
    },
    onError: async (error) => {
      setFieldError(setError, error, 'tag_code_taken', 'tag_code');
      if (hasErrorCode(error, 'asset_conflict')) await queryClient.invalidateQueries();
    },
  });

  return (
    <FormDialog
      title={asset ? 'Edit asset' : 'Add asset'}
      submitLabel={asset ? 'Save' : 'Add asset'}
      onSubmit={handleSubmit((input) => saveMutation.mutate(input))}
      isDirty={isDirty}
      isPending={saveMutation.isPending}
      error={omitFieldError(saveMutation.error, 'tag_code_taken')}
      onClose={onClose}
    >
      <TextField label="Name" error={errors.name?.message} {...register('name')} />
      <TextField
        label="Tag"
        hint="The code on the label that operators scan, such as P-12."
        spellCheck={false}
        error={errors.tag_code?.message}
        {...register('tag_code')}
      />
      {asset && !matchesTagCode(tagCode, asset.tag_code) && <TagChangeWarning asset={asset} />}
      <div className="grid grid-cols-2 gap-3">
        <TextField label="Type (optional)" error={errors.type?.message} {...register('type')} />
        <TextField
          label="Location (optional)"
          error={errors.location?.message}
          {...register('location')}
        />
      </div>
      <fieldset className="flex min-w-0 flex-col gap-2">
        <legend className="text-sm font-semibold">Attributes</legend>
        <p className="text-muted-foreground text-sm">
          Details that operators see when they scan the tag, such as maker or serial number.
        </p>
        {attributes.fields.map((field, rowIndex) => (
          <div key={field.id} className="grid grid-cols-[2fr_3fr_auto] gap-2">
            <TextField
              label={`Attribute ${rowIndex + 1} name`}
              hideLabel
              placeholder="Name"
              error={errors.attributes?.[rowIndex]?.name?.message}
              {...register(`attributes.${rowIndex}.name`)}
            />
            <TextField
              label={`Attribute ${rowIndex + 1} value`}
              hideLabel
              placeholder="Value"
              error={errors.attributes?.[rowIndex]?.value?.message}
              {...register(`attributes.${rowIndex}.value`)}
            />
            <IconButton
              icon={mdiClose}
              label={`Remove attribute ${rowIndex + 1}`}
              onClick={() => attributes.remove(rowIndex)}
            />
          </div>
        ))}
        {attributes.fields.length < MAX_ATTRIBUTE_COUNT && (
          <Button
            size="small"
            icon={mdiPlus}
            className="self-start"
            onClick={() => attributes.append({ name: '', value: '' })}
          >
            Add attribute
          </Button>
        )}
      </fieldset>
    </FormDialog>
  );
}

function TagChangeWarning({ asset }: { asset: AssetDetail }): ReactNode {
  const affectedNodes = asset.nodes.filter((node) => matchesTagCode(node.tag_code, asset.tag_code));
  return (
    <Banner tone="warning" title="This asset will need a new label">
      {affectedNodes.length > 0 &&
        `Saving publishes a new version of ${formatProcedureCodes(affectedNodes)} with the new tag. ` +
          `Runs in progress, and phones that have not synced, still ask for ${asset.tag_code}.`}
    </Banner>
  );
}
