import { cn, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { KeypadKey } from '../keypad-input';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', 'decimal'],
];

const NAMED_KEYS: Partial<Record<KeypadKey, { symbol: string; label: string }>> = {
  sign: { symbol: '±', label: 'Change sign' },
  decimal: { symbol: '.', label: 'Decimal point' },
};

interface KeypadProps {
  isCompact: boolean;
  onKeyPress(key: KeypadKey): void;
}

/** Replaces the system's decimal pads, which have no minus key. */
export function Keypad({ isCompact, onKeyPress }: KeypadProps): ReactNode {
  const gapClassName = isCompact ? 'gap-1.5' : 'gap-2';
  return (
    <View className={gapClassName}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} className={cn('flex-row', gapClassName)}>
          {keys.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={NAMED_KEYS[key]?.label ?? key}
              onPress={() => onKeyPress(key)}
              className={cn(
                'flex-1 items-center justify-center rounded-xl bg-card active:bg-primary-soft',
                isCompact ? 'h-12' : 'h-14',
              )}
            >
              <Text variant="prompt" className="font-heading select-none">
                {NAMED_KEYS[key]?.symbol ?? key}
              </Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
