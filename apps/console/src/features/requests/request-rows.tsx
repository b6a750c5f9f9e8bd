import { formatWorkOrderNumber, joinDetails } from '@gaugewalk/domain';
import type { WorkOrderListItem } from '@gaugewalk/domain/console/work-orders';
import type { ReactNode } from 'react';

import { RowList } from '../../components/row-list';
import { CellText } from '../../components/table';
import { useSiteTime } from '../../hooks/use-site-time';
import { SelectableRow } from '../review/selectable-row';
import type { Selection } from '../review/use-selection';
import { PriorityBadge, ReviewStatusBadge } from './request-badges';

interface RequestRowsProps {
  requests: readonly WorkOrderListItem[];
  selection: Selection;
}

export function RequestRows({ requests, selection }: RequestRowsProps): ReactNode {
  const { formatTime } = useSiteTime();
  return (
    <RowList>
      {requests.map((request) => (
        <SelectableRow key={request.id} id={request.id} selection={selection}>
          <div className="min-w-0 flex-1">
            <CellText
              title={request.title}
              detail={joinDetails(
                formatWorkOrderNumber(request.work_order_number),
                request.asset.name,
                formatTime(request.created_at),
              )}
            />
          </div>
          <div className="flex flex-col items-end gap-1">
            <PriorityBadge priority={request.priority} />
            <ReviewStatusBadge status={request.review_status} />
          </div>
        </SelectableRow>
      ))}
    </RowList>
  );
}
