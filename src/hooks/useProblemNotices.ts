import { useEffect } from 'react';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** Shows each failure of background work once. */
export function useProblemNotices() {
  const { problems } = useServices();
  const { message } = useStoreValue(problems);
  const { showError } = useFeedback();

  useEffect(() => {
    if (message === null) return;
    showError(message);
    problems.dismiss();
  }, [message, problems, showError]);
}
