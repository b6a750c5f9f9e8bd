import type { Connectivity } from '@gaugewalk/mobile/src/device/services';

import { getDeviceSetting, subscribeToDeviceSettings } from '../simulated-device';

export function isDeviceConnected(): boolean {
  return navigator.onLine && getDeviceSetting('network') === 'connected';
}

export const fakeConnectivity: Connectivity = {
  subscribe(listener) {
    let wasConnected = isDeviceConnected();
    listener(wasConnected);

    function notifyOnChange(): void {
      if (isDeviceConnected() === wasConnected) return;
      wasConnected = !wasConnected;
      listener(wasConnected);
    }

    const unsubscribeFromSettings = subscribeToDeviceSettings(notifyOnChange);
    window.addEventListener('online', notifyOnChange);
    window.addEventListener('offline', notifyOnChange);
    return () => {
      unsubscribeFromSettings();
      window.removeEventListener('online', notifyOnChange);
      window.removeEventListener('offline', notifyOnChange);
    };
  },
};
