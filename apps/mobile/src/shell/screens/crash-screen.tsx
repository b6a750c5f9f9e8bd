import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ProblemScreen } from './problem-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ProblemScreen
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="Everything you saved is still on this phone. If this keeps happening, tell your supervisor."
      actionLabel="Reopen Gaugewalk"
      onAction={() => void retry()}
    />
  );
}
