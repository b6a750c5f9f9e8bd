import { Card, cn, Icon, Text, useAnnouncement } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { type TextInputProps, TextInput, View } from 'react-native';

interface ValueCardProps {
  isOutOfLimit: boolean;
  isFocused?: boolean;
  className?: string;
  children: ReactNode;
}

/** The border is always present, so that its colour changes without moving the content. */
export function ValueCard({
  isOutOfLimit,
  isFocused = false,
  className,
  children,
}: ValueCardProps): ReactNode {
  const borderClassName = isFocused ? 'border-primary' : 'border-card';
  return (
    <Card
      className={cn(
        'gap-1 border-2 px-3.5 py-2.5',
        isOutOfLimit ? 'border-danger' : borderClassName,
        className,
      )}
    >
      {children}
    </Card>
  );
}

/** An invisible field over its parent. It receives a handheld scanner, and a tap focuses it. */
export function ScannerOverlay(props: TextInputProps): ReactNode {
  return (
    <TextInput
      {...props}
      caretHidden
      // iOS sends no touches to a view with an opacity below 0.01.
      className="absolute inset-0 h-full w-full text-transparent opacity-2 outline-0"
    />
  );
}

export function InputErrorMessage({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={20} color="danger" />
      <Text variant="label" color="danger" numberOfLines={3} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
