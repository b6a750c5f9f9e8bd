import { Button } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isNodeUnlocked, type Run } from '../../../state';
import { getSummaryRoute } from '../../runs/run-route';
import { useRunNavigation } from '../../runs/use-run-navigation';

interface RunActionsProps {
  run: Run;
  nextNodeId: string | undefined;
}

export function RunActions({ run, nextNodeId }: RunActionsProps): ReactNode {
  const { openRunTarget } = useRunNavigation();

  function openSummary(): void {
    router.navigate(getSummaryRoute(run.id));
  }

  if (nextNodeId === undefined) {
    return (
      <Button icon="clipboard-check-outline" label="Review and complete" onPress={openSummary} />
    );
  }
  const isUnlocked = isNodeUnlocked(run, nextNodeId);
  return (
    <View className="flex-row gap-3">
      <Button variant="secondary" label="Summary" onPress={openSummary} />
      <Button
        icon={isUnlocked ? 'play' : 'barcode-scan'}
        label={isUnlocked ? 'Continue' : 'Unlock node'}
        className="flex-1 px-2"
        onPress={() => openRunTarget({ runId: run.id })}
      />
    </View>
  );
}
