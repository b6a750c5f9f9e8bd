import { joinDetails } from '@gaugewalk/domain';
import { Icon, IconTile, Text, TONE_STYLES } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { type RootState, selectNotes, selectWorkOrders } from '../../../state';
import type { SummaryRow } from '../summary-rows';
import { useRunNavigation } from '../use-run-navigation';

const REQUEST_LABELS = {
  queued: 'request queued',
  submitted: 'request submitted',
  failed: 'request not sent',
};

function selectFollowUp(state: RootState, resultId: string): string | undefined {
  const workOrder = selectWorkOrders(state).find(({ result_id }) => result_id === resultId);
  if (workOrder) return REQUEST_LABELS[workOrder.status];
  const [note] = selectNotes(state, resultId);
  return note && (note.text || 'note with photos');
}

export function SummaryListRow({ runId, row }: { runId: string; row: SummaryRow }): ReactNode {
  const { nodeId, taskId, resultId, icon, tone, value } = row;
  const { openRunTarget } = useRunNavigation();
  const followUp = useAppSelector((state) => resultId && selectFollowUp(state, resultId));
  const details = joinDetails(...row.details, followUp);

  const content = (
    <View className="min-h-12 flex-row items-center gap-3 px-4 py-3">
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant={icon ? 'strong' : 'body'} numberOfLines={3}>
          {row.title}
        </Text>
        {details ? (
          <Text variant="secondary" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="strong"
          color={tone && TONE_STYLES[tone].color}
          numberOfLines={3}
          className="max-w-2/5 text-right"
        >
          {value}
        </Text>
      ) : null}
      {taskId && <Icon name="chevron-right" className="-mr-1 -ml-2" />}
    </View>
  );

  if (!taskId) return content;
  return (
    <Pressable
      role="button"
      className="active:bg-muted"
      onPress={() => openRunTarget({ runId, nodeId, taskId })}
    >
      {content}
    </Pressable>
  );
}
