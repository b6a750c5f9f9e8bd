import { useIsFocused } from 'expo-router';

import type { RootState } from '../state';
import { useAppSelector } from './store-hooks';

/** Keeps its last value while another screen is on top, so that a save does not render this one. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
