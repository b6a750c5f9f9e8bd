import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withTemporaryDirectory<Value>(
  operation: (directory: string) => Promise<Value>,
): Promise<Value> {
  const directory = await mkdtemp(join(tmpdir(), 'gaugewalk-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
