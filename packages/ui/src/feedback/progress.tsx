import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getFraction } from '../charts/geometry';
import { cn } from '../theme/class-names';
import { useThemeColor } from '../theme/colors';
import { TONE_STYLES, type Tone } from '../theme/tones';

const RING_SIZE = 132;
const RING_STROKE_WIDTH = 12;

interface ProgressProps {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  className?: string;
}

export function ProgressBar({
  value,
  max,
  label,
  tone = 'primary',
  className,
}: ProgressProps): ReactNode {
  return (
    <View
      {...getAccessibilityProps({ value, max, label })}
      className={cn('h-1.5 overflow-hidden rounded-full bg-border', className)}
    >
      <View
        className={cn('h-full rounded-full', TONE_STYLES[tone].solidClassName)}
        style={{ width: `${getFraction(value, { min: 0, max }) * 100}%` }}
      />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  /** Rendered in the centre of the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  value,
  max,
  label,
  tone = 'primary',
  className,
  children,
}: ProgressRingProps): ReactNode {
  const trackColor = useThemeColor('border');
  const color = useThemeColor(TONE_STYLES[tone].color);
  const center = RING_SIZE / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * getFraction(value, { min: 0, max });
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };

  return (
    <View
      {...getAccessibilityProps({ value, max, label })}
      className={cn('items-center justify-center', className)}
      style={{ width: RING_SIZE, height: RING_SIZE }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circleProps} stroke={trackColor} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

function getAccessibilityProps({ value, max, label }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    // Native accessibility values are integers.
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(max),
    'aria-valuenow': Math.round(value),
  };
}
