import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscriber. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}

const systemScreenReader: ScreenReader = {
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};

export const ScreenReaderContext = createContext(systemScreenReader);

export function useIsScreenReaderEnabled(): boolean {
  const screenReader = use(ScreenReaderContext);
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
