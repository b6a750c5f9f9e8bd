export interface Random {
  /** From 0 up to, and excluding, 1. */
  getFraction(): number;
  getInteger(exclusiveMax: number): number;
  isTrue(probability: number): boolean;
  pick<Element>(elements: readonly Element[]): Element | undefined;
  /** Returns a version 4 UUID. */
  generateId(): string;
}

/** The same `seed` gives the same sequence. The algorithm is mulberry32. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  const getFraction = (): number => getUint32() / 2 ** 32;
  const getInteger = (exclusiveMax: number): number => Math.floor(getFraction() * exclusiveMax);
  return {
    getFraction,
    getInteger,
    isTrue: (probability) => getFraction() < probability,
    pick: (elements) => elements[getInteger(elements.length)],
    generateId() {
      const words = Uint32Array.of(getUint32(), getUint32(), getUint32(), getUint32());
      const hex = Buffer.from(words.buffer).toString('hex');
      return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
    },
  };
}
