import type { Task } from '@gaugewalk/domain';
import { Button, cn, Icon, MAX_CONTROL_FONT_SCALE, Text, useAnnouncement } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const DEFAULT_INSTRUCTIONS = 'Check it again, then write down what you found and what you did.';

interface InstructionsPanelProps {
  task: Task;
  isCompact: boolean;
  onAddNote(): void;
  onChangeValue(): void;
}

/** Replaces the input control after a tap on a blocked Next. */
export function InstructionsPanel({
  task,
  isCompact,
  onAddNote,
  onChangeValue,
}: InstructionsPanelProps): ReactNode {
  const instructions = task.out_of_limit_instructions || DEFAULT_INSTRUCTIONS;
  useAnnouncement(`Out of limit. ${instructions}`);

  return (
    <View className={cn('gap-1 rounded-2xl bg-danger-soft px-4 pb-1', isCompact ? 'pt-3' : 'pt-4')}>
      <View role="alert" className="flex-row items-center gap-2">
        <Icon name="alert-outline" color="danger" />
        <Text variant="heading" color="danger" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          What to do
        </Text>
      </View>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        className={cn('mb-2', isCompact ? 'max-h-35' : 'max-h-41')}
      >
        <Text>{instructions}</Text>
      </ScrollView>
      <Button
        variant="danger"
        size={isCompact ? 'sm' : 'lg'}
        icon="note-plus-outline"
        label="Add note to continue"
        onPress={onAddNote}
      />
      <Button
        variant="danger-text"
        size="sm"
        label={task.input_type === 'number' ? 'Change the reading' : 'Change the answer'}
        onPress={onChangeValue}
      />
    </View>
  );
}
