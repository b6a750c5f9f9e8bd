import { matchesTagCode } from '@gaugewalk/domain';
import { Banner, ConfirmDialog, ListRow } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ExpandableGroup } from '../../../components/expandable-group';
import { useAppDispatch, useCommand } from '../../../shell';
import { type CommandResult, isNodeUnlocked, startRun, unlockNode } from '../../../state';
import { useRunNavigation } from '../../runs/use-run-navigation';
import type { Scan } from '../../scan/scan-decoder';
import type { LinkedNode } from '../linked-nodes';

interface LinkedNodeListProps {
  linkedNodes: LinkedNode[];
  /** The scan that opened Asset info. It unlocks a node with the same tag. */
  scan?: Scan;
}

export function LinkedNodeList({ linkedNodes, scan }: LinkedNodeListProps): ReactNode {
  const dispatch = useAppDispatch();
  const command = useCommand();
  const { openRunTarget } = useRunNavigation();
  const [nodeToStart, setNodeToStart] = useState<LinkedNode | null>(null);

  async function startRunAndUnlockNode({
    procedure,
    node,
  }: LinkedNode): Promise<CommandResult<string>> {
    const runResult = await dispatch(startRun(procedure.id));
    if (!runResult.isOk || !scan || !matchesTagCode(scan.code, node.tag_code)) return runResult;
    const unlock = { runId: runResult.value, nodeId: node.id, ...scan };
    const unlockResult = await dispatch(unlockNode(unlock));
    return unlockResult.isOk ? runResult : unlockResult;
  }

  function openNode(linkedNode: LinkedNode): void {
    setNodeToStart(null);
    void command.run(
      () => startRunAndUnlockNode(linkedNode),
      (runId) => {
        // Replacing this screen also stops its scan from unlocking another node later.
        router.replace(`/procedures/${linkedNode.procedure.id}`);
        openRunTarget({ runId, nodeId: linkedNode.node.id });
      },
    );
  }

  function renderRow(linkedNode: LinkedNode): ReactNode {
    const { procedure, node, openRun } = linkedNode;
    const isUnlocked = isNodeUnlocked(openRun, node.id);
    return (
      <ListRow
        key={node.id}
        title={node.title}
        subtitle={`${procedure.title} · ${openRun ? 'run in progress' : procedure.code}`}
        icon={isUnlocked ? 'lock-open-variant-outline' : 'lock-outline'}
        tone={openRun ? 'primary' : 'neutral'}
        onPress={() => (openRun ? openNode(linkedNode) : setNodeToStart(linkedNode))}
      />
    );
  }

  return (
    <>
      {command.error && <Banner tone="danger" title={command.error.message} />}
      <ExpandableGroup title="Nodes" items={linkedNodes} initialCount={3} renderRow={renderRow} />
      {nodeToStart && (
        <ConfirmDialog
          visible
          title={`Start ${nodeToStart.procedure.title}?`}
          message={`The run begins at ${nodeToStart.node.title}.`}
          confirmLabel="Start run"
          onConfirm={() => openNode(nodeToStart)}
          onCancel={() => setNodeToStart(null)}
        />
      )}
    </>
  );
}
