import type { ReactNode } from 'react';

import { useSessionController } from '../use-session';
import { ErrorScreen } from './error-screen';

const FAILURE_CONTENT = {
  storage_failure: {
    icon: 'database-alert-outline',
    title: 'Couldn’t open your saved work',
    message:
      'Nothing has been erased. Free up some space or restart the phone, then try again. Don’t uninstall Gaugewalk: that would delete work that hasn’t been sent.',
  },
  newer_schema: {
    icon: 'cellphone-arrow-down',
    title: 'Update Gaugewalk',
    message:
      'The work on this phone was saved by a newer version. It is safe, and opens again once you update the app.',
  },
} as const;

export function StorageFailureScreen({
  status,
}: {
  status: keyof typeof FAILURE_CONTENT;
}): ReactNode {
  const sessionController = useSessionController();
  return (
    <ErrorScreen
      {...FAILURE_CONTENT[status]}
      tone="warning"
      actionLabel="Try again"
      onAction={() => void sessionController.launch()}
    />
  );
}
