import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon: IconName;
}

export function Chip({ label, onPress, icon }: ChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-12 max-w-full flex-row items-center gap-1.5 rounded-3xl border border-border bg-card px-4 py-2 active:opacity-70"
    >
      <Icon name={icon} size={18} color="foreground" />
      <Text variant="label" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
