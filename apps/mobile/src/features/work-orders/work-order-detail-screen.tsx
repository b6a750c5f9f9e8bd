import { formatWorkOrderNumber } from '@gaugewalk/domain';
import {
  Badge,
  Card,
  IconButton,
  ListGroup,
  Screen,
  SectionTitle,
  StackHeader,
  Text,
} from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MissingEntryScreen } from '../../components/missing-entry-screen';
import { goBack, useAccount, useFocusedSelector } from '../../shell';
import { deleteWorkOrder } from '../../state';
import { AssetLinkRow } from '../assets/components/asset-link-row';
import { useAsset } from '../assets/use-asset';
import { RemovalDialog } from '../drafts/removal-dialog';
import { useLastDefined } from '../drafts/use-last-defined';
import { NoteList } from '../notes/components/note-list';
import { PhotoStrip } from '../photos/components/photo-strip';
import { ControlRoomNotice } from '../sync-status/components/control-room-notice';
import { DetailFooter } from './components/detail-footer';
import { ProgressCard } from './components/progress-card';
import { TaskLinkRow } from './components/task-link-row';
import { useLinkedTask } from './use-linked-task';
import { getWorkOrderBadge, PRIORITY_BADGES } from './work-order-badges';
import { isUnsentUrgent, selectWorkOrderItems, type WorkOrderItem } from './work-order-items';

export function WorkOrderDetailScreen(): ReactNode {
  const { workOrderId } = useLocalSearchParams<{ workOrderId: string }>();
  const { user } = useAccount();
  const [deletionPhase, setDeletionPhase] = useState<'none' | 'confirming' | 'done'>('none');
  const currentItem = useFocusedSelector(selectWorkOrderItems).find(({ id }) => id === workOrderId);
  const lastItem = useLastDefined(currentItem);
  const item = deletionPhase === 'none' ? currentItem : lastItem;

  if (!item) {
    return (
      <MissingEntryScreen
        title="This request isn’t on this phone"
        message="It was deleted, or closed a while ago."
      />
    );
  }

  const { status, work_order_number: workOrderNumber } = item;
  const isOwn = item.user_id === user.id;
  const hasPhotos = item.photo_ids.length > 0;
  const hasContent = item.description !== '' || hasPhotos;
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={status === 'draft' ? 'Delete draft' : 'Delete request'}
      onPress={() => setDeletionPhase('confirming')}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={workOrderNumber === null ? 'Request' : formatWorkOrderNumber(workOrderNumber)}
          onBack={goBack}
          action={status !== 'submitted' && deleteButton}
        />
      }
      footer={isOwn && <DetailFooter item={item} />}
    >
      <Text role="heading" variant="prompt">
        {item.title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge {...getWorkOrderBadge(item)} />
        <Badge {...PRIORITY_BADGES[item.priority]} />
      </View>
      {isUnsentUrgent(item) && <ControlRoomNotice subject="This urgent request" />}
      <ProgressCard item={item} isOwn={isOwn} />
      {(item.asset_id !== null || hasContent) && <SectionTitle title="Details" />}
      <AssetSummary item={item} />
      {hasContent && (
        <Card>
          {item.description === '' ? null : <Text selectable>{item.description}</Text>}
          <PhotoStrip photoIds={item.photo_ids} />
        </Card>
      )}
      {item.notes.length > 0 && <SectionTitle title="Follow-up notes" />}
      <NoteList notes={item.notes} parentId={item.id} />
      {deletionPhase === 'confirming' && (
        <RemovalDialog
          title={status === 'draft' ? 'Delete this draft?' : 'Delete this request?'}
          message={`It will not be sent.${hasPhotos ? ' Its photos are deleted too.' : ''}`}
          confirmLabel="Delete"
          command={deleteWorkOrder(item.id)}
          onCancel={() => setDeletionPhase('none')}
          onRemoved={() => {
            setDeletionPhase('done');
            goBack();
          }}
        />
      )}
    </Screen>
  );
}

function AssetSummary({ item }: { item: WorkOrderItem }): ReactNode {
  const { asset_id: assetId } = item;
  const asset = useAsset(assetId);
  const linkedTask = useLinkedTask(item);
  if (!asset) return null;

  return (
    <ListGroup>
      <AssetLinkRow asset={asset} />
      {linkedTask && <TaskLinkRow subject={linkedTask} />}
    </ListGroup>
  );
}
