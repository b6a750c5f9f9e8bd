import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  play(feedback) {
    const playback =
      feedback === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[feedback]);
    // Rejects on a device without a vibration motor. Each feedback also has a visual form.
    playback.catch(() => undefined);
  },
};
