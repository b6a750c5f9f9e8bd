import type { Clock } from '../src/clock';

export const TEST_TIME = '2026-03-10T08:00:00.000Z';

export class FakeClock implements Clock {
  private timeMs = Date.parse(TEST_TIME);

  now(): Date {
    return new Date(this.timeMs);
  }

  set(timestamp: string): void {
    this.timeMs = Date.parse(timestamp);
  }

  advanceMinutes(minuteCount: number): void {
    this.timeMs += minuteCount * 60_000;
  }
}
