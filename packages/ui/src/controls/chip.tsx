import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';

interface ChipProps {
  label: string;
  /** True when the text field already contains `label`. */
  isAdded: boolean;
  onPress: () => void;
}

/** A phrase that one tap adds to a text field. */
export function Chip({ label, isAdded, onPress }: ChipProps): ReactNode {
  const color = isAdded ? 'primary' : 'foreground';
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={isAdded ? 'Added' : undefined}
      onPress={() => onPress()}
      className={cn(
        'min-h-12 max-w-full flex-row items-center gap-1 rounded-3xl border py-2 pr-3 pl-2.5 active:opacity-70',
        isAdded ? 'border-primary bg-primary-soft' : 'border-border bg-card',
      )}
    >
      <Icon name={isAdded ? 'check' : 'plus'} size={18} color={color} />
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
