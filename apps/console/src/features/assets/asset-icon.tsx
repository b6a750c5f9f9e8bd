import { getAssetIconName, type AssetIconName } from '@gaugewalk/domain';
import {
  mdiAirFilter,
  mdiCarBattery,
  mdiCubeOutline,
  mdiEngine,
  mdiFan,
  mdiFireExtinguisher,
  mdiGauge,
  mdiLightningBolt,
  mdiMeterElectric,
  mdiPipeValve,
  mdiPump,
  mdiRadiator,
  mdiSnowflake,
  mdiStorageTank,
  mdiWaterBoiler,
} from '@mdi/js';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/icon';

const ICON_PATHS: Record<AssetIconName, string> = {
  'fire-extinguisher': mdiFireExtinguisher,
  pump: mdiPump,
  'water-boiler': mdiWaterBoiler,
  fan: mdiFan,
  engine: mdiEngine,
  'pipe-valve': mdiPipeValve,
  'storage-tank': mdiStorageTank,
  'air-filter': mdiAirFilter,
  gauge: mdiGauge,
  'meter-electric': mdiMeterElectric,
  'lightning-bolt': mdiLightningBolt,
  'car-battery': mdiCarBattery,
  snowflake: mdiSnowflake,
  radiator: mdiRadiator,
  'cube-outline': mdiCubeOutline,
};

export function AssetIcon({ assetType }: { assetType: string }): ReactNode {
  return <IconTile path={ICON_PATHS[getAssetIconName(assetType)]} />;
}
