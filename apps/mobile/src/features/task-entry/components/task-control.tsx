import { Button } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { TaskResult } from '../../../state';
import type { EntryTarget } from '../entry-selectors';
import type { KeypadKey } from '../keypad-input';
import type { TaskEntry } from '../use-task-entry';
import { BooleanOptions, ChoiceOptions } from './answer-options';
import { InputErrorMessage } from './input-error-message';
import { InstructionsPanel } from './instructions-panel';
import { Keypad } from './keypad';
import { ReadOnlyPanel } from './result-status';

interface TaskControlProps {
  target: EntryTarget;
  result: TaskResult | undefined;
  entry: TaskEntry;
  isCompact: boolean;
  onKeyPress(key: KeypadKey): void;
  onAddNote(): void;
}

/** The input control for the task's type and mode. It is rendered above Previous and Next. */
export function TaskControl({
  target,
  result,
  entry,
  isCompact,
  onKeyPress,
  onAddNote,
}: TaskControlProps): ReactNode {
  const { task } = target;
  const isEditable = entry.mode !== 'read_only';

  if (entry.areInstructionsVisible) {
    return (
      <InstructionsPanel
        task={task}
        isCompact={isCompact}
        onAddNote={onAddNote}
        onChangeValue={isEditable ? entry.hideInstructions : entry.openCorrection}
      />
    );
  }
  if (!isEditable) return result && <ReadOnlyPanel target={target} result={result} entry={entry} />;

  switch (task.input_type) {
    case 'number':
      return <Keypad isCompact={isCompact} onKeyPress={onKeyPress} />;
    case 'boolean':
    case 'choice': {
      const Options = task.input_type === 'boolean' ? BooleanOptions : ChoiceOptions;
      return (
        <>
          <InputErrorMessage message={entry.validationMessage} />
          <Options target={target} onSelect={entry.input.selectAnswer} />
        </>
      );
    }
    case 'scan':
      return (
        <Button
          variant="soft"
          icon="camera-outline"
          label="Scan with camera"
          onPress={() => entry.setOverlay('code_scanner')}
        />
      );
    case 'text':
      return null;
  }
}
