import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { Icon, IconTile, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import type { ThemeColor } from '../theme/colors';
import type { Tone } from '../theme/tones';

const ROW_CLASSES = 'min-h-12 justify-center gap-2 px-4 py-3';

interface ListRowProps extends ViewProps {
  title: string;
  titleColor?: ThemeColor;
  subtitle?: string;
  icon?: IconName;
  /** Draws `icon` on a tile of this tone. */
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  showChevron?: boolean;
}

/** `children` are rendered below the title line, at the full width of the row. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  showChevron,
  className,
  children,
  ...props
}: ListRowProps): ReactNode {
  const hasChevron = showChevron ?? (onPress !== undefined && !trailing);
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {icon &&
          (tone ? <IconTile icon={icon} tone={tone} /> : <Icon name={icon} color={titleColor} />)}
        {leading}
        <View className="flex-1">
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {trailing ? (
          <View className="max-w-1/2 flex-row items-center gap-2">{trailing}</View>
        ) : null}
        {hasChevron && <Icon name="chevron-right" />}
      </View>
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View className={cn(ROW_CLASSES, className)} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(ROW_CLASSES, 'active:bg-muted', className)}
      {...props}
    >
      {content}
    </Pressable>
  );
}
