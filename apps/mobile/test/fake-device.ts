import type {
  AppLifecycle,
  Clock,
  Connectivity,
  Haptics,
  SecureStorage,
  Unsubscribe,
} from '../src/device/services';

/** Time moves only through `advance` and `setNow`. */
export class FakeClock implements Clock {
  private nowMs = Date.parse('2026-03-10T12:00:00Z');
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  now(): Date {
    return new Date(this.nowMs);
  }

  setTimeout(callback: () => void, delayMs: number): () => void {
    const timer = { dueMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires no timer. */
  setNow(now: Date): void {
    this.nowMs = now.getTime();
  }

  advance(durationMs: number): void {
    this.nowMs += durationMs;
    for (const timer of [...this.timers].sort((first, second) => first.dueMs - second.dueMs)) {
      if (timer.dueMs <= this.nowMs && this.timers.delete(timer)) timer.callback();
    }
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

class FakeFlag {
  protected value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected setValue(value: boolean): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}

export class FakeConnectivity extends FakeFlag implements Connectivity {
  override subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.value);
    return super.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.setValue(isConnected);
  }
}

export class FakeAppLifecycle extends FakeFlag implements AppLifecycle {
  setInForeground(isInForeground: boolean): void {
    this.setValue(isInForeground);
  }
}

export class FakeHaptics implements Haptics {
  readonly played: Parameters<Haptics['play']>[0][] = [];

  play(feedback: Parameters<Haptics['play']>[0]): void {
    this.played.push(feedback);
  }
}
