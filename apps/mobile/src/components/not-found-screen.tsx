import type { ReactNode } from 'react';

import { MissingEntryScreen } from './missing-entry-screen';

const MESSAGES = {
  procedure: 'Download the latest procedures, then look for it again.',
  asset: 'Download the latest procedures, then look for it again.',
  node: 'It is not part of this run.',
  run: 'It was walked on another phone, or was cleared after it uploaded.',
};

export function NotFoundScreen({ subject }: { subject: keyof typeof MESSAGES }): ReactNode {
  return (
    <MissingEntryScreen title={`This ${subject} isn’t on this phone`} message={MESSAGES[subject]} />
  );
}
