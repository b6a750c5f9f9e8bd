import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

type VirtualListProps<Item> = LegendListProps<Item> & {
  /** The list returns to its top when this changes, as it should for a new search. */
  scrollResetKey?: string;
};

/**
 * The `estimatedItemSize` of a list with section titles. A title is its shortest item, and the list
 * sizes its pool of row containers from the estimate.
 */
export const SECTION_TITLE_HEIGHT = 44;

/** The first tap reaches its row, and a drag closes the keyboard. */
const OPEN_KEYBOARD_PROPS = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** A recycling list that fills its parent and keeps the screen's side margins. */
export function VirtualList<Item>({ scrollResetKey, ...props }: VirtualListProps<Item>): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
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
      {...(isKeyboardVisible && OPEN_KEYBOARD_PROPS)}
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
