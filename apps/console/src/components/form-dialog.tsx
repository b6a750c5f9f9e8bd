import { useId, useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { Dialog, type DialogProps } from './dialog';

interface FormDialogProps extends Omit<DialogProps, 'footer'> {
  submitLabel: string;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  isDirty: boolean;
  isPending: boolean;
}

/** A dialog with a form. Closing it with unsaved input asks first. */
export function FormDialog({
  submitLabel,
  onSubmit,
  isDirty,
  isPending,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps): ReactNode {
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Dialog
        {...dialogProps}
        onClose={requestClose}
        footer={
          <>
            <Button onClick={requestClose}>Cancel</Button>
            <Button type="submit" form={formId} variant="primary" isPending={isPending}>
              {submitLabel}
            </Button>
          </>
        }
      >
        <form id={formId} noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
          {children}
        </form>
      </Dialog>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        >
          What you entered has not been saved.
        </ConfirmDialog>
      )}
    </>
  );
}
