import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../controls/button';
import { IconTile, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { cn } from '../theme/class-names';
import type { Tone } from '../theme/tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  className,
}: EmptyStateProps): ReactNode {
  return (
    <View className={cn('grow items-center justify-center gap-2 px-6 py-8', className)}>
      <IconTile icon={icon} tone={tone} size="lg" className="mb-3" />
      <Text role="heading" variant="value" className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted-foreground" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-4 max-w-full px-6" {...action} />}
    </View>
  );
}
