import { useCallback, useEffect, useRef, useState } from 'react';

import type { Progress, WorkOptions } from '../types/work';
import { isCancelled, messageOf } from '../utils/errors';

interface TaskState {
  busy: boolean;
  progress: Progress | null;
  error: string | null;
}

type Work = (options: Required<WorkOptions>) => Promise<unknown>;

const IDLE: TaskState = { busy: false, progress: null, error: null };

async function follow(work: Work, signal: AbortSignal, onChange: (state: TaskState) => void) {
  let finished = false;
  const report = (change: Partial<TaskState>) => {
    if (!signal.aborted && !finished) onChange({ ...IDLE, ...change });
  };

  report({ busy: true });
  try {
    await work({ signal, onProgress: (progress) => report({ busy: true, progress }) });
    report(IDLE);
  } catch (error) {
    report({ error: isCancelled(error) ? null : messageOf(error) });
  }
  finished = true;
}

/** One long piece of work at a time. Starting another, or leaving the screen, cancels it. */
export function useTask() {
  const [state, setState] = useState(IDLE);
  const running = useRef<AbortController>(null);

  const run = useCallback((work: Work) => {
    running.current?.abort();
    running.current = new AbortController();
    void follow(work, running.current.signal, setState);
  }, []);

  const cancel = useCallback(() => {
    running.current?.abort();
    setState(IDLE);
  }, []);

  useEffect(() => cancel, [cancel]);

  return { ...state, run, cancel };
}
