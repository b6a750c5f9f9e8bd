import {
  formatCount,
  indexById,
  joinDetails,
  type NodeProgress,
  type Procedure,
} from '@gaugewalk/domain';
import type { IconName, Tone } from '@gaugewalk/ui';

import type { Section } from '../../components/section-list';
import type { Run, TaskResult } from '../../state';
import { formatAssetName } from '../assets/asset-labels';
import { countRecordedTasks, formatTaskProgress } from '../runs/run-labels';
import { isNodeFinished } from '../runs/run-route';

export interface NodeRow {
  /** The node's id. */
  key: string;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  isUnlocked: boolean;
  isNext: boolean;
}

type NodeAppearance = Pick<NodeRow, 'icon' | 'tone'>;

function countMissingNotes({ tasks }: NodeProgress<TaskResult>): number {
  return tasks.filter(({ status }) => status === 'needs_note').length;
}

function describeNode(progress: NodeProgress<TaskResult>): string {
  const { taskCount, doneCount, skippedCount, outOfLimitCount } = progress;
  const recordedCount = countRecordedTasks(progress);
  if (recordedCount === 0) return formatCount(taskCount, 'task');
  if (skippedCount === taskCount) return `${formatCount(taskCount, 'task')} skipped`;

  const missingNoteCount = countMissingNotes(progress);
  return joinDetails(
    recordedCount === taskCount
      ? `${formatCount(doneCount, 'task')} done`
      : formatTaskProgress(progress),
    skippedCount > 0 && `${skippedCount} skipped`,
    missingNoteCount > 0
      ? formatCount(missingNoteCount, 'needs a note', 'need a note')
      : outOfLimitCount > 0 && `${outOfLimitCount} out of limit`,
  );
}

function getNodeAppearance(
  progress: NodeProgress<TaskResult>,
  isUnlocked: boolean,
  isNext: boolean,
): NodeAppearance {
  if (!isUnlocked) {
    const lockedTone = progress.skippedCount > 0 ? 'warning' : 'neutral';
    return { icon: 'lock-outline', tone: isNext ? 'primary' : lockedTone };
  }
  if (progress.outOfLimitCount > 0 || countMissingNotes(progress) > 0) {
    return { icon: 'alert-outline', tone: 'danger' };
  }
  if (!isNodeFinished(progress, true)) {
    return { icon: 'lock-open-variant-outline', tone: 'primary' };
  }
  return progress.doneCount === 0 && progress.skippedCount > 0
    ? { icon: 'debug-step-over', tone: 'warning' }
    : { icon: 'check', tone: 'success' };
}

/** Keeps the route's order, so an asset that the route visits twice has two sections. */
export function buildNodeSections({
  procedure,
  nodes,
  run,
  nextNodeId,
}: {
  procedure: Procedure;
  nodes: NodeProgress<TaskResult>[];
  run: Run | undefined;
  nextNodeId: string | undefined;
}): Section<NodeRow>[] {
  const assetsById = indexById(procedure.assets);
  const unlockedNodeIds = new Set(run?.node_unlocks.map((unlock) => unlock.node_id));
  const sections: (Section<NodeRow> & { assetId: string })[] = [];

  for (const progress of nodes) {
    const { id, title, asset_id } = progress.node;
    const isUnlocked = unlockedNodeIds.has(id);
    const isNext = id === nextNodeId;
    const appearance = getNodeAppearance(progress, isUnlocked, isNext);
    const row = { key: id, title, subtitle: describeNode(progress), isUnlocked, isNext };

    if (sections.at(-1)?.assetId !== asset_id) {
      const asset = assetsById.get(asset_id);
      sections.push({ assetId: asset_id, title: asset ? formatAssetName(asset) : title, rows: [] });
    }
    sections.at(-1)?.rows.push({ ...row, ...appearance });
  }
  return sections;
}
