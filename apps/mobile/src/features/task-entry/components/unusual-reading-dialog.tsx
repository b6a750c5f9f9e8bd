import { formatResultValue } from '@gaugewalk/domain';
import { ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useAppSelector } from '../../../shell';
import { type EntryTarget, selectEntryText } from '../entry-selectors';
import type { TaskEntry } from '../use-task-entry';

interface UnusualReadingDialogProps {
  target: EntryTarget;
  entry: TaskEntry;
}

export function UnusualReadingDialog({ target, entry }: UnusualReadingDialogProps): ReactNode {
  const text = useAppSelector((state) => selectEntryText(state, target));
  const formatReading = (value: string): string =>
    formatResultValue(target.task, { value, skipped: false });
  const lastReading = formatReading(entry.pastValues.recentReadings.at(-1) ?? '');

  return (
    <ConfirmDialog
      visible
      title="Is this right?"
      message={`${formatReading(text)} is far from the recent readings. The last one was ${lastReading}.`}
      confirmLabel="Yes, it is right"
      cancelLabel="Change it"
      onConfirm={() => {
        entry.dismissUnusualReading();
        entry.submitValue();
      }}
      onCancel={entry.dismissUnusualReading}
    />
  );
}
