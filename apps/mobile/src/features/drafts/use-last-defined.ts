import { useState } from 'react';

/**
 * Saving or deleting removes a value from the state before the write is durable, and a failed write
 * restores it. Returns the last defined `value`, so that the screen stays mounted in between.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
