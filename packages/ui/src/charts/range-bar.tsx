import { formatDecimal, type Limits } from '@gaugewalk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Text } from '../primitives/text';
import { useThemeColors } from '../theme/colors';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';
import { getRangeBand, getRangePosition } from './geometry';
import { useMeasuredWidth } from './use-measured-width';

const HEIGHT = 20;
const TRACK_HEIGHT = 8;
const MARKER_RADIUS = HEIGHT / 2;

interface RangeBarProps {
  limits: Limits;
  value: number | null;
  isOutOfLimit?: boolean;
}

export function RangeBar({ limits, value, isOutOfLimit = false }: RangeBarProps): ReactNode {
  const colors = useThemeColors();
  const { width, onLayout } = useMeasuredWidth();
  if (limits.min === null && limits.max === null) return null;

  const band = getRangeBand(limits);
  const trackProps = { y: (HEIGHT - TRACK_HEIGHT) / 2, height: TRACK_HEIGHT, rx: TRACK_HEIGHT / 2 };
  const getMarkerX = (markerValue: number): number =>
    Math.max(
      MARKER_RADIUS,
      Math.min(width - MARKER_RADIUS, getRangePosition(markerValue, limits) * width),
    );

  return (
    <View onLayout={onLayout}>
      <View aria-hidden>
        <Svg width="100%" height={HEIGHT}>
          <Rect {...trackProps} width={width} fill={colors.muted} />
          <Rect
            {...trackProps}
            x={band.start * width}
            width={(band.end - band.start) * width}
            fill={colors.success}
            fillOpacity={0.5}
          />
          {value !== null && Number.isFinite(value) && (
            <Circle
              cx={getMarkerX(value)}
              cy={HEIGHT / 2}
              r={MARKER_RADIUS - 1}
              fill={isOutOfLimit ? colors.danger : colors.foreground}
              stroke={colors.card}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      <View className="flex-row justify-between">
        <LimitLabel name="Min" limit={limits.min} />
        <LimitLabel name="Max" limit={limits.max} />
      </View>
    </View>
  );
}

/** Its minimum width of 40% centres the text under the limit, which is 20% from the bar's end. */
function LimitLabel({ name, limit }: { name: string; limit: number | null }): ReactNode {
  return (
    <View className="min-w-2/5 shrink">
      {limit !== null && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-center font-body-semibold"
        >
          {`${name} ${formatDecimal(limit)}`}
        </Text>
      )}
    </View>
  );
}
