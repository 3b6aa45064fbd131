import { format } from 'date-fns/format';

import type { Instant } from '../../types/calendar';
import { dateOf, formatDate } from '../../utils/calendar';

/** "7 Jan 2027 at 9:05 pm". */
export const formatMoment = (instant: Instant) =>
  `${formatDate(dateOf(instant))} at ${format(instant, 'h:mm aaa')}`;
