import type { CalendarDate } from '../../types/calendar';
import { type DateInText, type DateOrder, findDates, provenOrder, regionOrder } from '../dates';
import { sectionOf } from '../layout/neighbours';
import { type Cell, cellOf, cellsOf, type Paper, plainOf } from '../layout/paper';
import { heightOf } from '../layout/rows';
import { CLOSES, DAY_FIRST_SIGNS, MONTH_FIRST_SIGNS } from '../lexicon/dateLabels';
import { mentions, says } from '../wording';
import { captionOfDate, type DateCaption } from './dateCaptions';
import { licenceField, withoutTimes } from './dateRoles';

export interface PrintedDate extends DateInText, DateCaption {
  cell: Cell;
  /** The heading that it stands under. */
  section: string;
  /** Day and month could be the other way round, or only its place says what date it is. */
  isGuess: boolean;
  /** The start of the period that this date ends. */
  opener?: PrintedDate;
}

export type FullDate = PrintedDate & { date: CalendarDate };

function paperOrder({ plain }: Paper): DateOrder | null {
  const lead = mentions(plain, DAY_FIRST_SIGNS).length - mentions(plain, MONTH_FIRST_SIGNS).length;
  const countryOrder = lead > 0 ? 'dayFirst' : 'monthFirst';
  return provenOrder(plain) ?? (lead === 0 ? null : countryOrder);
}

function formsRange(paper: Paper, start: PrintedDate, end: PrintedDate): boolean {
  if (end.start - start.end > 70) return false;
  const between = withoutTimes(paper.plain.slice(start.end, end.start).replace(/\//g, ' '));
  return (
    says(between, `^(?:[-~]|(?:- )?(?:and )?(?:${CLOSES})(?: -| and (?:including|inclusive))?)$`) ||
    (between === 'and' && says(start.context, 'between'))
  );
}

/**
 * A licence's 4b follows its 4a though OCR lost the number, and "A (NT) B (TR)" share one label.
 * "DOE" is a surname too, so it is a label only after one like it.
 */
function isImpliedEnd(previous: PrintedDate, date: PrintedDate): boolean {
  if (licenceField(previous.label) === '4a') return date.year > previous.year;
  if (says(date.label, '^\\W*doe\\W*$')) return says(previous.label, 'do[ijc]');
  return (
    previous.role === 'ends' &&
    previous.cell === date.cell &&
    /^ ?\([a-z]{1,2}\)[ ,]*$/.test(date.label)
  );
}

function nearestStart(earlier: PrintedDate[], { cell }: PrintedDate): PrintedDate | undefined {
  const near = earlier
    .filter((date) => date.role === 'starts' && cell.row - date.cell.row <= 4)
    .filter(
      (date) => !earlier.some(({ opener, context }) => opener === date && context === date.context),
    )
    .reverse();
  const isInLine = (date: PrintedDate) =>
    date.cell.row === cell.row || Math.abs(date.cell.left - cell.left) < 3 * heightOf(cell);
  return near.find(isInLine) ?? near[0];
}

/** Links each end to its start: "from A to B", "A - B", or a start and an end labelled apart. */
function pairUp(paper: Paper, dates: PrintedDate[]) {
  dates.forEach((date, index) => {
    const previous = dates[index - 1];
    const isFree =
      !previous?.opener || (previous.cell === date.cell && previous.opener.cell !== date.cell);
    const isRange = previous && isFree && formsRange(paper, previous, date);
    if (isRange && previous.role === 'other') {
      date.role = 'other';
    } else if (isRange) {
      const { context, isInSentence, section } = previous;
      Object.assign(previous, { role: 'starts', opener: undefined });
      Object.assign(date, { role: 'closes', opener: previous, context, isInSentence, section });
    } else if (previous && date.role === 'none' && isImpliedEnd(previous, date)) {
      Object.assign(date, { role: 'ends', isGuess: true });
    } else if (date.role === 'ends' || date.role === 'closes') {
      date.opener = nearestStart(dates.slice(Math.max(0, index - 4), index), date);
    }
  });
}

/** "1.12.2018" among dates written like "01.01.2013" was 11, 21 or 31. */
function hasLostDigit(paper: Paper, date: PrintedDate, all: PrintedDate[]): boolean {
  const isShort = (other: PrintedDate) => /^\d[./-]\d\d[./-]/.test(plainOf(paper, other));
  const near = all.slice(0, 12).filter((other) => other !== date);
  return (
    paper.pages[date.cell.page]?.source === 'ocr' &&
    isShort(date) &&
    !near.some(isShort) &&
    near.some((other) => /^0\d[./-]/.test(plainOf(paper, other)))
  );
}

/** Every date on a paper, with what its label says of it. */
export function printedDates(paper: Paper, region: string): PrintedDate[] {
  const order = paperOrder(paper);
  // A date may wrap onto the next line, but never runs from one cell into another.
  const found = findDates(paper.plain.replace(/\r/g, '|'), order ?? regionOrder(region));
  const datedCells = new Set(found.flatMap((date) => cellsOf(paper, date)));
  const dates = found.flatMap((date, index) => {
    const cell = cellOf(paper, date);
    if (!cell) return [];
    const readAs = (way: DateOrder) => findDates(plainOf(paper, date), way)[0]?.date;
    const caption = captionOfDate(paper, {
      ...date,
      cell,
      after: found[index - 1]?.end ?? 0,
      datedCells,
    });
    // Eight bare digits are a date only where a label says so.
    if (/^\d+$/.test(plainOf(paper, date)) && (caption.role === 'none' || says(caption.label, '#')))
      return [];
    const isGuess = !order && readAs('dayFirst') !== readAs('monthFirst');
    return [{ ...date, ...caption, cell, section: sectionOf(paper, cell, 4), isGuess }];
  });
  pairUp(paper, dates);
  for (const date of dates.filter((other) => hasLostDigit(paper, other, dates))) date.date = null;
  return dates;
}
