import type { NodeProgress } from '@gaugewalk/domain';
import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { TaskResult } from '../../../state';
import { useScannerInput } from '../../scan/use-scanner-input';
import type { EntryTarget } from '../entry-selectors';
import type { KeypadKey } from '../keypad-input';
import { useLayoutMode } from '../use-layout-mode';
import type { NodeNavigation } from '../use-node-navigation';
import { useTaskEntry } from '../use-task-entry';
import { useTaskLinks } from '../use-task-links';
import { NoValueCard } from './answer-card';
import { DiscardCorrectionDialog } from './discard-correction-dialog';
import { TaskButtons } from './task-buttons';
import { TaskControl } from './task-control';
import { TaskDetails } from './task-details';
import { TaskHeader } from './task-header';
import { TaskLayout } from './task-layout';
import { TaskOverlays } from './task-overlays';
import { TaskPrompt } from './task-prompt';
import { TaskValue } from './task-value';

interface TaskViewProps {
  target: EntryTarget;
  progress: NodeProgress<TaskResult>;
  navigation: NodeNavigation;
}

/** One task. It is mounted anew for each task, so no state carries over to the next. */
export function TaskView({ target, progress, navigation }: TaskViewProps): ReactNode {
  const { task } = target;
  const result = navigation.current?.result;
  const { isCompact, canPinValue } = useLayoutMode();
  const entry = useTaskEntry(target, navigation);
  const links = useTaskLinks(target);

  const isEditable = entry.mode !== 'read_only';
  const isNumber = task.input_type === 'number';
  const hasValue = isEditable || result?.skipped === false;
  const failureMessage = entry.failureMessage ?? links.error?.message;

  const scannerProps = useScannerInput({
    isEnabled: (isNumber || task.input_type === 'scan') && isEditable && entry.overlay === null,
    onScan: ({ code }) => entry.input.receiveScan(code),
  });

  function pressKey(key: KeypadKey): void {
    entry.input.pressKey(key);
    scannerProps.ref.current?.focus();
  }

  return (
    <>
      <TaskLayout
        isCompact={isCompact}
        isValuePinned={canPinValue && isNumber && isEditable}
        hasInstructions={entry.areInstructionsVisible}
        header={
          <TaskHeader
            target={target}
            progress={progress}
            currentIndex={navigation.currentIndex}
            onSkip={entry.mode === 'editing' ? () => entry.setOverlay('skip_menu') : undefined}
          />
        }
        prompt={<TaskPrompt prompt={task.prompt} isCompact={isCompact} />}
        value={
          hasValue ? (
            <TaskValue
              result={result}
              target={target}
              entry={entry}
              isCompact={isCompact}
              scannerProps={scannerProps}
              onKeyPress={pressKey}
            />
          ) : (
            <NoValueCard isSkipped={result !== undefined} />
          )
        }
        details={
          <TaskDetails
            target={target}
            progress={progress}
            result={result}
            entry={entry}
            links={links}
            isCompact={isCompact}
            showPreviousValue={!(isNumber && hasValue)}
          />
        }
        footer={
          <>
            {failureMessage ? (
              <Banner tone="danger" title={failureMessage} className="py-2" />
            ) : null}
            <TaskControl
              target={target}
              result={result}
              entry={entry}
              isCompact={isCompact}
              onKeyPress={pressKey}
              onAddNote={links.addNote}
            />
            <TaskButtons
              target={target}
              entry={entry}
              isFirstTask={navigation.currentIndex === 0}
            />
          </>
        }
      />
      <TaskOverlays target={target} progress={progress} navigation={navigation} entry={entry} />
      {entry.mode === 'correcting' && <DiscardCorrectionDialog target={target} />}
    </>
  );
}
