import type { ReactNode } from 'react';

import { goBack } from '../shell';
import { ProblemScreen } from '../shell/screens/problem-screen';

interface MissingEntryScreenProps {
  title: string;
  message: string;
}

export function MissingEntryScreen(props: MissingEntryScreenProps): ReactNode {
  return (
    <ProblemScreen
      icon="file-question-outline"
      tone="neutral"
      actionLabel="Go back"
      onAction={goBack}
      {...props}
    />
  );
}
