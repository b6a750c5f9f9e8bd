import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import { TONE_STYLES } from '../theme/tones';
import { useAnnouncement } from './use-announcement';

const BANNER_STYLES = {
  info: { ...TONE_STYLES.primary, icon: 'information-outline', role: 'status' },
  success: { ...TONE_STYLES.success, icon: 'check-circle-outline', role: 'status' },
  warning: { ...TONE_STYLES.warning, icon: 'alert-outline', role: 'alert' },
  danger: { ...TONE_STYLES.danger, icon: 'alert-circle-outline', role: 'alert' },
} as const;

interface BannerProps {
  tone?: keyof typeof BANNER_STYLES;
  title: string;
  message?: string;
  icon?: IconName;
  /** A button below the text. Not rendered together with `onPress`. */
  action?: ButtonProps;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  className?: string;
}

export function Banner({
  tone = 'info',
  title,
  message,
  icon,
  action,
  onPress,
  className,
}: BannerProps): ReactNode {
  const style = BANNER_STYLES[tone];
  const containerClasses = cn(
    'min-h-12 justify-center gap-3 rounded-xl px-3.5 py-3',
    style.softClassName,
    className,
  );
  useAnnouncement(message ? `${title}. ${message}` : title);

  const content = (
    <View className="flex-row items-center gap-3">
      <Icon name={icon ?? style.icon} size={22} color={style.color} />
      <View className="flex-1">
        <Text variant="strong" color={style.color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={style.color}>
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" color={style.color} />}
    </View>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={cn(containerClasses, 'active:opacity-70')}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View className={containerClasses}>
      <View accessible role={style.role}>
        {content}
      </View>
      {action && <Button variant="secondary" size="sm" {...action} />}
    </View>
  );
}
