import { v5 as createNameBasedUuid } from 'uuid';

const DEMO_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-2c7e5b9a41f8';

/** Returns the same UUID for the same `keyParts` on every machine. */
export function createDemoId(...keyParts: (string | number)[]): string {
  return createNameBasedUuid(keyParts.join('/'), DEMO_NAMESPACE);
}

/** Returns a pseudo-random number from 0 to 1 that depends only on `keyParts`. */
export function getDemoRandom(...keyParts: (string | number)[]): number {
  return Number.parseInt(createDemoId('random', ...keyParts).slice(0, 8), 16) / 2 ** 32;
}
