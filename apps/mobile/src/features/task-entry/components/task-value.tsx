import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import type { TaskResult } from '../../../state';
import type { EntryTarget } from '../entry-selectors';
import type { KeypadKey } from '../keypad-input';
import type { TaskEntry } from '../use-task-entry';
import { AnswerCard } from './answer-card';
import { CodeField } from './code-field';
import { PreviousValue } from './previous-value';
import { ReadingCard } from './reading-card';
import { TextAnswerField } from './text-answer-field';

interface TaskValueProps {
  target: EntryTarget;
  result: TaskResult | undefined;
  entry: TaskEntry;
  isCompact: boolean;
  scannerProps: TextInputProps;
  onKeyPress(key: KeypadKey): void;
}

/** The value below the prompt. A yes/no or pick-list control shows its own value. */
export function TaskValue({
  target,
  result,
  entry,
  isCompact,
  scannerProps,
  onKeyPress,
}: TaskValueProps): ReactNode {
  const { task } = target;
  const { input, validationMessage } = entry;
  const isEditable = entry.mode !== 'read_only';

  if (task.input_type === 'number') {
    return (
      <ReadingCard
        target={target}
        isCompact={isCompact}
        editor={isEditable ? { scannerProps, onKeyPress } : undefined}
        errorMessage={validationMessage}
      >
        {!isCompact && (
          <PreviousValue task={task} pastValues={entry.pastValues} isCompact={false} />
        )}
      </ReadingCard>
    );
  }
  if (!isEditable || entry.areInstructionsVisible) return <AnswerCard target={target} />;
  if (task.input_type === 'text') {
    return (
      <TextAnswerField
        // The field is uncontrolled, so deleting the result must replace it.
        key={result?.id}
        target={target}
        errorMessage={validationMessage}
        onChangeText={input.changeText}
      />
    );
  }
  if (task.input_type === 'scan') {
    return (
      <CodeField
        target={target}
        scannerProps={scannerProps}
        errorMessage={validationMessage}
        onClear={() => input.changeText('')}
      />
    );
  }
  return null;
}
