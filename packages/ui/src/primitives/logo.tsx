import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

/** The drawing of assets/logo.svg. Its colours are the same in both themes. */
export function Logo({ size = 72 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill="#1A53C4" />
        <G
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M18.6 47.4A19 19 0 1 1 45.4 47.4" strokeOpacity={0.4} />
          <Path d="M18.6 47.4A19 19 0 0 1 36 15.4" />
          <Path d="M25 34.5l5.5 5.5L41 27" />
        </G>
      </Svg>
    </View>
  );
}
