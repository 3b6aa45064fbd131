import type { DateSource, Kind, Wording } from '../kinds/kind';
import { firstOf } from '../layout/findings';
import { labelled } from '../layout/labelled';
import { type Cell, type Paper, plainOf } from '../layout/paper';
import { heightOf } from '../layout/rows';
import { MONTHS } from '../lexicon/calendarWords';
import { OFFERS } from '../lexicon/dateLabels';
import { ADDRESS, EARLIER } from '../lexicon/labels';
import { mentions, type Run, says } from '../wording';
import type { DateRole } from './dateRoles';
import { isOwn } from './ownDates';
import type { PrintedDate } from './printedDates';
import type { Validity } from './validity';

/** A date, a month or only a year. */
export interface NamingDate extends Run, Pick<PrintedDate, 'year' | 'date'> {
  month?: number;
  doubtful?: boolean;
}

interface Dating {
  paper: Paper;
  dates: PrintedDate[];
  kind: Kind;
  validity: Validity;
}

const QUOTED =
  '(?:act|rules?)(?![ ,\\d]+on\\b)|notification|circular|order #|cheque|proposal|application|vide';
const YEAR = '(?<![\\d/.-])(?:19|20)\\d\\d(?!\\d)';
const AFTER_MONTH = `(?<=(?:${MONTHS.join('|')})[a-z /]{0,7} )`;

const yearAt = (paper: Paper, run: Run | undefined): NamingDate | null =>
  run ? { ...run, year: Number(plainOf(paper, run)), date: null } : null;

const latestOf = (dates: PrintedDate[]) =>
  [...dates].sort((a, b) => b.year - a.year || b.month - a.month)[0];

function labelledYear(paper: Paper, label: Wording): NamingDate | null {
  return firstOf(labelled(paper, label), (slot) =>
    yearAt(paper, mentions(plainOf(paper, slot), `^${YEAR}`, slot.start)[0]),
  );
}

function labelledDate({ paper, dates }: Dating, wording: Wording): NamingDate | null {
  const isBirth = says('born', wording);
  const found = dates.filter(
    ({ label, opener, role }) =>
      !opener &&
      (role !== 'other' || isBirth) &&
      says(label.slice(-80).replace(/[ :-]+$/, ''), wording),
  );
  return (
    found.find(({ isInSentence }) => !isInSentence) ?? found[0] ?? labelledYear(paper, wording)
  );
}

/** The date at the head of a letter or the foot of a certificate. */
const standsAlone = ({ role, cell, date, start, end }: PrintedDate) =>
  role === 'none' &&
  date !== null &&
  cell.page === 0 &&
  cell.plain.length - (end - start) < 18 &&
  !/[a-z] ?:/.test(cell.plain);

function issueDate({ dates, kind }: Dating): PrintedDate | undefined {
  const own = dates.filter(
    ({ label }) =>
      !says(label, kind.expiry?.not) &&
      !says(label.slice(-40), QUOTED) &&
      (kind.isPolicy || !says(label, 'policy (?:issued?|issuance)')),
  );
  const withRole = (role: DateRole, isInSentence: boolean) =>
    own.find((date) => date.role === role && date.isInSentence === isInSentence);
  return (
    withRole('issued', false) ??
    withRole('dated', false) ??
    withRole('issued', true) ??
    // On a card, a date with no label is the holder's birth.
    own.find((date) => kind.paperSize === 'sheet' && standsAlone(date)) ??
    withRole('dated', true)
  );
}

function latestDate({ paper, dates, kind }: Dating): NamingDate | null {
  const ahead: DateRole[] = kind.expiry
    ? ['other', 'printed', 'ends', 'closes']
    : ['other', 'printed', 'ends'];
  // A year of two digits from the middle of the century, with no label, is a birth.
  const past = dates.filter(
    ({ role, label, year }) =>
      year < 2050 && !ahead.includes(role) && !says(label.slice(-24), QUOTED),
  );
  return (
    latestOf(past) ??
    labelledYear(paper, 'year(?: of [a-z]+)?|the year|class of|examination|session|held in')
  );
}

