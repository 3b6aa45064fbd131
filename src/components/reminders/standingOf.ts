import type { Tone } from '../../theme/colors';
import type { CalendarDate } from '../../types/calendar';
import type { LibraryDocument } from '../../types/library';
import { daysBetween } from '../../utils/calendar';
import { describeDaysLeft, urgencyOf } from '../../utils/expiry';

const LONGEST_COUNTDOWN_DAYS = 366;

/** A document's state, for a pill that has its date beside it. */
export function standingOf(
  { expiryDate }: LibraryDocument,
  today: CalendarDate,
): { label: string; tone: Tone } {
  if (!expiryDate) return { label: 'No expiry date', tone: 'neutral' };
  const daysLeft = daysBetween(today, expiryDate);
  return {
    label: daysLeft > LONGEST_COUNTDOWN_DAYS ? 'Valid' : describeDaysLeft(daysLeft),
    tone: urgencyOf(daysLeft)?.tone ?? 'success',
  };
}
