import type { CalendarDate } from '../../types/calendar';
import type { ExpiryRule, Kind } from '../kinds/kind';
import { confidenceOf, doubted, type Reading } from '../layout/findings';
import { isLabelOnly, leftOf } from '../layout/neighbours';
import type { Paper } from '../layout/paper';
import { CLOSES, ENDS, ITSELF, OFFERS, PERIOD, VALIDITY } from '../lexicon/dateLabels';
import { isGeneric } from '../lexicon/formWords';
import type { MachineZone } from '../machineZone';
import { says } from '../wording';
import { withoutTimes } from './dateRoles';
import { isOtherLabel, isOwn } from './ownDates';
import type { FullDate, PrintedDate } from './printedDates';

export interface Validity {
  start: PrintedDate | undefined;
  /** The ends of the paper's own cover, earliest first. */
  ends: Reading<CalendarDate>[];
}

/** How plainly a date is said to be an end. Only the plainest on a paper count. */
const STRENGTH = { none: 0, inSentence: 1, implied: 2, labelled: 3 };
/** Under this, a digit is as likely wrong as right, and a blank beats a wrong expiry. */
const LEAST_CONFIDENCE = 0.3;
const PAYMENT_CARD =
  '(?:debit|credit|prepaid) card|master card|rupay|^\\d{4}[ ]\\d{4}[ ]\\d{4}[ ]\\d{4}$';

function strengthOf(date: PrintedDate, rule: ExpiryRule): number {
  const { role, label, context, section, opener, isInSentence, cell } = date;
  const isEnd =
    role === 'ends' || (role !== 'other' && role !== 'starts' && says(label, rule.labels));
  // A bare "To" closes a period, but "Pay till" does not.
  const closes =
    role === 'closes' &&
    opener !== undefined &&
    (opener.context === context ||
      opener.label.split(' ')[0] === label.split(' ')[0] ||
      says(withoutTimes(label), `^(?:\\W*(?:${PERIOD}|${CLOSES}|and|including|date))+\\W*$`));
  if (role === 'other' && says(label, rule.dueLabels)) return STRENGTH.implied;
  const isBackwards = opener?.date && date.date && date.date <= opener.date;
  if (!(isEnd || closes) || isBackwards) return STRENGTH.none;
  if (!opener && says(cell.plain, OFFERS)) return STRENGTH.none;
  if (rule.needsLabel && !says(`${context}\n${opener?.context}\n${section}`, VALIDITY))
    return STRENGTH.none;
  if (isInSentence)
    return says(context, ITSELF) && !rule.needsLabel ? STRENGTH.inSentence : STRENGTH.none;
  const heading = isGeneric(withoutTimes(opener?.label ?? '')) ? section : '';
  return isEnd || says(`${context}\n${opener?.context}\n${heading}`, PERIOD)
    ? STRENGTH.labelled
    : STRENGTH.implied;
}

/** A period that ended before another began is an earlier one, whatever its label. */
function current(
  ends: PrintedDate[],
  firstStart: PrintedDate | undefined,
  rule: ExpiryRule,
): FullDate[] {
  const began =
    ends
      .flatMap(({ opener }) => opener?.date ?? [])
      .sort()
      .at(-1) ??
    firstStart?.date ??
    '';
  const live = ends.filter((end): end is FullDate => end.date !== null && end.date > began);
  const [first] = live;
  if (!first) return [];
  // Later pages hold riders and endorsements, with ends of their own.
  const rivals = live.filter(({ cell }) => cell.page === first.cell.page);
  if (!rule.hasParts)
    return [{ ...first, isGuess: first.isGuess || rivals.some(({ date }) => date !== first.date) }];
  // A part that began in another month, such as running third-party cover, is another policy's.
  const isOwnPart = ({ opener }: PrintedDate) =>
    !opener?.date || opener.date.slice(0, 7) === began.slice(0, 7);
  return (rivals.some(isOwnPart) ? rivals : live)
    .filter(isOwnPart)
    .sort((a, b) => a.date.localeCompare(b.date));
}

function printedValidity(paper: Paper, dates: PrintedDate[], kind: Kind): Validity {
  const rule = kind.expiry;
  const isOtherRange = ({ opener, context }: PrintedDate) => {
    const label = opener && leftOf(paper, opener.cell);
    return (
      label &&
      isLabelOnly(label) &&
      !says(context, `${PERIOD}|${ENDS}`) &&
      isOtherLabel(label.plain, kind)
    );
  };
  const own = dates.filter((date) => isOwn(date, kind) && !isOtherRange(date));
  const starts = own.filter(({ role }) => role === 'starts');
  const start =
    starts.find(({ isInSentence }) => !isInSentence) ??
    starts.find(({ context }) => says(context, ITSELF));
  const isCouponOrBankCard = rule?.needsLabel && says(paper.plain, `${PAYMENT_CARD}|${OFFERS}`);
  if (!rule || isCouponOrBankCard) return { start, ends: [] };

  const later = own.filter(({ date, opener }) => opener || !date || date > (start?.date ?? ''));
  const strongest = later.reduce(
    (most, date) => Math.max(most, strengthOf(date, rule)),
    STRENGTH.inSentence,
  );
  const found = current(
    later.filter((date) => strengthOf(date, rule) === strongest),
    start,
    rule,
  );
  const ends = found
    .filter(({ date }, index) => date !== found[index - 1]?.date)
    .map((end) =>
      doubted(
        { start: end.start, end: end.end, value: end.date },
        end.isGuess || strongest === STRENGTH.implied,
      ),
    );
  const isLegible = ends[0] && confidenceOf(paper, ends[0]) >= LEAST_CONFIDENCE;
  return { start: found[0]?.opener ?? start, ends: isLegible ? ends : [] };
}

/** The paper's own period. Nothing is computed: every date returned is printed with its label. */
export function readValidity(
  paper: Paper,
  dates: PrintedDate[],
  kind: Kind,
  zone: MachineZone | null,
): Validity {
  const printed = printedValidity(paper, dates, kind);
  const [end] = printed.ends;
  const machine = zone?.expiry;
  if (!machine) return printed;
  // Nothing on a card is later than its expiry, so a clear later date with no label casts doubt.
  const isPassed = dates.some(
    (date) =>
      date.role === 'none' &&
      date.year < 2050 &&
      (date.date ?? '') > machine.value &&
      confidenceOf(paper, date) > 0.9,
  );
  const onFace = dates.find(({ date }) => date === machine.value);
  if (onFace && isPassed && onFace.role !== 'ends') return printed;
  if (onFace && !['issued', 'starts', 'other'].includes(onFace.role))
    return { ...printed, ends: [{ ...machine, start: onFace.start, end: onFace.end }] };
  // Where the two differ, one was misread or the paper is odd, so Review asks.
  const isClear = end && confidenceOf(paper, end) > 0.85 && !end.doubtful;
  return { ...printed, ends: [end ? doubted(isClear ? end : machine) : machine] };
}
