import type { CameraPermission } from '@gaugewalk/mobile/src/device/camera';
import type { Unsubscribe } from '@gaugewalk/mobile/src/device/services';

/** The device conditions that the preview simulates. They survive a reload. */
export interface SimulatedDevice {
  network: 'connected' | 'airplane-mode';
  cameraPermission: CameraPermission;
  /** What the user answers when the app requests camera permission. */
  cameraPromptAnswer: Exclude<CameraPermission, 'undetermined'>;
  cameraFault: 'none' | 'start' | 'slow_start' | 'capture';
  screenReader: 'off' | 'on';
}

const DEFAULTS: SimulatedDevice = {
  network: 'connected',
  cameraPermission: 'granted',
  cameraPromptAnswer: 'granted',
  cameraFault: 'none',
  screenReader: 'off',
};

export function getDeviceSetting<Name extends keyof SimulatedDevice>(
  name: Name,
): SimulatedDevice[Name] {
  return (localStorage.getItem(`device.${name}`) as SimulatedDevice[Name] | null) ?? DEFAULTS[name];
}

export function setDeviceSetting<Name extends keyof SimulatedDevice>(
  name: Name,
  value: SimulatedDevice[Name],
): void {
  localStorage.setItem(`device.${name}`, value);
  // The browser sends this event only to the other frames of the origin.
  window.dispatchEvent(new StorageEvent('storage'));
}

export function subscribeToDeviceSettings(listener: () => void): Unsubscribe {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
