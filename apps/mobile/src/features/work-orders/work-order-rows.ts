import { OPEN_REVIEW_STATUSES } from '@gaugewalk/domain';

import type { WorkOrderItem } from './work-order-items';

type WorkOrderRow =
  | { type: 'title'; key: string; title: string }
  | { type: 'card'; key: string; item: WorkOrderItem };

function buildSection(title: string, items: WorkOrderItem[]): WorkOrderRow[] {
  if (items.length === 0) return [];
  const cards = items.map((item): WorkOrderRow => ({ type: 'card', key: item.id, item }));
  return [{ type: 'title', key: title, title }, ...cards];
}

function isClosed({ review_status }: WorkOrderItem): boolean {
  return !OPEN_REVIEW_STATUSES.includes(review_status ?? 'new');
}

/** Groups `items` under section titles, keeping their order within a section. */
export function buildWorkOrderRows(items: readonly WorkOrderItem[]): WorkOrderRow[] {
  const sentItems = items.filter((item) => item.status === 'submitted');
  return [
    ...buildSection(
      'On this phone',
      items.filter((item) => item.status !== 'submitted'),
    ),
    ...buildSection(
      'Sent',
      sentItems.filter((item) => !isClosed(item)),
    ),
    ...buildSection('Closed', sentItems.filter(isClosed)),
  ];
}
