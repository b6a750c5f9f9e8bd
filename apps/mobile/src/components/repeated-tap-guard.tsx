import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../shell';
import { REPEATED_TAP_WINDOW_MS } from '../shell/use-command';

interface RepeatedTapGuardProps {
  /** Changes when a tap replaces the buttons in `children`. */
  stateKey: string;
  children: ReactNode;
}

/** Stops a repeated tap from pressing the button that has just replaced the tapped one. */
export function RepeatedTapGuard({ stateKey, children }: RepeatedTapGuardProps): ReactNode {
  const { clock } = useServices();
  const [settledKey, setSettledKey] = useState(stateKey);

  useEffect(() => {
    if (settledKey === stateKey) return;
    return clock.setTimeout(() => setSettledKey(stateKey), REPEATED_TAP_WINDOW_MS);
  }, [clock, settledKey, stateKey]);

  return (
    <View className="gap-3" style={{ pointerEvents: settledKey === stateKey ? 'auto' : 'none' }}>
      {children}
    </View>
  );
}
