import { matchesTagCode, type Procedure, type ProcedureNode } from '@gaugewalk/domain';
import { useRef, useState } from 'react';

import { useAccount, useServices } from '../../shell';
import { unlockNode } from '../../state';
import type { RunTarget } from '../runs/run-route';
import { useRunNavigation } from '../runs/use-run-navigation';
import type { ScanError } from './components/scan-view';
import type { Scan } from './scan-decoder';
import { describeUnknownTag, selectTagOwner } from './tag-owner';

/** A scan whose tag is shared by several nodes. */
interface NodeChoice {
  scan: Scan;
  nodes: ProcedureNode[];
}

interface NodeScan {
  error: ScanError | null;
  choice: NodeChoice | null;
  handleScan(scan: Scan): void;
  openNode(node: ProcedureNode, scan: Scan): void;
  closeChoice(): void;
}

/** Unlocks `target.nodeId`, or without it whichever node of the run has the scanned tag. */
export function useNodeScan(procedure: Procedure, target: RunTarget): NodeScan {
  const { store } = useAccount();
  const { haptics } = useServices();
  const { advanceToRunTarget } = useRunNavigation();
  const [error, setError] = useState<ScanError | null>(null);
  const [choice, setChoice] = useState<NodeChoice | null>(null);
  // Stays true after an unlock, as scans can still arrive while the next screen opens.
  const isUnlockingRef = useRef(false);
  const { runId } = target;

  function showError(scanError: ScanError): void {
    haptics.play('error');
    setError(scanError);
  }

  async function openNode(node: ProcedureNode, scan: Scan): Promise<void> {
    const nodeId = node.id;
    if (isUnlockingRef.current) return;
    isUnlockingRef.current = true;
    setError(null);
    const result = await store.dispatch(unlockNode({ runId, nodeId, ...scan }));
    if (result.isOk) {
      haptics.play('success');
      advanceToRunTarget(nodeId === target.nodeId ? target : { runId, nodeId });
      return;
    }
    isUnlockingRef.current = false;
    const action = { label: 'Try again', onPress: () => void openNode(node, scan) };
    showError({ title: result.error.message, action });
  }

  function openOrChooseNode(nodes: ProcedureNode[], scan: Scan): void {
    if (nodes.length === 1 && nodes[0]) void openNode(nodes[0], scan);
    else setChoice({ scan, nodes });
  }

  function describeMismatch(scan: Scan, taggedNodes: ProcedureNode[]): ScanError {
    const [firstNode] = taggedNodes;
    const asset =
      procedure.assets.find(({ id }) => id === firstNode?.asset_id) ??
      selectTagOwner(store.getState(), scan.code);
    if (!asset) return describeUnknownTag(scan.code);
    if (!target.nodeId) return { title: `Tag belongs to ${asset.name}, not a node of this run` };

    return {
      title: `Tag belongs to ${asset.name}, not this node`,
      action: firstNode && {
        label: taggedNodes.length === 1 ? `Go to ${firstNode.title}` : 'Go to one of its nodes',
        onPress: () => openOrChooseNode(taggedNodes, scan),
      },
    };
  }

  function handleScan(scan: Scan): void {
    if (isUnlockingRef.current) return;
    const taggedNodes = procedure.nodes.filter((node) => matchesTagCode(scan.code, node.tag_code));
    const acceptedNodes = taggedNodes.filter(({ id }) => !target.nodeId || id === target.nodeId);
    if (acceptedNodes.length > 0) openOrChooseNode(acceptedNodes, scan);
    else showError(describeMismatch(scan, taggedNodes));
  }

  return {
    error,
    choice,
    handleScan,
    openNode: (node, scan) => void openNode(node, scan),
    closeChoice: () => setChoice(null),
  };
}
