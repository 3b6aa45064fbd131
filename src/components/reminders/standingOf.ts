import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

import type { Tone } from '../../theme/colors';
import type { CalendarDate } from '../../types/calendar';
import type { LibraryDocument } from '../../types/library';
import { daysBetween, formatDate } from '../../utils/calendar';
import { describeDaysLeft, urgencyOf } from '../../utils/expiry';
import { countOf } from '../../utils/format';

interface Standing {
  /** "20 days left", "8 years left". */
  label: string;
  /** "Until 27 Jan 2027". */
  term: string | null;
  tone: Tone;
}

export function standingOf({ expiryDate }: LibraryDocument, today: CalendarDate): Standing {
  if (!expiryDate) return { label: 'No expiry date', term: null, tone: 'neutral' };
  const daysLeft = daysBetween(today, expiryDate);
  const yearsLeft = differenceInYears(parseISO(expiryDate), parseISO(today));
  return {
    label: yearsLeft > 1 ? `${countOf(yearsLeft, 'year')} left` : describeDaysLeft(daysLeft),
    term: `${daysLeft < 0 ? 'Expired' : 'Until'} ${formatDate(expiryDate)}`,
    tone: urgencyOf(daysLeft)?.tone ?? 'success',
  };
}
