import type { DateSource, Kind } from '../kinds/kind';
import { firstOf } from '../layout/findings';
import { labelled } from '../layout/labelled';
import { type Paper, plainOf } from '../layout/paper';
import { OFFERS } from '../lexicon/dateLabels';
import { EARLIER } from '../lexicon/labels';
import { type Run, says } from '../wording';
import type { PrintedDate } from './printedDates';
import { isOwn, type Validity } from './validity';

/** A date, a month or only a year. */
export interface NamingDate extends Run, Pick<PrintedDate, 'year' | 'date'> {
  month?: number;
  doubtful?: boolean;
}

const QUOTED = 'act|rules?|notification|circular|order #|cheque|proposal|application|vide';

function issueDate(dates: PrintedDate[], kind: Kind): PrintedDate | undefined {
  const own = dates.filter(({ label }) => !says(label, kind.expiry?.not));
  const isAlone = ({ role, cell, start, end }: PrintedDate) =>
    role === 'none' &&
    cell.page === 0 &&
    !cell.isProse &&
    cell.plain.length - (end - start) < 18 &&
    !/[a-z] ?:/.test(cell.plain);
  return (
    own.find(({ role, isInSentence }) => role === 'issued' && !isInSentence) ??
    own.find(
      ({ role, isInSentence, label }) => role === 'dated' && !isInSentence && !says(label, QUOTED),
    ) ??
    own.find(({ role, label }) => role === 'issued' && !says(label, QUOTED)) ??
    // On a card, a date with no label is the holder's birth.
    own.find((date) => kind.paperSize === 'sheet' && isAlone(date) && date.date !== null) ??
    own.find(({ role, label }) => role === 'dated' && !says(label.slice(-40), QUOTED))
  );
}

function bareYear(paper: Paper, label: string): NamingDate | null {
  return firstOf(labelled(paper, label), (slot) => {
    const [year] = /^(?:19|20)\d\d(?!\d)/.exec(plainOf(paper, slot)) ?? [];
    return year ? { start: slot.start, end: slot.start + 4, year: Number(year), date: null } : null;
  });
}

const monthsSinceYearZero = ({ year, month }: PrintedDate) => year * 12 + month;

/** The date whose year goes in the paper's name. */
export function readNamingDate(
  paper: Paper,
  allDates: PrintedDate[],
  kind: Kind,
  validity: Validity,
): NamingDate | null {
  const dates = allDates.filter(
    ({ label, context }) => !says(label, EARLIER) && !says(context, OFFERS),
  );
  const read = (source: DateSource) => {
    if (source === 'start') return validity.start;
    if (source === 'issue')
      return issueDate(
        allDates.filter(({ label }) => !says(label, EARLIER)),
        kind,
      );
    if (source === 'end') {
      return dates.find(
        (date) =>
          (date.opener
            ? date.role !== 'other'
            : date.role === 'ends' && says(date.label, 'period')) && isOwn(date, kind),
      );
    }
    if (source === 'latest') {
      // A year of two digits from the middle of the century, with no label, is a birth.
      const past = dates
        .filter(({ year }) => year < 2050)
        .filter(
          ({ role, label }) =>
            !['other', 'ends', 'printed'].includes(role) &&
            !(role === 'closes' && kind.expiry) &&
            !says(label.slice(-24), QUOTED),
        );
      return (
        past.sort((a, b) => monthsSinceYearZero(b) - monthsSinceYearZero(a))[0] ??
        bareYear(paper, 'year(?: of [a-z]+)?|the year|class of|examination|session|held in')
      );
    }
    const isLabelled = ({ label, opener }: PrintedDate) =>
      !opener && says(label.slice(-80).replace(/[ :-]+$/, ''), source.label);
    const found = dates
      .filter(isLabelled)
      .sort((a, b) => Number(a.isInSentence) - Number(b.isInSentence));
    const date = found.find(
      ({ role }) => role !== 'other' || says('birth', source.label) || says('dob', source.label),
    );
    return date ?? bareYear(paper, source.label);
  };
  const isSomeDate = ({ role, label, isInSentence }: PrintedDate) =>
    role === 'none' &&
    !isInSentence &&
    says(label, 'date|dt|on$') &&
    !says(label, `${QUOTED}|joining`);
  const guess = kind.paperSize === 'sheet' ? dates.find(isSomeDate) : undefined;
  return firstOf(kind.dated, read) ?? (guess ? { ...guess, doubtful: true } : null);
}
