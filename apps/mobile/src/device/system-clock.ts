import type { Clock } from './services';

export const systemClock: Clock = {
  now: () => new Date(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
