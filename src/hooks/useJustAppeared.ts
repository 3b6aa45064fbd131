import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/** True for a moment at each new step, so that a double tap does not also answer the next one. */
export function useJustAppeared(step: string): boolean {
  const [seen, setSeen] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSeen(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return seen !== step;
}
