import { Icon, IconButton, Text, useAnnouncement } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';

import { useAppSelector } from '../../../shell';
import { useScannerStatus } from '../../scan/use-scanner-status';
import { type EntryTarget, selectEntryText } from '../entry-selectors';
import { InputErrorMessage } from './input-error-message';
import { ScannerOverlay } from './scanner-overlay';
import { ValueCard } from './value-card';

const MAX_LARGE_CODE_LENGTH = 12;

interface CodeFieldProps {
  target: EntryTarget;
  scannerProps: TextInputProps;
  errorMessage?: string;
  onClear(): void;
}

/** The field of a scan task. Each scan replaces its code. */
export function CodeField({
  target,
  scannerProps,
  errorMessage,
  onClear,
}: CodeFieldProps): ReactNode {
  const code = useAppSelector((state) => selectEntryText(state, target));
  const { isFocused, statusLabel, focusProps } = useScannerStatus(scannerProps);
  useAnnouncement(code);

  return (
    <ValueCard isOutOfLimit={false} isFocused={isFocused}>
      <View className="flex-row items-center">
        <View className="min-h-18 flex-1 flex-row items-center gap-3">
          <Icon name="barcode-scan" size={30} color={isFocused ? 'primary' : 'muted-foreground'} />
          <View className="flex-1">
            {code === '' ? (
              <Text variant="value" color="muted-foreground" className="font-heading">
                No code yet
              </Text>
            ) : (
              <Text
                testID="code"
                variant={code.length > MAX_LARGE_CODE_LENGTH ? 'strong' : 'title'}
              >
                {code}
              </Text>
            )}
            <Text variant="caption">{statusLabel}</Text>
          </View>
          <ScannerOverlay
            {...scannerProps}
            {...focusProps}
            aria-label="Code"
            accessibilityHint={code || statusLabel}
          />
        </View>
        {code !== '' && (
          <IconButton
            icon="close-circle-outline"
            color="muted-foreground"
            label="Clear code"
            className="-mr-2"
            onPress={onClear}
          />
        )}
      </View>
      <InputErrorMessage message={errorMessage} />
    </ValueCard>
  );
}
