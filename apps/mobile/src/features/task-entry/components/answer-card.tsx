import { formatResultValue } from '@gaugewalk/domain';
import { Badge, Icon, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { type EntryTarget, selectEntryText, selectIsEntryOutOfLimit } from '../entry-selectors';
import { ValueCard } from './value-card';

const MAX_LARGE_ANSWER_LENGTH = 24;

/** Shows the answer of a task that is not a number while its control is not on screen. */
export function AnswerCard({ target }: { target: EntryTarget }): ReactNode {
  const value = useAppSelector((state) => selectEntryText(state, target));
  const isOutOfLimit = useAppSelector((state) => selectIsEntryOutOfLimit(state, target));
  const answer = formatResultValue(target.task, { value, skipped: false });

  return (
    <ValueCard isOutOfLimit={isOutOfLimit}>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-2">
        <Text
          variant={answer.length > MAX_LARGE_ANSWER_LENGTH ? 'body' : 'title'}
          color={isOutOfLimit ? 'danger' : 'foreground'}
          className="max-w-full"
        >
          {answer}
        </Text>
        {isOutOfLimit && <Badge label="Out of limit" tone="danger" icon="alert-outline" />}
      </View>
    </ValueCard>
  );
}

export function NoValueCard({ isSkipped }: { isSkipped: boolean }): ReactNode {
  const color = isSkipped ? 'warning' : 'muted-foreground';
  return (
    <ValueCard isOutOfLimit={false}>
      <View className="min-h-12 flex-row items-center gap-3">
        <Icon name={isSkipped ? 'debug-step-over' : 'minus-circle-outline'} color={color} />
        <Text variant="prompt" color={color} className="shrink">
          {isSkipped ? 'Skipped' : 'Not recorded'}
        </Text>
      </View>
    </ValueCard>
  );
}
