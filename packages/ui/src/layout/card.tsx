import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { cn } from '../theme/class-names';

const CARD_CLASSES = 'gap-3 rounded-2xl bg-card p-4';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must not contain other controls. */
  onPress?: () => void;
}

export function Card({ onPress, className, ...props }: CardProps): ReactNode {
  if (!onPress) return <View className={cn(CARD_CLASSES, className)} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cn(CARD_CLASSES, 'active:opacity-70', className)}
      {...props}
    />
  );
}
