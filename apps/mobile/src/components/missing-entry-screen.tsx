import type { ReactNode } from 'react';

import { goBack } from '../shell';
import { ErrorScreen } from '../shell/screens/error-screen';

interface MissingEntryScreenProps {
  title: string;
  message: string;
}

export function MissingEntryScreen(props: MissingEntryScreenProps): ReactNode {
  return (
    <ErrorScreen
      icon="file-question-outline"
      tone="neutral"
      actionLabel="Go back"
      onAction={goBack}
      {...props}
    />
  );
}
