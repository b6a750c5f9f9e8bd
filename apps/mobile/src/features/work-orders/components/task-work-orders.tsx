import { Badge, ListRow } from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount, useAppSelector, useFocusedSelector } from '../../../shell';
import { selectRun, type TaskReference } from '../../../state';
import { ControlRoomNotice } from '../../sync-status/components/control-room-notice';
import { getWorkOrderBadge } from '../work-order-badges';
import { isUnsentUrgent, selectWorkOrderItems } from '../work-order-items';

/** The requests that the user has raised from this task since the run started, with their state. */
export function TaskWorkOrders({ runId, taskId }: TaskReference): ReactNode {
  const { user } = useAccount();
  const startedAt = useAppSelector((state) => selectRun(state, runId)?.started_at ?? '');
  const items = useFocusedSelector(selectWorkOrderItems).filter(
    (item) => item.task_id === taskId && item.user_id === user.id && item.created_at >= startedAt,
  );

  return (
    <>
      {items.some(isUnsentUrgent) && <ControlRoomNotice subject="Your urgent request" />}
      {items.map((item) => (
        <ListRow
          key={item.id}
          icon="wrench-outline"
          title={item.title}
          trailing={<Badge {...getWorkOrderBadge(item)} />}
          className="rounded-2xl bg-card py-2"
          onPress={() => router.navigate(`/requests/${item.id}`)}
        />
      ))}
    </>
  );
}
