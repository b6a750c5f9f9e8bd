import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import type { ThemeColor } from '../theme/colors';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';

interface CountTileProps {
  label: string;
  /** Null when the count is unknown. */
  count: number | null;
  /** Applies to a `count` above 0. */
  color: ThemeColor;
  variant?: 'display' | 'title';
  className?: string;
}

export function CountTile({
  label,
  count,
  color,
  variant = 'display',
  className,
}: CountTileProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count ?? 'unknown'}`}
      className={cn('items-center px-1', className)}
    >
      <Text variant={variant} color={count ? color : 'muted-foreground'}>
        {count ?? '–'}
      </Text>
      <Text
        variant="secondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </View>
  );
}
