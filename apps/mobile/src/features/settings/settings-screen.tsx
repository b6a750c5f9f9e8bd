import { ListGroup, ListRow, Screen, TabHeader, Text } from '@gaugewalk/ui';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../shell';
import { formatServerAddress } from '../sign-in/format-server-address';
import { AccountSection } from './components/account-section';
import { AppearanceSection } from './components/appearance-section';

export function SettingsScreen(): ReactNode {
  const { serverUrl } = useAccount();

  return (
    <Screen hasTabBar header={<TabHeader title="Settings" />}>
      <AccountSection />
      <ListGroup title="This phone">
        <ListRow
          icon="server-network"
          tone="neutral"
          title="Server address"
          subtitle={formatServerAddress(serverUrl)}
          onPress={() => router.navigate('/sign-in-again?reason=address')}
        />
        <ListRow
          icon="barcode-scan"
          tone="neutral"
          title="Handheld scanner"
          subtitle="Pair a scanner and test it"
          onPress={() => router.navigate('/settings/scanner')}
        />
      </ListGroup>
      <AppearanceSection />
      <ListGroup title="About">
        <ListRow
          icon="shield-account-outline"
          tone="neutral"
          title="Personal information"
          subtitle="What is collected and who sees it"
          onPress={() => router.navigate('/settings/personal-information')}
        />
        <ListRow
          icon="information-outline"
          tone="neutral"
          title="Version"
          trailing={<Text color="muted-foreground">{Constants.expoConfig?.version}</Text>}
        />
      </ListGroup>
    </Screen>
  );
}
