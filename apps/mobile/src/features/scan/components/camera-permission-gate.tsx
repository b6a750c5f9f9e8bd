import { Button, EmptyState } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useServices } from '../../../shell';
import type { CameraAccess } from '../use-camera-access';

const MESSAGES = {
  scan: {
    undetermined: 'Gaugewalk reads tags with the camera.',
    denied: 'Use a handheld scanner or type the code.',
    failed: 'Use a handheld scanner or type the code.',
  },
  photo: {
    undetermined: 'Gaugewalk uses the camera only for the photos you choose to take.',
    denied: 'Allow the camera to take photos. What you wrote is kept.',
    failed: 'Close other apps that use the camera, then try again.',
  },
};

interface CameraPermissionGateProps {
  access: CameraAccess;
  purpose: keyof typeof MESSAGES;
  /** The viewfinder, which is mounted only while the camera can be used. */
  children: ReactNode;
}

export function CameraPermissionGate({
  access,
  purpose,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { camera } = useServices();
  const { status } = access;
  if (status === 'granted') return children;
  if (status === 'checking') return null;

  const messages = MESSAGES[purpose];
  const requestAction = { label: 'Allow camera', onPress: access.requestPermission };
  const settingsAction = {
    label: 'Open system settings',
    onPress: () => void camera.openSystemSettings(),
  };
  const deniedState = {
    icon: 'camera-off-outline',
    tone: 'warning',
    title: 'Camera access is off',
    message: messages.denied,
  } as const;
  const states = {
    undetermined: {
      icon: 'camera-outline',
      title: 'Allow the camera',
      message: messages.undetermined,
      action: requestAction,
    },
    denied: { ...deniedState, action: requestAction },
    blocked: { ...deniedState, action: settingsAction },
    failed: {
      ...deniedState,
      title: 'The camera didn’t start',
      message: messages.failed,
      action: { label: 'Try again', onPress: access.restartCamera },
    },
  } as const;

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerClassName="grow items-center justify-center py-4"
    >
      <EmptyState {...states[status]} className="grow-0 py-2" />
      {status === 'denied' && <Button variant="text" size="sm" {...settingsAction} />}
    </ScrollView>
  );
}
