import { useEffect, useEffectEvent, useState } from 'react';

import { messageOf } from '../utils/errors';

interface Outcome<Value> {
  key: string;
  value?: Value;
  error?: string;
}

/**
 * Loads a value whenever `key` changes, and nothing while it is `null`. The signal fires when the
 * value is no longer wanted, loaded or not.
 */
export function useLoaded<Value>(
  key: string | null,
  load: (signal: AbortSignal) => Promise<Value>,
) {
  const [outcome, setOutcome] = useState<Outcome<Value>>();
  const [attempt, setAttempt] = useState(0);
  const start = useEffectEvent(load);

  useEffect(() => {
    if (key === null) return undefined;
    const stop = new AbortController();
    const settle = (result: Omit<Outcome<Value>, 'key'>) => {
      if (!stop.signal.aborted) setOutcome({ key, ...result });
    };
    start(stop.signal).then(
      (value) => settle({ value }),
      (error: unknown) => settle({ error: messageOf(error) }),
    );
    return () => stop.abort();
  }, [key, attempt]);

  const current = outcome?.key === key ? outcome : undefined;
  return {
    value: current?.value,
    /** The last value loaded under any key, to show while the next one comes. */
    latest: outcome?.value,
    error: current?.error ?? null,
    retry: () => {
      setOutcome(undefined);
      setAttempt(attempt + 1);
    },
  };
}
