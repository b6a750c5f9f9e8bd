import type { NodeProgress, Procedure } from '@gaugewalk/domain';
import { ActionSheet, DarkTheme } from '@gaugewalk/ui';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '../../components/not-found-screen';
import { goBack, useAppSelector } from '../../shell';
import {
  isRunOpen,
  selectRun,
  selectRunProcedure,
  selectRunProgress,
  type TaskResult,
} from '../../state';
import { formatAssetName } from '../assets/asset-labels';
import { SkipNodeSheet } from '../runs/components/skip-node-sheet';
import { formatTaskProgress } from '../runs/run-labels';
import { getSummaryRoute, hasOpenTasks, type RunTarget } from '../runs/run-route';
import { useRunNavigation } from '../runs/use-run-navigation';
import { ScanView } from './components/scan-view';
import { useNodeScan } from './use-node-scan';

export function ScanScreen(): ReactNode {
  const { runId, nodeId, taskId } = useLocalSearchParams<{
    runId: string;
    nodeId?: string;
    taskId?: string;
  }>();
  const run = useAppSelector((state) => selectRun(state, runId));
  const procedure = useAppSelector((state) => selectRunProcedure(state, runId));
  const nodes = useAppSelector((state) => selectRunProgress(state, runId)?.nodes);

  if (!run || !procedure || !nodes) return <NotFoundScreen subject="run" />;
  if (!isRunOpen(run)) return <Redirect href={getSummaryRoute(runId)} />;
  if (nodeId && !nodes.some(({ node }) => node.id === nodeId)) {
    return <NotFoundScreen subject="node" />;
  }
  return (
    <NodeScanner
      key={nodeId}
      procedure={procedure}
      nodes={nodes}
      target={{ runId, nodeId, taskId }}
    />
  );
}

interface NodeScannerProps {
  procedure: Procedure;
  nodes: NodeProgress<TaskResult>[];
  target: RunTarget;
}

function NodeScanner({ procedure, nodes, target }: NodeScannerProps): ReactNode {
  const { error, choice, handleScan, openNode, closeChoice } = useNodeScan(procedure, target);
  const { advanceToRunTarget } = useRunNavigation();
  const [isSkipping, setIsSkipping] = useState(false);

  const { runId, nodeId } = target;
  const progress = nodes.find(({ node }) => node.id === nodeId);
  const asset = procedure.assets.find(({ id }) => id === progress?.node.asset_id);
  const skipAction = { label: 'Can’t reach it', onPress: () => setIsSkipping(true) };

  return (
    <DarkTheme>
      <ScanView
        title={progress?.node.title ?? 'Scan any tag'}
        subtitle={asset ? formatAssetName(asset) : procedure.title}
        instruction={progress ? 'Scan this node’s tag to unlock it' : 'Scan the tag of any node'}
        manualSubmitLabel="Unlock"
        manualHint="The unlock is recorded as typed by hand."
        error={error}
        isPaused={isSkipping || choice !== null}
        secondaryAction={progress && hasOpenTasks(progress) ? skipAction : undefined}
        onScan={handleScan}
        onClose={goBack}
      />
      {choice && (
        <ActionSheet
          visible
          title="Which node?"
          message="These nodes share this tag."
          actions={nodes
            .filter(({ node }) => choice.nodes.includes(node))
            .map((option) => ({
              label: option.node.title,
              description: formatTaskProgress(option),
              icon: hasOpenTasks(option) ? 'map-marker-outline' : 'check',
              onPress: () => openNode(option.node, choice.scan),
            }))}
          onClose={closeChoice}
        />
      )}
      {nodeId && isSkipping && (
        <SkipNodeSheet
          runId={runId}
          nodeId={nodeId}
          onClose={() => setIsSkipping(false)}
          onSkipped={() => advanceToRunTarget({ runId, afterNodeId: nodeId })}
        />
      )}
    </DarkTheme>
  );
}
