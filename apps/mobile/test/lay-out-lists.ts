import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Tall enough for a virtualized list to render every row of a test. */
const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 5000 };

const laidOutLists = new WeakSet<ReactTestInstance>();

/** A virtualized list renders no rows before its first layout event, which Jest never sends. */
export async function layOutLists(): Promise<void> {
  const newLists = screen.UNSAFE_root.findAll(
    (node) => String(node.type) === 'RCTScrollView' && !laidOutLists.has(node),
  );
  if (newLists.length === 0) return;

  for (const list of newLists) {
    laidOutLists.add(list);
    if (list.props.onLayout) fireEvent(list, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
  }
  await act(() => jest.advanceTimersByTimeAsync(100));
}
