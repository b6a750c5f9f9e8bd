import { formatCount, MAX_NODES_PER_PROCEDURE, type Asset } from '@gaugewalk/domain';
import type { DraftNode } from '@gaugewalk/domain/console/procedure-draft';
import { duplicateNode } from '@gaugewalk/domain/console/procedure-edits';
import { useState, type ReactNode } from 'react';

import { Card } from '../../../components/card';
import { ConfirmDialog } from '../../../components/confirm-dialog';
import { useToast } from '../../../components/toast';
import { AssetPicker } from './asset-picker';
import { DraftTextField } from './draft-fields';
import { ItemActions } from './item-actions';
import { createId, moveItem, updateItem, type EditList } from './list-edits';
import type { FieldErrors, Selection } from './selection';

interface NodeFormProps {
  node: DraftNode;
  nodes: readonly DraftNode[];
  asset: Asset | undefined;
  errors: FieldErrors;
  editNodes: EditList<DraftNode>;
  onSelect: (selection: Selection) => void;
  onAssetSelected: (asset: Asset) => void;
}

export function NodeForm({
  node,
  nodes,
  asset,
  errors,
  editNodes,
  onSelect,
  onAssetSelected,
}: NodeFormProps): ReactNode {
  const [isDeleting, setIsDeleting] = useState(false);
  const showToast = useToast();
  const index = nodes.indexOf(node);

  function updateNode(changes: Partial<DraftNode>): void {
    editNodes((current) => updateItem(current, node.id, (item) => ({ ...item, ...changes })));
  }

  function selectAsset(newAsset: Asset): void {
    const hasDefaultTitle = node.title === '' || node.title === asset?.name;
    onAssetSelected(newAsset);
    updateNode({ asset_id: newAsset.id, title: hasDefaultTitle ? newAsset.name : node.title });
  }

  function insertDuplicate(): void {
    const duplicate = duplicateNode(node, createId);
    editNodes((current) => current.toSpliced(index + 1, 0, duplicate));
    onSelect({ nodeId: duplicate.id });
    showToast('Node duplicated. You are now editing the copy.');
  }

  function deleteNode(): void {
    editNodes((current) => current.filter(({ id }) => id !== node.id));
    onSelect({ nodeId: (nodes[index + 1] ?? nodes[index - 1])?.id });
  }

  return (
    <Card
      padded
      title={`Node ${index + 1} of ${nodes.length}`}
      actions={
        <ItemActions
          kind="node"
          index={index}
          isLast={index === nodes.length - 1}
          canDuplicate={nodes.length < MAX_NODES_PER_PROCEDURE}
          onMove={(newIndex) => editNodes((current) => moveItem(current, node.id, newIndex))}
          onDuplicate={insertDuplicate}
          onDelete={node.tasks.length === 0 ? deleteNode : () => setIsDeleting(true)}
        />
      }
    >
      <div className="grid gap-4 xl:grid-cols-3">
        <AssetPicker asset={asset} error={errors.asset_id} onSelect={selectAsset} />
        <DraftTextField
          label="Node title"
          value={node.title}
          error={errors.title}
          onChange={(title) => updateNode({ title })}
        />
        <DraftTextField
          label="Tag to scan"
          placeholder={asset?.tag_code}
          hint="Leave empty to use the asset’s tag."
          value={node.tag_code}
          error={errors.tag_code}
          onChange={(tag_code) => updateNode({ tag_code })}
        />
      </div>
      {isDeleting && (
        <ConfirmDialog
          title="Delete this node?"
          confirmLabel="Delete node"
          isDestructive
          onConfirm={deleteNode}
          onClose={() => setIsDeleting(false)}
        >
          “{node.title || 'New node'}” and its {formatCount(node.tasks.length, 'task')} leave the
          draft. Results already recorded are kept.
        </ConfirmDialog>
      )}
    </Card>
  );
}
