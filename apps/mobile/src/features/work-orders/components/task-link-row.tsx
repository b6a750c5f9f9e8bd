import { formatResultValue } from '@gaugewalk/domain';
import { Icon, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TaskSubject } from '../../drafts/task-subject';

/** The task that a request was raised from, with its reading. */
export function TaskLinkRow({ subject: { task, result } }: { subject: TaskSubject }): ReactNode {
  return (
    <View accessible className="min-h-11 flex-row items-center gap-2 px-4 py-2">
      <Icon name="link-variant" size={18} />
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        {task.prompt}
      </Text>
      {result && (
        <Text
          variant="strong"
          color={result.out_of_limit ? 'danger' : 'foreground'}
          numberOfLines={1}
          className="max-w-1/2"
        >
          {formatResultValue(task, result)}
        </Text>
      )}
    </View>
  );
}
