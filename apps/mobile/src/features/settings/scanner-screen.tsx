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
import { PAIRING_STEPS, type PhoneSystem } from './pairing-steps';

const SYSTEM_OPTIONS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
] as const;

export function ScannerScreen(): ReactNode {
  const [system, setSystem] = useState<PhoneSystem>(Platform.OS === 'ios' ? 'ios' : 'android');

  return (
    <Screen header={<StackHeader title="Handheld scanner" onBack={goBack} />}>
      <ScannerTest />
      <SectionTitle title="Pair a scanner" />
      <SegmentedControl
        label="Type of phone"
        options={SYSTEM_OPTIONS}
        value={system}
        onChange={setSystem}
      />
      <ListGroup>
        {PAIRING_STEPS[system].map(({ title, description }, index) => (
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
