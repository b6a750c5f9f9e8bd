import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { cn } from '../theme/class-names';
import type { ThemeColor } from '../theme/colors';

const VARIANT_STYLES = {
  plain: { className: 'active:bg-muted', color: 'primary' },
  soft: { className: 'bg-primary-soft active:opacity-70', color: 'primary' },
  filled: { className: 'bg-primary active:opacity-70', color: 'primary-foreground' },
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconName;
  iconSize?: number;
  /** The accessible name. A toggle names its next action, such as "Turn torch off". */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  color?: ThemeColor;
  /** Draws a toggle that is on in the `filled` variant. */
  selected?: boolean;
}

export function IconButton({
  icon,
  iconSize = 26,
  label,
  onPress,
  variant = 'plain',
  color,
  selected = false,
  className,
  ...props
}: IconButtonProps): ReactNode {
  const style = VARIANT_STYLES[selected ? 'filled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={cn(
        'h-12 w-12 items-center justify-center rounded-xl',
        style.className,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={iconSize} color={selected ? style.color : (color ?? style.color)} />
    </Pressable>
  );
}
