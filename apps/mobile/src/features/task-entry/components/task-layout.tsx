import { cn, Screen } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { PromptScrollView } from './prompt-scroll-view';

interface TaskLayoutProps {
  header: ReactNode;
  prompt: ReactNode;
  value: ReactNode;
  details: ReactNode;
  footer: ReactNode;
  isCompact: boolean;
  /** Keeps `value` in view above the keypad: `prompt` and `details` then scroll separately. */
  isValuePinned: boolean;
  /** The instructions are taller than the keypad, so `details` then have no minimum height. */
  hasInstructions: boolean;
}

export function TaskLayout({
  header,
  prompt,
  value,
  details,
  footer,
  isCompact,
  isValuePinned,
  hasInstructions,
}: TaskLayoutProps): ReactNode {
  const gapClassName = isCompact ? 'gap-2' : 'gap-3';

  return (
    <Screen
      header={header}
      footer={footer}
      scroll={!isValuePinned}
      contentClassName={cn('overflow-hidden px-4', isCompact ? 'pt-0' : 'pt-1', gapClassName)}
    >
      {isValuePinned ? (
        <>
          <PromptScrollView>{prompt}</PromptScrollView>
          {value}
          <ScrollView
            keyboardShouldPersistTaps="always"
            persistentScrollbar
            className={cn('flex-1', !hasInstructions && 'min-h-12')}
            contentContainerClassName={gapClassName}
          >
            {details}
          </ScrollView>
        </>
      ) : (
        <>
          {prompt}
          {value}
          {details}
        </>
      )}
    </Screen>
  );
}
