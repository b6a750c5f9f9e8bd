import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height in points that the regular layout of a reading needs at the default text size. */
const REGULAR_LAYOUT_HEIGHT = 740;

/** In points, the parts of the compact layout that keep their height and that grow with text. */
const COMPACT_FIXED_HEIGHT = 440;
const COMPACT_TEXT_HEIGHT = 120;

interface LayoutMode {
  isCompact: boolean;
  /** True when a line of the prompt, the reading and the actions all fit above the keypad. */
  canPinValue: boolean;
}

export function useLayoutMode(): LayoutMode {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom;
  return {
    isCompact: availableHeight < REGULAR_LAYOUT_HEIGHT * Math.max(1, fontScale),
    canPinValue: availableHeight >= COMPACT_FIXED_HEIGHT + COMPACT_TEXT_HEIGHT * fontScale,
  };
}
