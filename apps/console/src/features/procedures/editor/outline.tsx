import { formatCount, MAX_NODES_PER_PROCEDURE, type Asset } from '@gaugewalk/domain';
import { describeSchedule } from '@gaugewalk/domain/console/procedure-descriptions';
import type { DraftNode, ProcedureDraft } from '@gaugewalk/domain/console/procedure-draft';
import type { DraftIssue } from '@gaugewalk/domain/console/procedure-validation';
import { mdiAlertCircleOutline, mdiPlus } from '@mdi/js';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';

import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { moveItem, type EditList } from './list-edits';
import type { Selection } from './selection';
import { SortableItem } from './sortable-item';

interface OutlineProps {
  content: ProcedureDraft;
  assetsById: ReadonlyMap<string, Asset>;
  issues: readonly DraftIssue[];
  selectedNodeId: string | undefined;
  onSelect: (selection: Selection) => void;
  onAddNode: () => void;
  editNodes: EditList<DraftNode>;
}

export function Outline({
  content,
  assetsById,
  issues,
  selectedNodeId,
  onSelect,
  onAddNode,
  editNodes,
}: OutlineProps): ReactNode {
  const { nodes, schedule } = content;
  const invalidNodeIds = new Set(
    issues.filter((issue) => issue.field !== 'nodes').map((issue) => issue.nodeId),
  );

  return (
    <nav aria-label="Parts of the procedure" className="flex flex-col gap-4">
      <Card className="shrink-0">
        <div className={clsx('flex pl-4', getRowClasses(selectedNodeId === undefined))}>
          <OutlineButton
            title="Details and schedule"
            detail={schedule ? describeSchedule(schedule) : 'No schedule'}
            isSelected={selectedNodeId === undefined}
            isInvalid={invalidNodeIds.has(undefined)}
            onClick={() => onSelect({})}
          />
        </div>
      </Card>
      <Card title="Nodes" className="flex min-h-0 flex-col">
        {nodes.length === 0 && (
          <p className="text-muted-foreground px-4 pt-3">
            A node is a stop on the round. The operator scans its tag, then does its tasks.
          </p>
        )}
        <ol className="divide-muted relative divide-y overflow-y-auto max-md:max-h-64">
          {nodes.map((node, index) => (
            <NodeRow
              key={node.id}
              node={node}
              index={index}
              asset={assetsById.get(node.asset_id ?? '')}
              isSelected={node.id === selectedNodeId}
              isInvalid={invalidNodeIds.has(node.id)}
              onSelect={onSelect}
              editNodes={editNodes}
            />
          ))}
        </ol>
        <div className="grid p-3">
          <Button
            icon={mdiPlus}
            variant={nodes.length === 0 ? 'primary' : 'secondary'}
            disabled={nodes.length >= MAX_NODES_PER_PROCEDURE}
            onClick={onAddNode}
          >
            {nodes.length < MAX_NODES_PER_PROCEDURE ? 'Add node' : 'No room for more'}
          </Button>
        </div>
      </Card>
    </nav>
  );
}

interface NodeRowProps extends Pick<OutlineProps, 'onSelect' | 'editNodes'> {
  node: DraftNode;
  index: number;
  asset: Asset | undefined;
  isSelected: boolean;
  isInvalid: boolean;
}

const NodeRow = memo(function NodeRow({
  node,
  index,
  asset,
  isSelected,
  isInvalid,
  onSelect,
  editNodes,
}: NodeRowProps): ReactNode {
  const tagCode = node.tag_code || asset?.tag_code || 'No asset';
  return (
    <li>
      <SortableItem
        kind="node"
        id={node.id}
        onDropItem={(id) => editNodes((nodes) => moveItem(nodes, id, index))}
        className={getRowClasses(isSelected)}
      >
        <OutlineButton
          title={`${index + 1}. ${node.title || 'New node'}`}
          detail={`${tagCode} · ${formatCount(node.tasks.length, 'task')}`}
          isSelected={isSelected}
          isInvalid={isInvalid}
          onClick={() => onSelect({ nodeId: node.id })}
        />
      </SortableItem>
    </li>
  );
});

interface OutlineButtonProps {
  title: string;
  detail: string;
  isSelected: boolean;
  isInvalid: boolean;
  onClick: () => void;
}

function OutlineButton({
  title,
  detail,
  isSelected,
  isInvalid,
  onClick,
}: OutlineButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-current={isSelected}
      onClick={onClick}
      className="flex min-w-0 flex-1 items-center gap-2 rounded-lg py-2.5 pr-3 text-left -outline-offset-2"
    >
      <span className="min-w-0 flex-1">
        <span className="block truncate font-semibold">{title}</span>
        <span className="text-muted-foreground block truncate text-sm">{detail}</span>
      </span>
      {isInvalid && (
        <>
          <Icon path={mdiAlertCircleOutline} className="text-danger" />
          <span className="sr-only">Has problems</span>
        </>
      )}
    </button>
  );
}

function getRowClasses(isSelected: boolean): string {
  return isSelected ? 'bg-primary-soft' : 'hover:bg-primary-soft/50';
}
