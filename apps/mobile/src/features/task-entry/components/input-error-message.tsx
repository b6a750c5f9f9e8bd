import { Icon, Text, useAnnouncement } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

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
