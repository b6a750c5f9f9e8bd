import { cn, Screen } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

/** Above this font scale a pinned value would cut off even a short prompt. */
const MAX_PINNED_FONT_SCALE = 1.3;

interface TaskLayoutProps {
  header: ReactNode;
  prompt: ReactNode;
  value: ReactNode;
  details: ReactNode;
  footer: ReactNode;
  isCompact: boolean;
  /** Keeps `value` in view above the keypad: `prompt` and `details` then scroll separately. */
  hasKeypad: boolean;
}

export function TaskLayout({
  header,
  prompt,
  value,
  details,
  footer,
  isCompact,
  hasKeypad,
}: TaskLayoutProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isValuePinned = hasKeypad && fontScale <= MAX_PINNED_FONT_SCALE;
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
          {/* Without `keyboardShouldPersistTaps`, a tap would take the focus from the scanner. */}
          <ScrollView
            tabIndex={0}
            persistentScrollbar
            keyboardShouldPersistTaps="always"
            style={styles.prompt}
          >
            {prompt}
          </ScrollView>
          {value}
          <ScrollView
            keyboardShouldPersistTaps="always"
            className="min-h-12 flex-1"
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

const styles = StyleSheet.create({ prompt: { flexGrow: 0, flexShrink: 1, minHeight: 24 } });
