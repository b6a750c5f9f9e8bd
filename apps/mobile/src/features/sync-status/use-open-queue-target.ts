import { router } from 'expo-router';

import type { QueueItemTarget } from '../../state';
import { getSummaryRoute } from '../runs/run-route';
import { useRunNavigation } from '../runs/use-run-navigation';

/** Returns a function that opens the screen on which a queued record can be read or changed. */
export function useOpenQueueTarget(): (target: QueueItemTarget) => void {
  const { openRunTarget } = useRunNavigation();
  return (target) => {
    switch (target.screen) {
      case 'task':
        return openRunTarget(target);
      case 'run':
        return router.navigate(getSummaryRoute(target.runId));
      case 'log':
        return router.navigate(`/logs/${target.logId}`);
      case 'work_order':
        return router.navigate(`/requests/${target.workOrderId}`);
    }
  };
}
