import { Badge, Banner, Button, ListRow, Screen, StackHeader } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RepeatedTapGuard } from '../../../components/repeated-tap-guard';
import { SectionList } from '../../../components/section-list';
import { goBack, useAccount, useCommand } from '../../../shell';
import { selectOpenRun, startRun } from '../../../state';
import { RunMenu } from '../../runs/components/run-menu';
import { useRunNavigation } from '../../runs/use-run-navigation';
import { buildNodeSections, type NodeRow } from '../node-rows';
import type { ProcedureDetail } from '../use-procedure-detail';
import { FinishedRuns } from './finished-runs';
import { NodePreviewSheet } from './node-preview-sheet';
import { ProcedureOverview } from './procedure-overview';
import { RunActions } from './run-actions';

interface ProcedureViewProps {
  detail: ProcedureDetail;
  onAbandon(runId: string): void;
}

export function ProcedureView({ detail, onAbandon }: ProcedureViewProps): ReactNode {
  const { store } = useAccount();
  const startCommand = useCommand();
  const { openRunTarget } = useRunNavigation();
  const [previewNodeId, setPreviewNodeId] = useState<string | null>(null);

  const { procedure, status, run, progress, nextNodeId } = detail;
  const canStart = !status.procedure.retired;
  const previewNode = procedure.nodes.find((node) => node.id === previewNodeId);

  function startRunAt(nodeId?: string): void {
    setPreviewNodeId(null);
    void startCommand.run(
      () => store.dispatch(startRun(procedure.id)),
      (runId) => nodeId && openRunTarget({ runId, nodeId }),
    );
  }

  function openNode(nodeId: string): void {
    // The list can render its rows a frame later than a run starts.
    const openRun = selectOpenRun(store.getState(), procedure.id);
    if (openRun) openRunTarget({ runId: openRun.id, nodeId });
    else setPreviewNodeId(nodeId);
  }

  function renderNode({ key: nodeId, isUnlocked, isNext, ...row }: NodeRow): ReactNode {
    const stateLabel = `${isUnlocked ? 'unlocked' : 'locked'}${isNext ? ', next' : ''}`;
    return (
      <ListRow
        {...row}
        aria-label={`${row.title}, ${row.subtitle}, ${stateLabel}`}
        trailing={isNext && <Badge label="Next" tone="primary" />}
        onPress={() => openNode(nodeId)}
      />
    );
  }

  const header = (
    <View className="gap-4">
      <ProcedureOverview detail={detail} />
      {run && (
        <Button
          variant="soft"
          size="sm"
          icon="qrcode-scan"
          label="Scan any tag"
          onPress={() => router.navigate(`/runs/${run.id}/scan`)}
        />
      )}
    </View>
  );
  const footer = (
    <RepeatedTapGuard stateKey={run?.id ?? 'no run'}>
      {startCommand.error && <Banner tone="danger" title={startCommand.error.message} />}
      {run ? (
        <RunActions run={run} nextNodeId={nextNodeId} />
      ) : (
        <Button icon="play" label="Start run" onPress={() => startRunAt()} />
      )}
    </RepeatedTapGuard>
  );

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={procedure.code}
          onBack={goBack}
          action={run && <RunMenu runId={run.id} onAbandon={() => onAbandon(run.id)} />}
        />
      }
      footer={(run || canStart) && footer}
    >
      <SectionList
        header={header}
        footer={<FinishedRuns procedureId={procedure.id} />}
        sections={buildNodeSections({ procedure, nodes: progress.nodes, run, nextNodeId })}
        renderRow={renderNode}
      />
      {previewNode && (
        <NodePreviewSheet
          node={previewNode}
          onStart={canStart ? () => startRunAt(previewNode.id) : undefined}
          onClose={() => setPreviewNodeId(null)}
        />
      )}
    </Screen>
  );
}
