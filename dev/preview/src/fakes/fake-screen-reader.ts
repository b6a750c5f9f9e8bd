import type { ScreenReader } from '@gaugewalk/ui';

import { getDeviceSetting, subscribeToDeviceSettings } from '../simulated-device';

/** react-native-web always reports a screen reader, because a browser cannot detect one. */
export const fakeScreenReader: ScreenReader = {
  subscribe(listener) {
    const reportState = (): void => listener(getDeviceSetting('screenReader') === 'on');
    reportState();
    return subscribeToDeviceSettings(reportState);
  },
};
