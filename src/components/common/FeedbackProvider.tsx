import { Fragment, useMemo, useState, type ReactNode } from 'react';

import { FeedbackContext } from '../../context/FeedbackContext';
import { useQuestions } from '../../hooks/useQuestions';
import type { Feedback } from '../../types/feedback';
import { isCancelled, messageOf } from '../../utils/errors';
import { NoticeBar, type Notice } from './NoticeBar';
import { PromptDialog } from './PromptDialog';
import { QuestionDialog } from './QuestionDialog';

interface Props {
  children: ReactNode;
}

export function FeedbackProvider({ children }: Props) {
  const [{ id, notice }, setShown] = useState<{ id: number; notice?: Notice }>({ id: 0 });
  const { current: question, ask } = useQuestions();

  const feedback = useMemo((): Feedback => {
    const show = (next: Notice) => setShown((last) => ({ id: last.id + 1, notice: next }));
    const showError = (error: unknown) => {
      if (!isCancelled(error)) show({ message: messageOf(error), isError: true });
    };

    return {
      notify: (message, options) => show({ message, ...options }),
      showError,
      // The work starts at once: a browser opens pickers and share sheets only during the press.
      attempt: (work) => void new Promise((resolve) => resolve(work())).catch(showError),
      confirm: (options) =>
        ask<boolean>(false, (onAnswer) => <QuestionDialog {...options} onAnswer={onAnswer} />),
      promptText: (options) =>
        ask<string | null>(null, (onAnswer) => <PromptDialog {...options} onAnswer={onAnswer} />),
    };
  }, [ask]);

  // A notice's action may itself have shown the next one.
  const handleDismiss = () => setShown((latest) => (latest.id === id ? { id } : latest));

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && <Fragment key={`question-${question.id}`}>{question.dialog}</Fragment>}
      {notice && <NoticeBar key={`notice-${id}`} {...notice} onDismiss={handleDismiss} />}
    </FeedbackContext>
  );
}
