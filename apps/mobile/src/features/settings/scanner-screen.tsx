import {
  ListGroup,
  ListRow,
  Screen,
  SectionTitle,
  SegmentedControl,
  StackHeader,
  Text,
} from '@gaugewalk/ui';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { goBack } from '../../shell';
import { ScannerTest } from './components/scanner-test';
import { PAIRING_STEPS, type PhonePlatform } from './pairing-steps';

const PLATFORM_OPTIONS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
] as const;

export function ScannerScreen(): ReactNode {
  const [platform, setPlatform] = useState<PhonePlatform>(
    Platform.OS === 'ios' ? 'ios' : 'android',
  );

  return (
    <Screen header={<StackHeader title="Handheld scanner" onBack={goBack} />}>
      <ScannerTest />
      <SectionTitle title="Pair a scanner" />
      <SegmentedControl
        label="Type of phone"
        options={PLATFORM_OPTIONS}
        value={platform}
        onChange={setPlatform}
      />
      <ListGroup>
        {PAIRING_STEPS[platform].map(({ title, description }, index) => (
          <ListRow
            key={title}
            title={title}
            subtitle={description}
            leading={
              <View className="min-h-8 min-w-8 items-center justify-center self-start rounded-full bg-primary-soft">
                <Text variant="heading" color="primary">
                  {index + 1}
                </Text>
              </View>
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
