import { formatDecimal, type Limits } from '@gaugewalk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { Text } from '../primitives/text';
import { useThemeColors } from '../theme/colors';
import { buildPlot, formatPolyline, getAxisTicks } from './geometry';
import { useMeasuredWidth } from './use-measured-width';

const HEIGHT = 140;
const HORIZONTAL_PADDING = 10;
const TICK_LABEL_HEIGHT = 18;
const TICK_CHARACTER_WIDTH = 7.5;
const AXIS_GAP = 10;

interface TrendChartProps {
  /** Oldest first. */
  points: readonly { value: number; isOutOfLimit: boolean }[];
  limits: Limits;
  startLabel?: string;
  endLabel?: string;
  /** The accessible description of the chart. */
  label: string;
}

export function TrendChart({
  points,
  limits,
  startLabel,
  endLabel,
  label,
}: TrendChartProps): ReactNode {
  const colors = useThemeColors();
  const { width, onLayout } = useMeasuredWidth();
  const values = points.map((point) => point.value);
  const plot = buildPlot(values, limits, {
    left: HORIZONTAL_PADDING,
    right: width - HORIZONTAL_PADDING,
    top: 0,
    bottom: HEIGHT,
  });

  const hasLimits = limits.min !== null || limits.max !== null;
  const bandTop = limits.max === null ? 0 : plot.getY(limits.max);
  const bandBottom = limits.min === null ? HEIGHT : plot.getY(limits.min);

  const ticks = getAxisTicks(values, limits, plot.getY, TICK_LABEL_HEIGHT);
  const tickLength = Math.max(0, ...ticks.map((tick) => formatDecimal(tick).length));
  const axisWidth = tickLength * TICK_CHARACTER_WIDTH + AXIS_GAP;

  return (
    <View accessible role="img" aria-label={label} className="flex-row">
      <View style={{ width: axisWidth }}>
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="caption"
            allowFontScaling={false}
            className="absolute"
            style={{ top: plot.getY(tick) - TICK_LABEL_HEIGHT / 2 }}
          >
            {formatDecimal(tick)}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1" onLayout={onLayout}>
        <Svg width="100%" height={HEIGHT}>
          {hasLimits && (
            <Rect
              y={bandTop}
              width={width}
              height={bandBottom - bandTop}
              rx={4}
              fill={colors['success-soft']}
            />
          )}
          <Polyline
            points={formatPolyline(plot.points)}
            fill="none"
            stroke={colors.foreground}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {plot.points.map(({ x, y }, index) => {
            const isOutOfLimit = points[index]?.isOutOfLimit;
            return (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={isOutOfLimit ? 6 : 3}
                fill={isOutOfLimit ? colors.danger : colors.foreground}
              />
            );
          })}
        </Svg>
        <View className="flex-row justify-between gap-3">
          <Text variant="caption">{startLabel}</Text>
          <Text variant="caption">{endLabel}</Text>
        </View>
      </View>
    </View>
  );
}
