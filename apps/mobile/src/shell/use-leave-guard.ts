import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** Whether the user tried to leave and must be asked. */
  isAsking: boolean;
  /** Resumes the navigation that was held. */
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets later navigation through. Call it after a save, before navigating. */
  allowLeave(): void;
}

/** Holds every way out of the screen: its own buttons, Android's back and the iOS back swipe. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== null,
    confirmLeave() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelLeave: () => setHeldAction(null),
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
