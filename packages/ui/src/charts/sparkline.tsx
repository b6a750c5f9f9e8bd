import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useThemeColor } from '../theme/colors';
import { buildPlot, formatPolyline } from './geometry';

const WIDTH = 68;
const HEIGHT = 24;
const DOT_RADIUS = 3;
const NO_LIMITS = { min: null, max: null };

interface SparklineProps {
  /** Oldest first. Fewer than two values render nothing. */
  values: readonly number[];
}

export function Sparkline({ values }: SparklineProps): ReactNode {
  const color = useThemeColor('muted-foreground');
  const area = {
    left: DOT_RADIUS,
    right: WIDTH - DOT_RADIUS,
    top: DOT_RADIUS,
    bottom: HEIGHT - DOT_RADIUS,
  };
  const { points } = buildPlot(values, NO_LIMITS, area);
  const lastPoint = points.at(-1);
  if (!lastPoint || points.length < 2) return null;

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={formatPolyline(points)}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
