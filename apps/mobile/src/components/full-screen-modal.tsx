import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface FullScreenModalProps {
  /** The accessible name of the dialog. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
