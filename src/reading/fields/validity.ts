import type { CalendarDate } from '../../types/calendar';
import type { ExpiryRule, Kind } from '../kinds/kind';
import { confidenceOf, doubted, type Reading } from '../layout/findings';
import type { Paper } from '../layout/paper';
import { ITSELF, OFFERS, OTHER_ENDS, OWN_SUBJECTS, PERIOD } from '../lexicon/dateLabels';
import { EARLIER } from '../lexicon/labels';
import { says } from '../wording';
import type { PrintedDate } from './printedDates';

export interface Validity {
  start: PrintedDate | undefined;
  /** The ends of the paper's own cover, earliest first. */
  ends: Reading<CalendarDate>[];
}

type FullDate = PrintedDate & { date: CalendarDate };

/** Under this, a digit is as likely wrong as right, and a blank beats a wrong expiry. */
const LEAST_CONFIDENCE = 0.3;
const PAYMENT_CARD =
  '(?:debit|credit|prepaid) card|master card|rupay|^\\d{4}[ ]\\d{4}[ ]\\d{4}[ ]\\d{4}$';

/** "Conversion period ends" and "Payout period" have a subject, and it is not the paper. */
function isAboutSomethingElse(context: string, kind: Kind): boolean {
  const [, subject] =
    /^[^:\n/]*?([a-z]{3,}) +(?:period|expiry|expires|end date|ends|valid|validity)\b/m.exec(
      context,
    ) ?? [];
  if (!subject || !kind.expiry || kind.paperSize !== 'sheet') return false;
  return (
    !says(subject, `${ITSELF}|${OWN_SUBJECTS}`) &&
    !says([kind.label, ...kind.aliases].join(' ').toLowerCase(), subject)
  );
}

/** False for a date of the previous policy, an offer, a waiting period and the like. */
export function isOwn(
  { context, section, opener, isInSentence }: PrintedDate,
  kind: Kind,
): boolean {
  const rule = kind.expiry;
  const words = `${context}\n${opener?.label ?? ''}`;
  const sentence = isInSentence ? context.replace(/.*[a-z]{4}\. /, '') : words;
  if (!isInSentence && isAboutSomethingElse(context, kind)) return false;
  const isQuoted = says(isInSentence ? sentence.slice(-45) : words, rule?.not);
  return (
    !isQuoted &&
    !says(words, OFFERS) &&
    !says(sentence, OTHER_ENDS) &&
    !says(`${sentence}\n${section}`, EARLIER)
  );
}

/** 3 for an end that is labelled as the paper's own, down to 0 for a date that is no end. */
function strength(date: PrintedDate, rule: ExpiryRule): number {
  const { role, label, context, opener, isInSentence, cell } = date;
  const isEnd =
    role === 'ends' || (role !== 'other' && role !== 'starts' && says(label, rule.labels));
  if (!isEnd && !(role === 'closes' && opener)) return 0;
  if (opener?.date && date.date && date.date <= opener.date) return 0;
  if (says(cell.plain, OFFERS) && !opener) return 0;
  if (isInSentence) return says(context, ITSELF) && !rule.needsLabel ? 1 : 0;
  if (isEnd || says(`${context}\n${opener?.context}\n${date.section}`, PERIOD)) return 3;
  return 2;
}

const latestStart = (dates: PrintedDate[]) =>
  dates.reduce(
    (latest, { opener }) => (opener?.date && opener.date > latest ? opener.date : latest),
    '',
  );

/** The paper's own period. Nothing is computed: every date returned is printed with its label. */
export function readValidity(paper: Paper, dates: PrintedDate[], kind: Kind): Validity {
  const rule = kind.expiry;
  const own = dates.filter((date) => isOwn(date, kind));
  const starts = own.filter(({ role }) => role === 'starts');
  const firstStart =
    starts.find(({ isInSentence }) => !isInSentence) ??
    starts.find(({ context }) => says(context, ITSELF));
  const isPaymentCard = paper.cells.length < 25 && says(paper.plain, PAYMENT_CARD);
  if (!rule || isPaymentCard) return { start: firstStart, ends: [] };

  const strongest = own.reduce((most, date) => Math.max(most, strength(date, rule)), 1);
  const candidates = own.filter((date) => strength(date, rule) === strongest);
  // A period that began before another one did belongs to an earlier policy, whatever its label.
  const began = latestStart(candidates) || (firstStart?.date ?? '');
  const current = candidates
    .filter((date): date is FullDate => date.date !== null && date.date > began)
    .filter(({ opener }) => !opener?.date || opener.date.slice(0, 7) === began.slice(0, 7))
    .sort((a, b) => a.date.localeCompare(b.date));
  const ends = current
    .filter(({ date }, index) => date !== current[index - 1]?.date)
    .map(({ start, end, date, isAmbiguous }) =>
      doubted({ start, end, value: date }, isAmbiguous || strongest === 2),
    );
  const isLegible = ends[0] && confidenceOf(paper, ends[0]) >= LEAST_CONFIDENCE;
  return { start: current[0]?.opener ?? firstStart, ends: isLegible ? ends : [] };
}
