import { mdiClose } from '@mdi/js';
import { clsx } from 'clsx';
import { Dialog as RadixDialog } from 'radix-ui';
import { useState, type ReactNode } from 'react';

import { ErrorBanner } from './banner';
import { IconButton } from './button';

const WIDTH_CLASSES = { small: 'max-w-md', medium: 'max-w-lg', large: 'max-w-4xl' };

export interface DialogProps {
  title: string;
  description?: ReactNode;
  size?: keyof typeof WIDTH_CLASSES;
  /** The error of the dialog's action, shown above `footer`. */
  error?: unknown;
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({
  title,
  description,
  size = 'medium',
  error,
  footer,
  onClose,
  children,
}: DialogProps): ReactNode {
  // Radix returns focus only to its own `Trigger`, which a conditionally mounted dialog lacks.
  const [openerElement] = useState(document.activeElement);

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="motion-safe:animate-appear fixed inset-0 z-40 flex items-center justify-center bg-black/55 p-4">
          <RadixDialog.Content
            {...(description ? {} : { 'aria-describedby': undefined })}
            onCloseAutoFocus={() => openerElement instanceof HTMLElement && openerElement.focus()}
            className={clsx(
              'bg-card relative flex max-h-full w-full flex-col rounded-2xl py-6 shadow-2xl outline-none dark:border',
              WIDTH_CLASSES[size],
            )}
          >
            <div className="pr-16 pl-6 wrap-break-word">
              <RadixDialog.Title className="font-display text-xl font-bold">
                {title}
              </RadixDialog.Title>
              {description && (
                <RadixDialog.Description className="text-muted-foreground mt-1">
                  {description}
                </RadixDialog.Description>
              )}
            </div>
            {children && (
              <div className="mt-3 flex flex-col gap-4 overflow-y-auto px-6 py-1">{children}</div>
            )}
            <div className="mt-4 px-6 empty:hidden">
              <ErrorBanner error={error} />
            </div>
            {footer && <div className="mt-5 flex flex-wrap justify-end gap-2 px-6">{footer}</div>}
            <div className="absolute top-4.5 right-4">
              <IconButton icon={mdiClose} label="Close" onClick={onClose} />
            </div>
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
