import { Fragment, useState, type ReactNode } from 'react';

import { FeedbackContext } from '../../context/FeedbackContext';
import type { Feedback } from '../../types/feedback';
import { isCancelled, messageOf } from '../../utils/errors';
import { NoticeBar, type Notice } from './NoticeBar';
import { PromptDialog } from './PromptDialog';
import { QuestionDialog } from './QuestionDialog';

interface Props {
  children: ReactNode;
}

export function FeedbackProvider({ children }: Props) {
  const [shown, setShown] = useState<{ id: number; notice: Notice } | null>(null);
  // Questions wait their turn, so that each caller gets its answer.
  const [questions, setQuestions] = useState<{ id: number; dialog: ReactNode }[]>([]);

  const [feedback] = useState((): Feedback => {
    let lastId = 0;
    const show = (notice: Notice) => setShown({ id: (lastId += 1), notice });

    const showError = (error: unknown) => {
      if (!isCancelled(error)) show({ message: messageOf(error), isError: true });
    };

    const ask = <T,>(render: (onAnswer: (answer: T) => void) => ReactNode) =>
      new Promise<T>((resolve) => {
        const id = (lastId += 1);
        const dialog = render((answer) => {
          setQuestions((waiting) => waiting.filter((question) => question.id !== id));
          resolve(answer);
        });
        setQuestions((waiting) => [...waiting, { id, dialog }]);
      });

    return {
      notify: (message, options) => show({ message, ...options }),
      showError,
      // The work starts at once: a browser opens pickers and share sheets only during the press.
      attempt: (work) => void new Promise((resolve) => resolve(work())).catch(showError),
      confirm: (options) => ask((onAnswer) => <QuestionDialog {...options} onAnswer={onAnswer} />),
      promptText: (options) => ask((onAnswer) => <PromptDialog {...options} onAnswer={onAnswer} />),
    };
  });

  const [question] = questions;
  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && <Fragment key={question.id}>{question.dialog}</Fragment>}
      {shown && (
        <NoticeBar
          key={shown.id}
          {...shown.notice}
          onDismiss={() => setShown((latest) => (latest === shown ? null : latest))}
        />
      )}
    </FeedbackContext>
  );
}
