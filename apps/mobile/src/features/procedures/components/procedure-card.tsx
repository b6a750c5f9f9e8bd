import { formatCount, getAssetIconName } from '@gaugewalk/domain';
import {
  Badge,
  Button,
  Icon,
  type IconName,
  IconTile,
  MAX_CONTROL_FONT_SCALE,
  ProgressBar,
  Text,
  useIsLargeText,
} from '@gaugewalk/ui';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { useAppSelector, useFocusedSelector } from '../../../shell';
import { selectRunProcedure, selectRunProgress } from '../../../state';
import { countRecordedTasks, formatTaskProgress } from '../../runs/run-labels';
import { selectNextNodeId } from '../../runs/run-route';
import { useRunNavigation } from '../../runs/use-run-navigation';
import {
  formatOtherOperator,
  getStatusBadge,
  type ProcedureFilter,
  type ProcedureStatus,
} from '../procedure-status';

interface ProcedureCardProps {
  status: ProcedureStatus;
  filter: ProcedureFilter;
  matchedAssetName?: string;
}

export function ProcedureCard({ status, filter, matchedAssetName }: ProcedureCardProps): ReactNode {
  const { openRunId, otherOperatorName, todaysCompletion } = status;
  const runProcedure = useAppSelector((state) =>
    openRunId ? selectRunProcedure(state, openRunId) : undefined,
  );
  const { id, title, code, version, assets } = runProcedure ?? status.procedure;
  const isLargeText = useIsLargeText();
  const badge = getStatusBadge(status, filter);
  const completedByName = filter === 'completed_today' && todaysCompletion?.operatorName;

  function openDetail(): void {
    router.navigate(`/procedures/${id}`);
  }

  return (
    <View className="mb-3 overflow-hidden rounded-2xl bg-card">
      <Pressable role="button" className="flex-row gap-3 p-4 active:bg-muted" onPress={openDetail}>
        {!isLargeText && (
          <IconTile
            icon={getAssetIconName(assets[0]?.type ?? '')}
            tone={openRunId ? 'primary' : 'neutral'}
          />
        )}
        <View className="flex-1">
          <View className="flex-row items-start gap-2">
            <Text variant="heading" numberOfLines={3} className="flex-1 pt-0.5">
              {title}
            </Text>
            {!isLargeText && <Badge {...badge} className="-mt-0.5 max-w-1/2" />}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="shrink"
            >{`${code} · v${version} · ${formatCount(assets.length, 'asset')}`}</Text>
            {isLargeText && <Badge {...badge} />}
          </View>
          {matchedAssetName ? (
            <CardNote icon="magnify" text={`Asset: ${matchedAssetName}`} />
          ) : null}
          {otherOperatorName && !completedByName ? (
            <CardNote icon="walk" text={formatOtherOperator(otherOperatorName)} />
          ) : null}
          {completedByName ? (
            <CardNote icon="account-check-outline" text={`Completed by ${completedByName}`} />
          ) : null}
        </View>
      </Pressable>
      {openRunId && <OpenRunProgress runId={openRunId} title={title} onBeforeResume={openDetail} />}
    </View>
  );
}

function CardNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-1 pt-1">
      <Icon name={icon} size={18} color="primary" className="pt-px" />
      <Text
        variant="label"
        color="primary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1"
      >
        {text}
      </Text>
    </View>
  );
}

interface OpenRunProgressProps {
  runId: string;
  title: string;
  /** Puts Procedure detail on the stack, where Back from the run leads. */
  onBeforeResume(): void;
}

function OpenRunProgress({ runId, title, onBeforeResume }: OpenRunProgressProps): ReactNode {
  const { openRunTarget } = useRunNavigation();
  const progress = useFocusedSelector((state) => selectRunProgress(state, runId));
  const nextNodeId = useFocusedSelector((state) => selectNextNodeId(state, runId));
  // Resume opens two screens, so a repeated tap would stack both again.
  const hasResumedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasResumedRef.current = false;
    }, []),
  );
  if (!progress) return null;

  function resumeRun(): void {
    if (hasResumedRef.current) return;
    hasResumedRef.current = true;
    onBeforeResume();
    openRunTarget({ runId });
  }

  const nextNode = progress.nodes.find(({ node }) => node.id === nextNodeId)?.node;
  const nextStep = nextNode ? `next: ${nextNode.title}` : 'ready to complete';
  return (
    <View className="pl-4">
      <ProgressBar
        label={`Progress of ${title}`}
        value={countRecordedTasks(progress)}
        max={progress.taskCount}
        className="mr-4"
      />
      <View className="flex-row items-center pr-1">
        <Text
          variant="secondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="flex-1 py-2"
        >
          {`${formatTaskProgress(progress)} · ${nextStep}`}
        </Text>
        <Button
          variant="text"
          size="sm"
          label="Resume"
          aria-label={`Resume ${title}`}
          onPress={resumeRun}
        />
      </View>
    </View>
  );
}
