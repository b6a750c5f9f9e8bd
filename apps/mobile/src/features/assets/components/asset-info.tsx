import type { Asset } from '@gaugewalk/domain';
import { Banner, Button, Screen, SectionTitle, StackHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack, useFocusedSelector } from '../../../shell';
import { selectOpenWorkOrders } from '../../../state';
import { useOpenLogEditor } from '../../logs/use-open-log-editor';
import type { Scan } from '../../scan/scan-decoder';
import { WorkOrderCard } from '../../work-orders/components/work-order-card';
import { useOpenWorkOrderForm } from '../../work-orders/use-open-work-order-form';
import { selectLinkedNodes } from '../linked-nodes';
import { AssetDetails, AssetHeading } from './asset-details';
import { LatestReadings } from './latest-readings';
import { LinkedNodeList } from './linked-node-list';

interface AssetInfoProps {
  asset: Asset;
  /** The scan that found the asset. */
  scan?: Scan;
  headerAction?: ReactNode;
}

export function AssetInfo({ asset, scan, headerAction }: AssetInfoProps): ReactNode {
  const linkedNodes = useFocusedSelector((state) => selectLinkedNodes(state, asset.id));
  const openWorkOrders = useFocusedSelector((state) => selectOpenWorkOrders(state, asset.id));
  const requestForm = useOpenWorkOrderForm();
  const logEditor = useOpenLogEditor();
  const error = requestForm.error ?? logEditor.error;

  const footer = (
    <>
      {error && <Banner tone="danger" title={error.message} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label="Write log"
          onPress={() => logEditor.openNewLog(asset.id)}
        />
        <Button
          icon="wrench-outline"
          label="Raise request"
          className="flex-1"
          onPress={() => requestForm.openNewRequest(asset.id)}
        />
      </View>
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Asset info" onBack={goBack} action={headerAction} />}
      footer={footer}
    >
      <AssetHeading asset={asset} />
      <LinkedNodeList linkedNodes={linkedNodes} scan={scan} />
      {openWorkOrders.length > 0 && <SectionTitle title="Open requests" />}
      {openWorkOrders.map((workOrder) => (
        <WorkOrderCard key={workOrder.id} workOrder={workOrder} />
      ))}
      <LatestReadings linkedNodes={linkedNodes} />
      <AssetDetails asset={asset} />
    </Screen>
  );
}
