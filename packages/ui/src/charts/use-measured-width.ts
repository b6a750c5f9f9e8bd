import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives `onLayout`, which is 0 before the first layout. */
export function useMeasuredWidth(): {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
