import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  className?: string;
}

export function Chip({ label, onPress, icon, selected, className }: ChipProps): ReactNode {
  const color = selected ? 'primary' : 'foreground';
  const iconName = selected ? 'check' : icon;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      className={cn(
        'min-h-12 max-w-full flex-row items-center gap-1.5 rounded-3xl border px-4 py-2 active:opacity-70',
        selected ? 'border-primary bg-primary-soft' : 'border-border bg-card',
        className,
      )}
    >
      {iconName && <Icon name={iconName} size={18} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
