/** The user stopped the work. The one rejection that is not shown. */
export class Cancelled extends Error {
  override name = 'Cancelled';

  constructor() {
    super('Cancelled.');
  }
}

export const isCancelled = (error: unknown) => error instanceof Cancelled;

// React Native's AbortSignal has no throwIfAborted.
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
