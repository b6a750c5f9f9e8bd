import { useRef, useState } from 'react';

import type { CommandError, CommandResult } from '../state';
import { useServices } from './use-services';

export const REPEATED_TAP_WINDOW_MS = 400;

export interface CommandRunner {
  /**
   * Calls `command`, then `onSuccess` once its change is durable. A call is ignored while a command
   * runs, and within `REPEATED_TAP_WINDOW_MS` of the start of one that succeeded.
   */
  run<Value>(
    command: () => Promise<CommandResult<Value>>,
    onSuccess?: (value: Value) => void,
  ): Promise<void>;
  isRunning: boolean;
  /** Why the last command failed. A failed write has the code `not_saved`. */
  error: CommandError | null;
  /** Clears `error` and ends the repeated-tap window. Call it when the user changes the input. */
  reset(): void;
}

export function useCommand(): CommandRunner {
  const { clock } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<CommandError | null>(null);
  // Refs, as a second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const succeededStartTimeRef = useRef(-Infinity);

  async function run<Value>(
    command: () => Promise<CommandResult<Value>>,
    onSuccess?: (value: Value) => void,
  ): Promise<void> {
    const startTime = clock.now().getTime();
    // The absolute value covers a device clock that was set back.
    const elapsedMs = Math.abs(startTime - succeededStartTimeRef.current);
    if (isRunningRef.current || elapsedMs < REPEATED_TAP_WINDOW_MS) return;

    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    const result = await command().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });

    if (result.isOk) {
      succeededStartTimeRef.current = startTime;
      onSuccess?.(result.value);
    } else {
      setError(result.error);
    }
  }

  function reset(): void {
    succeededStartTimeRef.current = -Infinity;
    setError(null);
  }

  return { run, isRunning, error, reset };
}
