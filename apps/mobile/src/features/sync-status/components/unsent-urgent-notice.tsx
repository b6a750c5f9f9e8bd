import { formatCount } from '@gaugewalk/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';

import { useFocusedSelector } from '../../../shell';
import { isUnsynced, type RootState } from '../../../state';
import { ControlRoomNotice } from './control-room-notice';

/** Names the unsent urgent requests and safety logs. Null when there are none. */
const selectUnsentUrgentSubject = createSelector(
  [(state: RootState) => state.workOrders, (state: RootState) => state.logs],
  (workOrders, logs): string | null => {
    const urgentRequests = Object.values(workOrders).filter(
      (workOrder) => workOrder.priority === 'urgent' && isUnsynced(workOrder),
    );
    const safetyLogs = Object.values(logs).filter(
      (log) => log.category === 'safety' && isUnsynced(log),
    );
    if (urgentRequests.length + safetyLogs.length === 1) {
      return urgentRequests.length === 1 ? 'Your urgent request' : 'Your safety log';
    }
    const countLabels = [
      urgentRequests.length > 0 && formatCount(urgentRequests.length, 'urgent request'),
      safetyLogs.length > 0 && formatCount(safetyLogs.length, 'safety log'),
    ].filter(Boolean);
    return countLabels.length === 0 ? null : `What you reported (${countLabels.join(', ')})`;
  },
);

export function UnsentUrgentNotice(): ReactNode {
  const subject = useFocusedSelector(selectUnsentUrgentSubject);
  return subject === null ? null : <ControlRoomNotice subject={subject} />;
}
