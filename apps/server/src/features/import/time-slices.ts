import { setImmediate } from 'node:timers/promises';

import { range } from 'es-toolkit';

const TIME_SLICE_MS = 15;

/** Yields `items`, and lets other requests run each time that the loop has used a time slice. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
}

/** Yields `bytes` in chunks of `chunkSize` bytes, in time slices. */
export function iterateChunks(bytes: Uint8Array, chunkSize: number): AsyncGenerator<Uint8Array> {
  const offsets = range(0, bytes.length, chunkSize);
  return iterateInTimeSlices(offsets.map((offset) => bytes.subarray(offset, offset + chunkSize)));
}
