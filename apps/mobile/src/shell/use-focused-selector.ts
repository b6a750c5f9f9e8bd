import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../state';
import { useAppSelector } from './store-hooks';

/**
 * Keeps its last value while another screen is on top, so that a save neither renders this screen
 * nor recomputes its memoized selectors.
 */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const store = useStore<RootState>();
  const stateAtBlur = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppSelector(
    (state) => selector(stateAtBlur ?? state),
    (previous, next) => !isFocused || previous === next,
  );
}
