import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** Whether the user tried to leave and must be asked. */
  isAsking: boolean;
  /** Dispatches the intercepted navigation action. */
  confirmLeave(): void;
  cancelLeave(): void;
  /** Lets later navigation through. Call it after a save, before navigating. */
  allowLeave(): void;
}

/** Intercepts removal of the screen by its own buttons, Android's back and the iOS back swipe. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isAsking: pendingAction !== null,
    confirmLeave() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
