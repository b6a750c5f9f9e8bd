import { formatCount } from '@gaugewalk/domain';
import { Banner, Sheet } from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';

import { useAppSelector } from '../../../shell';
import { selectOpenWorkOrders } from '../../../state';
import { WorkOrderCard } from './work-order-card';

interface OpenWorkOrdersProps {
  assetId: string;
  /** The request in the form, which is left out. */
  excludedId: string;
}

export function OpenWorkOrders({ assetId, excludedId }: OpenWorkOrdersProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const workOrders = useAppSelector((state) => selectOpenWorkOrders(state, assetId)).filter(
    ({ id }) => id !== excludedId,
  );
  const [latestWorkOrder] = workOrders;
  if (!latestWorkOrder) return null;

  const countLabel = formatCount(workOrders.length, 'request is', 'requests are');
  return (
    <>
      <Banner
        tone="warning"
        icon="information-outline"
        title={`${countLabel} already open for this asset`}
        message={latestWorkOrder.title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title="Already open"
        message="If it is the same problem, there is no need to report it again."
        onClose={() => setIsSheetOpen(false)}
      >
        {workOrders.map((workOrder) => (
          <WorkOrderCard
            key={workOrder.id}
            workOrder={workOrder}
            onOpen={() => setIsSheetOpen(false)}
          />
        ))}
      </Sheet>
    </>
  );
}
