import { Button } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { type EntryTarget, selectIsNoteMissing } from '../entry-selectors';
import type { TaskEntry } from '../use-task-entry';

interface TaskButtonsProps {
  target: EntryTarget;
  entry: TaskEntry;
  isFirstTask: boolean;
}

export function TaskButtons({ target, entry, isFirstTask }: TaskButtonsProps): ReactNode {
  const isBlocked = useAppSelector((state) => selectIsNoteMissing(state, target));

  if (entry.mode === 'correcting') {
    return (
      <View className="flex-row gap-2.5">
        <Button variant="secondary" label="Cancel" onPress={entry.cancelCorrection} />
        <Button label="Save correction" className="flex-1" onPress={entry.submitValue} />
      </View>
    );
  }
  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label="Previous"
        disabled={isFirstTask}
        onPress={entry.openPreviousTask}
      />
      <Button
        label="Next"
        trailingIcon="arrow-right"
        blocked={isBlocked}
        accessibilityHint={isBlocked ? 'Out of limit. Add a note to continue.' : undefined}
        className="flex-1"
        onPress={entry.submitValue}
      />
    </View>
  );
}
