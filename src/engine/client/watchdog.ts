const TICK_MS = 1000;

/**
 * Calls `onTimeout` once `seconds` pass with no `feed`. It counts ticks and never reads the clock,
 * so time that the app spends suspended is not held against a job.
 */
export function startWatchdog(seconds: number, isSuspended: () => boolean, onTimeout: () => void) {
  let left = seconds;
  const timer = setInterval(() => {
    if (!isSuspended() && --left === 0) onTimeout();
  }, TICK_MS);
  return {
    feed: () => {
      left = seconds;
    },
    stop: () => clearInterval(timer),
  };
}
