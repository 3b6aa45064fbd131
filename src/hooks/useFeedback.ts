import { useContext } from 'react';

import { FeedbackContext } from '../context/FeedbackContext';
import type { Feedback } from '../types/feedback';

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider above it.');
  return feedback;
}
