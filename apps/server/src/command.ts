import { z } from 'zod';

import { unwrapQueryError } from './database/database-errors';
import { loadEnvironmentFile } from './environment-file';
import { ApiError } from './errors';

/** A failure that whoever runs the command can fix. The message says how. */
export class UsageError extends Error {}

/** Parses a command's settings or arguments. The error names the fields and never their values. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new UsageError(z.prettifyError(parsed.error));
  return parsed.data;
}

/** Runs a command's entry function, and exits with status 1 if it fails. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    await main();
  } catch (error) {
    const isExpected = error instanceof UsageError || error instanceof ApiError;
    console.error(isExpected ? error.message : unwrapQueryError(error));
    process.exit(1);
  }
}

/** Calls `close` once, on SIGINT or SIGTERM. npm and the terminal may both send the signal. */
export function closeOnSignal(close: () => Promise<void>): void {
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void signalReceived.then(close);
}
