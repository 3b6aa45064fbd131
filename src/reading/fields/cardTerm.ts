import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../../types/calendar';
import { confidenceOf, doubted, type Reading } from '../layout/findings';
import type { Paper } from '../layout/paper';
import type { FullDate, PrintedDate } from './printedDates';

const USUAL_TERMS = [5, 10, 15];
const LICENCE_YEARS = { least: 3, most: 12 };
const YOUNGEST_DRIVER = 14;
const LEAST_CONFIDENCE = 0.8;

/** A whole number of years later, or a day short of it. */
function isAnniversary(first: FullDate, last: FullDate, years: number): boolean {
  const anniversary = addYears(parseISO(first.date), years);
  return [0, 1].includes(differenceInCalendarDays(anniversary, parseISO(last.date)));
}

/**
 * The expiry of a card whose small labels OCR lost. It is the latest date, and must be borne out:
 * it falls a usual term after the issue, or on a birthday with the issue also printed.
 */
export function unlabelledExpiry(paper: Paper, dates: PrintedDate[]): Reading<CalendarDate> | null {
  if (dates.some(({ role }) => role === 'ends' || role === 'closes')) return null;
  const [last, issue, ...earlier] = dates
    .filter((date): date is FullDate => date.date !== null)
    .sort((a, b) => b.date.localeCompare(a.date));
  if (last?.role !== 'none' || !issue || issue.role === 'other') return null;
  const years = last.year - issue.year;
  const birth = earlier.at(-1);
  const isBirthday =
    birth !== undefined &&
    issue.year - birth.year >= YOUNGEST_DRIVER &&
    years >= LICENCE_YEARS.least &&
    years <= LICENCE_YEARS.most &&
    last.date.slice(4) === birth.date.slice(4);
  const isBorneOut = isBirthday || USUAL_TERMS.some((term) => isAnniversary(issue, last, term));
  return isBorneOut && confidenceOf(paper, last) >= LEAST_CONFIDENCE
    ? doubted({ start: last.start, end: last.end, value: last.date })
    : null;
}