function readSource(dating: Dating, source: DateSource): NamingDate | null | undefined {
  const endsPeriod = (date: PrintedDate) =>
    date.opener !== undefined || (date.role === 'ends' && says(date.label, 'period'));
  switch (source) {
    case 'start':
      return dating.validity.start;
    case 'end':
      return dating.dates.find((date) => endsPeriod(date) && isOwn(date, dating.kind));
    case 'issue':
      return issueDate(dating);
    case 'latest':
      return latestDate(dating);
    default:
      return labelledDate(dating, source.label);
  }
}

/** A card lasts five or ten years, so a date that OCR spoilt may still show the year of issue. */
function yearBeforeExpiry(paper: Paper, expiryYear: number): NamingDate | null {
  return firstOf([expiryYear - 10, expiryYear - 5], (year) => {
    const printed = `(?<![\\d<]{5})${year}$|${AFTER_MONTH}${String(year).slice(2)}$`;
    const [run] = paper.plain.matchAll(new RegExp(printed, 'gm'));
    return run && { start: run.index, end: run.index + run[0].length, year, date: null };
  });
}

/** A card's small labels are the first thing that OCR loses. Its issue lies between birth and expiry. */
function guessOnCard({ paper, dates, validity }: Dating): NamingDate | null {
  const expiry = validity.ends[0]?.value;
  if (!expiry) return null;
  const expiryYear = Number(expiry.slice(0, 4));
  const earlier = dates.filter(({ date }) => date && date < expiry);
  const isRecent = ({ year, role }: PrintedDate) =>
    role !== 'other' && role !== 'ends' && expiryYear - year <= (earlier.length > 1 ? 20 : 10);
  return latestOf(earlier.filter(isRecent)) ?? yearBeforeExpiry(paper, expiryYear);
}

/** Tax forms print their year large, with no label. */
function largeYear({ cells }: Paper): Run | undefined {
  const largeWords = (cell: Cell) =>
    cell.words.filter((word) => (cell.size * heightOf(word)) / heightOf(cell) > 1.3);
  return cells
    .filter(({ page, plain }) => page < 2 && !says(plain, QUOTED) && !says(plain, ADDRESS))
    .flatMap(largeWords)
    .find(({ text }) => /^20\d\d$/.test(text));
}

function guessOnSheet({ paper, dates, kind }: Dating): NamingDate | null {
  const isSomeDate = ({ role, label, isInSentence, cell }: PrintedDate) =>
    role === 'none' &&
    !isInSentence &&
    cell.page === 0 &&
    says(label, 'date|dt|on$') &&
    !says(label, `${QUOTED}|joining|retirement|last`);
  const title = paper.cells.find(
    (cell) =>
      cell.rowOnPage < 7 &&
      !cell.isProse &&
      (says(cell.plain, kind.evidence.titles) || says(cell.plain, kind.evidence.topic)) &&
      says(cell.plain, YEAR) &&
      !says(cell.plain, QUOTED),
  );
  return (
    dates.find(isSomeDate) ??
    labelledYear(paper, '(?:tax|financial|fiscal|academic|calendar) year|f y') ??
    yearAt(paper, title && mentions(title.plain, YEAR, title.start)[0]) ??
    yearAt(paper, kind.hasPlate ? undefined : largeYear(paper)) ??
    dates.find(
      ({ role, cell, label }) =>
        role === 'none' &&
        cell.page === 0 &&
        cell.rowOnPage < 15 &&
        !kind.isPolicy &&
        !says(label.slice(-40), `${QUOTED}|joining`),
    ) ??
    dates.find(({ role }) => role === 'printed' && !kind.isPolicy) ??
    null
  );
}

/** The date whose year goes in the paper's name. */
export function readNamingDate(
  paper: Paper,
  allDates: PrintedDate[],
  kind: Kind,
  validity: Validity,
): NamingDate | null {
  // A card was issued before it expires, whatever OCR made of its labels.
  const lastDay = kind.paperSize === 'sheet' ? undefined : validity.ends[0]?.value;
  const dates = allDates.filter(
    ({ label, date }) =>
      !(date && lastDay && date >= lastDay) &&
      !says(label, EARLIER) &&
      !says(label, `(?:${OFFERS}) (?:valid|ends|expires)`),
  );
  const dating = { paper, dates, kind, validity };
  const found = firstOf(kind.dated, (source) => readSource(dating, source));
  if (found || kind.dated.length === 0) return found;
  const guess = kind.paperSize === 'sheet' ? guessOnSheet(dating) : guessOnCard(dating);
  return guess ? { ...guess, doubtful: true } : null;
}
