import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColor, type ThemeColor } from '../theme/colors';

interface SpinnerProps {
  color?: ThemeColor;
  size?: 'small' | 'large';
}

/** Hidden from screen readers: the enclosing element reports the busy state. */
export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-hidden size={size} color={useThemeColor(color)} />;
}
