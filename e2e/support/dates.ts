import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** The calendar date so many days from today in India, where the test browser is. */
export function inDays(days: number): Date {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
  return addDays(parseISO(today), days);
}

/** As the app shows a date, and as the test papers print one: 7 Mar 2031. */
export const shownDate = (date: Date) => format(date, 'd MMM yyyy');
