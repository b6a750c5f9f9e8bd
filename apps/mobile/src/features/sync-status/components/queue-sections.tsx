import {
  Button,
  cn,
  Icon,
  type IconName,
  ListGroup,
  ListRow,
  SectionTitle,
  Text,
} from '@gaugewalk/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFocusedSelector } from '../../../shell';
import {
  RECORD_TYPES,
  selectDeletionCount,
  selectFailedItems,
  selectQueueByType,
} from '../../../state';
import { RECORD_TYPE_LABELS } from '../queue-labels';
import { FailedItemCard } from './failed-item-card';

const MAX_FAILED_CARD_COUNT = 3;

export function FailedSection(): ReactNode {
  const items = useFocusedSelector(selectFailedItems);
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title="Failed" />
      {items.slice(0, MAX_FAILED_CARD_COUNT).map((item) => (
        <FailedItemCard key={item.id} item={item} />
      ))}
      {items.length > MAX_FAILED_CARD_COUNT && (
        <Button
          variant="secondary"
          size="sm"
          label={`Show all ${items.length} failed items`}
          onPress={() => router.navigate('/queue/failed')}
        />
      )}
    </>
  );
}

interface CountRowProps {
  label: string;
  icon: IconName;
  count: number;
  onPress?: () => void;
}

function CountRow({ label, icon, count, onPress }: CountRowProps): ReactNode {
  return (
    <ListRow
      aria-label={onPress && `${label}: ${count} queued`}
      title={label}
      leading={<Icon name={icon} />}
      trailing={
        // The padding takes the width of the missing chevron, so that the counts line up.
        <Text variant="value" className={cn(!onPress && 'pr-9')}>
          {count}
        </Text>
      }
      showChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

export function QueuedSection(): ReactNode {
  const itemsByType = useFocusedSelector(selectQueueByType);
  const deletionCount = useFocusedSelector(selectDeletionCount);
  const groups = RECORD_TYPES.map((type) => ({
    type,
    count: itemsByType[type].filter((item) => item.sync_state === 'pending').length,
  })).filter(({ count }) => count > 0);
  if (groups.length === 0 && deletionCount === 0) return null;

  return (
    <ListGroup title="Queued">
      {groups.map(({ type, count }) => (
        <CountRow
          key={type}
          label={RECORD_TYPE_LABELS[type].plural}
          icon={RECORD_TYPE_LABELS[type].icon}
          count={count}
          onPress={() => router.navigate(`/queue/${type}`)}
        />
      ))}
      {deletionCount > 0 && (
        <CountRow label="Deletions" icon="trash-can-outline" count={deletionCount} />
      )}
    </ListGroup>
  );
}
