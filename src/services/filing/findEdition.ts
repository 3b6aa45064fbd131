import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import { daysBetween } from '../../utils/calendar';
import { numberKey } from '../../utils/documents';
import { startOf } from '../library/editions';
import { indexOf } from './libraryIndex';
import { ownNumberOf, type Paper } from './paperFacts';
import { detail, differ, issuer, person, share, vehicle } from './traits';

// How far a renewal's start may lie from the end of the cover before it.
const RENEWAL_WINDOW_DAYS = 45;

const endsBefore = (one: Paper, other: Paper) => (one.expiryDate ?? '') < (other.expiryDate ?? '');

/** Days from the earlier cover's end to the later one's start: negative where they overlap. */
function gapBetween(one: Paper, other: Paper): number | null {
  const [earlier, later] = endsBefore(one, other) ? [one, other] : [other, one];
  const start = startOf(later, '12-31');
  return start && earlier.expiryDate ? daysBetween(earlier.expiryDate, start) : null;
}

/** A wrong link silences a reminder, so papers that may run side by side are left apart. */
function continues(paper: Paper, other: Paper): boolean {
  const { id: kind, isPolicy, vehicleSlot, paperSize } = kindFacts(paper.kind);
  const subject = vehicleSlot ? vehicle : person;
  if (kind === 'unknown' && paper.docType !== other.docType) return false;
  if (share(paper, other, [ownNumberOf])) return !differ(paper, other, [subject]);
  if (!share(paper, other, [subject])) return false;

  const gap = gapBetween(paper, other);
  if (vehicleSlot) return !isPolicy || gap === null || gap >= -RENEWAL_WINDOW_DAYS;
  if (issuer(paper) !== issuer(other) || detail(paper) !== detail(other)) return false;
  // A person holds one passport or licence at a time, and may renew it well before it ends.
  const isHeldSingly = paperSize !== 'sheet' && kind !== 'visa';
  return isHeldSingly || (gap !== null && Math.abs(gap) <= RENEWAL_WINDOW_DAYS);
}

/** Another year of the same paper, older or newer: of several, the nearest in time. */
export function findEdition(
  paper: Paper,
  previousNumber: string | undefined,
  library: Library,
): LibraryDocument | undefined {
  const { expiryDate } = paper;
  if (!kindFacts(paper.kind).renewable || !expiryDate) return undefined;

  const daysApart = (other: Paper) =>
    Math.abs(daysBetween(expiryDate, other.expiryDate ?? expiryDate));
  const isQuoted = (other: Paper) =>
    !!previousNumber &&
    ownNumberOf(other) === numberKey(previousNumber) &&
    endsBefore(other, paper);
  return indexOf(library)
    .ofKind(paper.kind)
    .filter((other) => other.id !== paper.id && other.status !== 'binned')
    .filter((other) => other.expiryDate && other.expiryDate !== expiryDate)
    .filter((other) => isQuoted(other) || continues(paper, other))
    .sort((one, other) => daysApart(one) - daysApart(other))[0];
}
