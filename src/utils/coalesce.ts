/**
 * For work that brings something up to date. It never overlaps itself, and any number of calls
 * during a run share one more run. A call settles with the first run that starts after it.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let waiting = false;

  function start() {
    waiting = false;
    return work();
  }

  return () => {
    if (!waiting) latest = latest.then(start, start);
    waiting = true;
    return latest;
  };
}
