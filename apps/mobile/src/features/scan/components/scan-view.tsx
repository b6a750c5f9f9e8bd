import { Banner, Button, cn, DarkTheme, Screen, StackHeader, Text } from '@gaugewalk/ui';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../shell';
import type { Scan } from '../scan-decoder';
import { useCameraAccess } from '../use-camera-access';
import { useCameraScan } from '../use-camera-scan';
import { CameraPermissionGate } from './camera-permission-gate';
import { ManualCodeForm } from './manual-code-form';
import { ScanFrame } from './scan-frame';
import { ScannerField } from './scanner-field';
import { TorchButton } from './torch-button';

export type ScanError = Pick<ComponentProps<typeof Banner>, 'title' | 'message' | 'action'>;

interface ScanViewProps {
  title: string;
  subtitle?: string;
  instruction: string;
  /** The label of the button that submits a typed code. */
  manualSubmitLabel: string;
  manualHint?: string;
  /** Why the last scan was refused. */
  error?: ScanError | null;
  /** Ignores scans while a sheet covers the view. */
  isPaused?: boolean;
  secondaryAction?: Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>;
  onScan(scan: Scan): void;
  onClose(): void;
}

/** Reads a code by camera, handheld scanner or keyboard. Only a focused screen holds the camera. */
export function ScanView(props: ScanViewProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <DarkTheme>
      {isFocused ? <FocusedScanView {...props} /> : <View className="flex-1 bg-background" />}
    </DarkTheme>
  );
}

function FocusedScanView({
  title,
  subtitle,
  instruction,
  manualSubmitLabel,
  manualHint,
  error,
  isPaused = false,
  secondaryAction,
  onScan,
  onClose,
}: ScanViewProps): ReactNode {
  const { ScanViewfinder } = useServices().camera;
  const cameraAccess = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const reportCameraCode = useCameraScan((scan) => {
    if (!isPaused) onScan(scan);
  });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const hasCamera = cameraAccess.status === 'granted';
  const torchButton = <TorchButton isOn={isTorchOn} onToggle={() => setIsTorchOn(!isTorchOn)} />;

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={title}
          subtitle={subtitle}
          onClose={onClose}
          action={hasCamera && torchButton}
        />
      }
      footer={
        isTyping ? (
          <ManualCodeForm
            submitLabel={manualSubmitLabel}
            hint={manualHint}
            onSubmit={(code) => onScan({ code, method: 'manual' })}
            onCancel={() => setIsTyping(false)}
          />
        ) : (
          <>
            <ScannerField isEnabled={!isPaused} onScan={onScan} />
            <View className="flex-row gap-3">
              <Button
                variant="muted"
                icon="keyboard-outline"
                label="Type code"
                className="flex-1 px-1"
                onPress={() => setIsTyping(true)}
              />
              {secondaryAction && (
                <Button variant="muted" className="flex-1 px-1" {...secondaryAction} />
              )}
            </View>
          </>
        )
      }
    >
      <StatusBar style="light" />
      <View className={cn('flex-1 overflow-hidden', hasCamera && 'mx-2 rounded-3xl bg-card')}>
        <CameraPermissionGate access={cameraAccess} purpose="scan">
          <ScanViewfinder
            isTorchOn={isTorchOn}
            onScan={reportCameraCode}
            onError={cameraAccess.reportFailure}
          />
          {!isTyping && (
            <View className="pointer-events-none absolute inset-0 items-center justify-center p-4">
              <ScanFrame hasError={Boolean(error)} />
            </View>
          )}
          {!isTyping && !error && (
            <View className="pointer-events-none absolute inset-x-4 bottom-4 items-center">
              <View className="rounded-2xl bg-background px-4 py-2">
                <Text variant="label" className="text-center">
                  {instruction}
                </Text>
              </View>
            </View>
          )}
        </CameraPermissionGate>
      </View>
      {error && <Banner tone="danger" className="mx-4 mt-3" {...error} />}
    </Screen>
  );
}
