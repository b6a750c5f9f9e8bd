import { formatLimits, formatResultValue, formatWorkOrderNumber } from '@gaugewalk/domain';
import { ListRow, Text, useIsLargeText } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../../shell';
import { type Draft, selectWorkOrder } from '../../../state';
import { selectTaskSubject } from '../../drafts/task-subject';

const CARD_CLASSES = 'rounded-2xl bg-card';

/** Shows what the note is attached to. */
export function NoteSubject({ fields }: Pick<Draft<'note'>, 'fields'>): ReactNode {
  if (fields.parent_type === 'task_result') return <ResultSubject resultId={fields.parent_id} />;
  return <WorkOrderSubject workOrderId={fields.parent_id} />;
}

function ResultSubject({ resultId }: { resultId: string }): ReactNode {
  const subject = useAppSelector((state) => selectTaskSubject(state, resultId), shallowEqual);
  const isLargeText = useIsLargeText();
  if (!subject) return null;

  const { node, task, result } = subject;
  const limits = formatLimits(task);
  const isOutOfLimit = result?.out_of_limit ?? false;
  const icon = task.input_type === 'number' ? 'gauge' : 'clipboard-check-outline';
  return (
    <ListRow
      icon={isLargeText ? undefined : icon}
      tone={isOutOfLimit ? 'danger' : 'primary'}
      title={task.prompt}
      subtitle={limits === null ? node.title : `${node.title} · limits ${limits}`}
      className={CARD_CLASSES}
      trailing={
        result && (
          <Text
            variant="heading"
            color={isOutOfLimit ? 'danger' : 'foreground'}
            numberOfLines={2}
            className="max-w-24"
          >
            {formatResultValue({ ...task, unit: limits === null ? task.unit : null }, result)}
          </Text>
        )
      }
    />
  );
}

function WorkOrderSubject({ workOrderId }: { workOrderId: string }): ReactNode {
  const workOrder = useAppSelector((state) => selectWorkOrder(state, workOrderId));
  if (!workOrder) return null;

  const { title, work_order_number: number } = workOrder;
  return (
    <ListRow
      icon="wrench-outline"
      tone="primary"
      title={title}
      subtitle={number === null ? 'Work order request' : formatWorkOrderNumber(number)}
      className={CARD_CLASSES}
    />
  );
}
