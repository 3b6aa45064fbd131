import type { Instant } from '../types/calendar';
import type { Unsubscribe } from '../types/work';

export interface Clock {
  now(): Instant;
  after(delayMs: number, callback: () => void): Unsubscribe;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
