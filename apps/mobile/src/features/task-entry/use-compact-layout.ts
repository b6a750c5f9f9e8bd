import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height in points that the regular layout of a reading needs at the default text size. */
const REGULAR_LAYOUT_HEIGHT = 740;

export function useCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < REGULAR_LAYOUT_HEIGHT * Math.max(1, fontScale);
}
