import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Spinner } from '../feedback/spinner';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import type { ThemeColor } from '../theme/colors';
import { MAX_CONTROL_FONT_SCALE } from '../theme/font-scale';

type ButtonVariant = 'primary' | 'soft' | 'secondary' | 'muted' | 'danger' | 'text' | 'danger-text';

interface ButtonStyle {
  backgroundClassName?: string;
  color: ThemeColor;
}

const VARIANT_STYLES: Record<ButtonVariant, ButtonStyle> = {
  primary: { backgroundClassName: 'bg-primary', color: 'primary-foreground' },
  soft: { backgroundClassName: 'bg-primary-soft', color: 'primary' },
  secondary: { backgroundClassName: 'bg-card', color: 'foreground' },
  muted: { backgroundClassName: 'bg-muted', color: 'foreground' },
  danger: { backgroundClassName: 'bg-danger', color: 'primary-foreground' },
  text: { color: 'primary' },
  'danger-text': { color: 'danger' },
};

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** `secondary` is for the background of a screen or a sheet, and `muted` for a card. */
  variant?: ButtonVariant;
  size?: 'lg' | 'sm';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Looks disabled but still calls `onPress`, so that the screen can give the reason. */
  blocked?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'lg',
  icon,
  trailingIcon,
  loading = false,
  blocked = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { backgroundClassName, color } = getButtonStyle(variant, blocked || Boolean(disabled));
  const isLarge = size === 'lg';
  const iconSize = isLarge ? 22 : 20;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={cn(
        'min-w-12 flex-row items-center justify-center py-2 active:opacity-70',
        isLarge ? 'min-h-14 gap-2 rounded-2xl px-4' : 'min-h-12 gap-1.5 rounded-xl px-3',
        backgroundClassName,
        className,
      )}
      {...props}
    >
      {loading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={color} />
      )}
      <Text
        variant={isLarge ? 'heading' : 'label'}
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className={cn('shrink text-center', !isLarge && !backgroundClassName && 'text-base')}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  );
}

function getButtonStyle(variant: ButtonVariant, isInactive: boolean): ButtonStyle {
  const style = VARIANT_STYLES[variant];
  if (!isInactive) return style;
  return {
    backgroundClassName: style.backgroundClassName && 'bg-muted',
    color: 'muted-foreground',
  };
}
