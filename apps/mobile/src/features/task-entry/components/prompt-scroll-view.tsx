import { cn, Icon } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** In points. An overflow this small hides only the spacing below the last line. */
const OVERFLOW_TOLERANCE = 6;

/** Shrinks to the available height. An icon marks an overflow, as iOS has no permanent scrollbar. */
export function PromptScrollView({ children }: { children: ReactNode }): ReactNode {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = contentHeight - viewportHeight > OVERFLOW_TOLERANCE;

  return (
    <View className="min-h-6 shrink">
      {/* Without `keyboardShouldPersistTaps`, a tap would take the focus from the scanner. */}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        style={styles.scrollView}
        contentContainerClassName={cn(hasOverflow && 'pr-6')}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {hasOverflow && (
        <View className="pointer-events-none absolute right-0 bottom-0">
          <Icon name="unfold-more-horizontal" size={22} color="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 1 } });
