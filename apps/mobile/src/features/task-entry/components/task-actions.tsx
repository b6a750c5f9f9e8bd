import { Button, IconButton, type IconName } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TaskLinks } from '../use-task-links';

interface TaskActionsProps {
  links: TaskLinks;
  canAddNote: boolean;
  isCompact: boolean;
}

export function TaskActions({ links, canAddNote, isCompact }: TaskActionsProps): ReactNode {
  const actions: { label: string; icon: IconName; onPress(): void }[] = [
    { label: 'Add note', icon: 'note-plus-outline', onPress: links.addNote },
    { label: 'History', icon: 'history', onPress: links.openHistory },
    { label: 'Request', icon: 'wrench-outline', onPress: links.openRequestForm },
  ];

  return (
    <View className="flex-row gap-2">
      {actions
        .slice(canAddNote ? 0 : 1)
        .map((action) =>
          isCompact ? (
            <IconButton key={action.label} variant="soft" iconSize={24} {...action} />
          ) : (
            <Button
              key={action.label}
              variant="soft"
              size="sm"
              className="flex-1 px-1"
              {...action}
            />
          ),
        )}
    </View>
  );
}
