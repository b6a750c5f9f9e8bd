import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';
import { TONE_STYLES, type Tone } from '../theme/tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** Takes the width of its label in a row. In a column, pass `self-start`. */
export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps): ReactNode {
  const { color, softClassName } = TONE_STYLES[tone];
  return (
    <View
      className={cn(
        'max-w-full shrink flex-row items-center gap-1 rounded-2xl px-2.5 py-1',
        softClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink font-body-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
