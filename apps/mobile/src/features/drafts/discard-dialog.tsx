import { ConfirmDialog } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import type { DraftType } from '../../state';
import type { DraftEditor } from './use-draft-editor';

interface DiscardDialogProps {
  editor: Pick<DraftEditor<DraftType>, 'guard' | 'discardAndLeave'>;
  title: string;
  message: string;
}

/** The question that an editor asks when it is left with unsaved changes. */
export function DiscardDialog({ editor, title, message }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      destructive
      visible={editor.guard.isAsking}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={editor.discardAndLeave}
      onCancel={editor.guard.cancelLeave}
    />
  );
}
