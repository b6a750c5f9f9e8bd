import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorScreen } from './error-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function reopenApp(): void {
    router.dismissTo('/');
    void retry();
  }

  return (
    <ErrorScreen
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="Everything you saved is still on this phone. If this keeps happening, tell your supervisor."
      actionLabel="Reopen Gaugewalk"
      onAction={reopenApp}
    />
  );
}
