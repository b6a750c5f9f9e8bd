import {
  Banner,
  Button,
  EmptyState,
  Screen,
  SectionTitle,
  SegmentedControl,
  TabHeader,
} from '@gaugewalk/ui';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SECTION_TITLE_HEIGHT, VirtualList } from '../../components/virtual-list';
import { useAccount, useFocusedSelector } from '../../shell';
import { ControlRoomNotice } from '../sync-status/components/control-room-notice';
import { WorkOrderCard } from './components/work-order-card';
import { useManualSync } from './use-manual-sync';
import { useOpenWorkOrderForm } from './use-open-work-order-form';
import { isUnsentUrgent, selectWorkOrderItems } from './work-order-items';
import { buildWorkOrderRows } from './work-order-rows';

const SCOPE_OPTIONS = [
  { value: 'own', label: 'Mine' },
  { value: 'site', label: 'Whole site' },
] as const;

export function WorkOrdersScreen(): ReactNode {
  const { user, sync } = useAccount();
  const isFocused = useIsFocused();
  const { openNewRequest, error } = useOpenWorkOrderForm();
  const { isSyncing, failureMessage, startSync } = useManualSync(sync.syncNow);
  const [scope, setScope] = useState<'own' | 'site'>('own');
  const siteItems = useFocusedSelector(selectWorkOrderItems);
  const items = siteItems.filter((item) => scope === 'site' || item.user_id === user.id);

  return (
    <Screen
      hasTabBar
      scroll={false}
      header={<TabHeader title="Requests" />}
      footer={
        <>
          {error && <Banner tone="danger" title={error.message} />}
          <Button icon="plus" label="New request" onPress={() => openNewRequest()} />
        </>
      }
    >
      <View className="gap-3 px-4 pb-3">
        {siteItems.length > 0 && (
          <SegmentedControl
            label="Show"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        )}
        {isFocused && items.some(isUnsentUrgent) && (
          <ControlRoomNotice subject="Your urgent request" />
        )}
        {failureMessage !== null && (
          <Banner tone="warning" icon="sync-alert" title={failureMessage} />
        )}
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="wrench-outline"
          title="No requests yet"
          message="Seen a leak or a fault? Report it here. It works without signal."
        />
      ) : (
        <VirtualList
          key={scope}
          data={buildWorkOrderRows(items)}
          estimatedItemSize={SECTION_TITLE_HEIGHT}
          getItemType={(row) => row.type}
          keyExtractor={(row) => row.key}
          refreshing={isSyncing}
          onRefresh={startSync}
          renderItem={({ item: row }) =>
            row.type === 'title' ? (
              <SectionTitle title={row.title} className="pb-3" />
            ) : (
              <WorkOrderCard workOrder={row.item} className="mb-3" />
            )
          }
        />
      )}
    </Screen>
  );
}
