import { createHash } from 'node:crypto';

export interface Random {
  /** From 0 up to, and excluding, 1. */
  getFraction(): number;
  getInteger(exclusiveMax: number): number;
  isTrue(probability: number): boolean;
  pick<Element>(elements: readonly Element[]): Element | undefined;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let drawCount = 0;
  const getFraction = (): number =>
    createHash('sha256').update(`${seed}:${++drawCount}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (exclusiveMax: number): number => Math.floor(getFraction() * exclusiveMax);
  return {
    getFraction,
    getInteger,
    isTrue: (probability) => getFraction() < probability,
    pick: (elements) => elements[getInteger(elements.length)],
  };
}
