import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Instant } from '../types/calendar';

/** The day that it is at that instant, where the device is. */
export const dateOf = (instant: Instant | Date): CalendarDate => format(instant, 'yyyy-MM-dd');

/** Negative when `to` is the earlier. */
export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** "27 Jan 2027": with the month in words, nobody has to guess which number is the day. */
export const formatDate = (date: CalendarDate) => format(parseISO(date), 'd MMM yyyy');

/** "7 Jan 2027 at 9:05 pm". */
export const formatMoment = (instant: Instant) =>
  `${formatDate(dateOf(instant))} at ${format(instant, 'h:mm aaa')}`;
