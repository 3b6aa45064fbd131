import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

interface Question {
  id: number;
  dialog: ReactNode;
  withdraw: () => void;
}

type RenderDialog<T> = (onAnswer: (answer: T) => void) => ReactNode;

let lastId = 0;

/**
 * Dialogs that wait their turn. Every caller gets an answer: `fallback` when its dialog can no
 * longer be shown, as when the app locks.
 */
export function useQuestions() {
  const waiting = useRef<Set<Question>>(new Set());
  const isGone = useRef(false);
  const [current, setCurrent] = useState<Question>();

  useEffect(() => {
    const questions = waiting.current;
    isGone.current = false;
    return () => {
      isGone.current = true;
      questions.forEach(({ withdraw }) => withdraw());
    };
  }, []);

  const ask = useCallback(
    <T>(fallback: T, render: RenderDialog<T>) =>
      new Promise<T>((resolve) => {
        if (isGone.current) return resolve(fallback);

        const showFirst = () => setCurrent([...waiting.current][0]);
        const answer = (value: T) => {
          waiting.current.delete(question);
          showFirst();
          resolve(value);
        };
        const question = {
          id: (lastId += 1),
          dialog: render(answer),
          withdraw: () => answer(fallback),
        };
        waiting.current.add(question);
        showFirst();
      }),
    [],
  );

  return { current, ask };
}
