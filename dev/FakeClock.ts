import type { Clock } from '../src/platform/Clock';
import type { Instant } from '../src/types/calendar';
import type { Unsubscribe } from '../src/types/work';

/** Time that moves only when it is told to. */
export class FakeClock implements Clock {
  private readonly timers = new Set<{ at: Instant; callback: () => void }>();

  constructor(private time: Instant) {}

  now(): Instant {
    return this.time;
  }

  after(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { at: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Jumps, as after sleep, then fires the timers that fell due. */
  advance(ms: number): void {
    this.time += ms;
    const due = [...this.timers].filter(({ at }) => at <= this.time).sort((a, b) => a.at - b.at);
    for (const timer of due) if (this.timers.delete(timer)) timer.callback();
  }
}
