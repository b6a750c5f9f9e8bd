import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

type VirtualListProps<Item> = LegendListProps<Item> & {
  /** The list returns to its top when this changes, as it should for a new search. */
  scrollResetKey?: string;
};

/** Lets the first tap reach a row while the keyboard is open. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <ScrollView {...props} keyboardShouldPersistTaps="handled" />;
}

/** A recycling list that fills its parent and keeps the screen's side margins. */
export function VirtualList<Item>({ scrollResetKey, ...props }: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const appliedKeyRef = useRef(scrollResetKey);

  useEffect(() => {
    if (appliedKeyRef.current === scrollResetKey) return;
    appliedKeyRef.current = scrollResetKey;
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <LegendList
      ref={listRef}
      recycleItems
      renderScrollComponent={renderScrollView}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingLeft: 16, paddingRight: 16, paddingBottom: 8 },
});
