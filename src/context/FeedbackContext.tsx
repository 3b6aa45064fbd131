import { createContext } from 'react';

import type { Feedback } from '../types/feedback';

export const FeedbackContext = createContext<Feedback | null>(null);
