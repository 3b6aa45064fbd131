import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import { daysBetween } from '../../utils/calendar';
import { fieldValue, numberKey } from '../../utils/documents';
import { indexOf } from './libraryIndex';
import { ownNumberOf, type Paper } from './paperFacts';

// How far a renewal's start may lie from the end of the cover before it.
const RENEWAL_WINDOW_DAYS = 45;

/** Days from the earlier cover's end to the later one's start: negative where they overlap. */
function gapBetween(one: Paper, other: Paper): number | null {
  const [earlier, later] =
    (one.expiryDate ?? '') < (other.expiryDate ?? '') ? [one, other] : [other, one];
  const start = fieldValue(later, 'issue_date');
  return start && earlier.expiryDate ? daysBetween(earlier.expiryDate, start) : null;
}

function continues(paper: Paper, other: Paper): boolean {
  const { isPolicy, vehicleSlot } = kindFacts(paper.kind);
  if (ownNumberOf(paper) && ownNumberOf(paper) === ownNumberOf(other)) return true;

  // Policies that run side by side must both keep their reminders.
  const gap = gapBetween(paper, other);
  if (isPolicy && gap !== null && gap < -RENEWAL_WINDOW_DAYS) return false;
  if (vehicleSlot) return paper.vehicleId !== null && paper.vehicleId === other.vehicleId;

  return (
    paper.personId !== null &&
    paper.personId === other.personId &&
    numberKey(paper.issuer) === numberKey(other.issuer) &&
    numberKey(paper.detail) === numberKey(other.detail) &&
    (!isPolicy || (gap !== null && gap <= RENEWAL_WINDOW_DAYS))
  );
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
    !!previousNumber && ownNumberOf(other) === numberKey(previousNumber);
  return indexOf(library)
    .ofKind(paper.kind)
    .filter(
      (other) => other.status !== 'binned' && other.expiryDate && other.expiryDate !== expiryDate,
    )
    .filter((other) => isQuoted(other) || continues(paper, other))
    .sort((one, other) => daysApart(one) - daysApart(other))[0];
}
