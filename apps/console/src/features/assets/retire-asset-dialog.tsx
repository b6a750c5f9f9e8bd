import type { AssetDetail } from '@gaugewalk/domain/console/assets';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { sendRequest } from '../../api/client';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { Dialog } from '../../components/dialog';
import { useToast } from '../../components/toast';
import { formatProcedureCodes } from './format-procedure-codes';

interface RetireAssetDialogProps {
  asset: AssetDetail;
  onClose: () => void;
}

export function RetireAssetDialog({ asset, onClose }: RetireAssetDialogProps): ReactNode {
  const showToast = useToast();
  const retireMutation = useMutation({
    mutationFn: () => sendRequest('POST', `/assets/${asset.id}/retire`),
    onSuccess: () => {
      showToast(`${asset.name} retired`);
      onClose();
    },
  });

  if (asset.nodes.length > 0) {
    return (
      <Dialog
        title={`${asset.name} is still in use`}
        onClose={onClose}
        footer={<Button onClick={onClose}>OK</Button>}
      >
        Operators visit it in {formatProcedureCodes(asset.nodes)}. Remove its nodes there and
        publish, or retire the procedure. Then you can retire this asset.
      </Dialog>
    );
  }

  return (
    <ConfirmDialog
      title={`Retire ${asset.name}?`}
      confirmLabel="Retire asset"
      isDestructive
      isPending={retireMutation.isPending}
      error={retireMutation.error}
      onConfirm={() => retireMutation.mutate()}
      onClose={onClose}
    >
      It can no longer be chosen for procedures, requests or logs. Its history and its tag are kept,
      and you can restore it at any time.
    </ConfirmDialog>
  );
}
