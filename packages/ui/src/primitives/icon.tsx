import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withUniwind } from 'uniwind';
import { cn } from '../theme/class-names';
import { TEXT_COLOR_CLASSES, type ThemeColor } from '../theme/colors';
import { TONE_STYLES, type Tone } from '../theme/tones';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const StyledIcon = withUniwind(MaterialCommunityIcons);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  className?: string;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({
  name,
  size = 24,
  color = 'muted-foreground',
  className,
}: IconProps): ReactNode {
  return (
    <StyledIcon
      aria-hidden
      name={name}
      size={size}
      className={cn(TEXT_COLOR_CLASSES[color], className)}
    />
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'md' | 'lg';
  className?: string;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 'md',
  className,
}: IconTileProps): ReactNode {
  const { color, softClassName } = TONE_STYLES[tone];
  const isLarge = size === 'lg';
  return (
    <View
      className={cn(
        'items-center justify-center',
        isLarge ? 'h-20 w-20 rounded-3xl' : 'h-11 w-11 rounded-xl',
        softClassName,
        className,
      )}
    >
      <Icon name={icon} size={isLarge ? 40 : 24} color={color} />
    </View>
  );
}
