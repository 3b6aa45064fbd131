import type { Clock } from '../../platform/Clock';
import { throwIfCancelled } from '../../utils/errors';

const SLICE_MS = 40;

/** Awaited inside a long loop, it lets the screen draw now and then, and throws on a cancel. */
export type Pace = () => Promise<void>;

export function createPacer(clock: Clock, signal?: AbortSignal): Pace {
  let sliceStart = clock.now();
  let sliceLength = SLICE_MS;
  return async () => {
    throwIfCancelled(signal);
    const pauseStart = clock.now();
    if (pauseStart - sliceStart < sliceLength) return;
    await new Promise<void>((resolve) => clock.after(0, resolve));
    sliceStart = clock.now();
    // A hidden tab's timers take a second or more, and nobody is watching it.
    sliceLength = sliceStart - pauseStart > 500 ? 50 * SLICE_MS : SLICE_MS;
  };
}
