import { formatCount, MAX_TEXT_LENGTH } from '@gaugewalk/domain';
import { TextField } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';

import { useAppSelector } from '../../../shell';
import { type EntryTarget, selectEntryText } from '../entry-selectors';

/** The remaining length is shown from this many characters before the limit. */
const LENGTH_HINT_THRESHOLD = 200;

interface TextAnswerFieldProps {
  target: EntryTarget;
  errorMessage?: string;
  onChangeText(text: string): void;
}

/** Uncontrolled, because a controlled field can drop characters at a scanner's speed. */
export function TextAnswerField({
  target,
  errorMessage,
  onChangeText,
}: TextAnswerFieldProps): ReactNode {
  const text = useAppSelector((state) => selectEntryText(state, target));
  const [initialText] = useState(text);
  const remainingLength = MAX_TEXT_LENGTH - text.length;

  return (
    <TextField
      label="Answer"
      hideLabel
      multiline
      // An optional answer is often passed, and the keyboard would cover the task for nothing.
      autoFocus={target.task.required && initialText === ''}
      placeholder="Type or scan your answer"
      defaultValue={initialText}
      maxLength={MAX_TEXT_LENGTH}
      hint={
        remainingLength <= LENGTH_HINT_THRESHOLD
          ? `${formatCount(remainingLength, 'character')} left`
          : undefined
      }
      inputClassName="min-h-32"
      error={errorMessage}
      onChangeText={onChangeText}
    />
  );
}
