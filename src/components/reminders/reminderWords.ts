import type { CalendarDate } from '../../types/calendar';
import type { Library, LibraryDocument } from '../../types/library';
import type { Reminder } from '../../types/reminders';
import { MAX_LEAD_DAYS } from '../../types/settings';
import { daysBetween, formatDate } from '../../utils/calendar';
import { describeDistance } from '../../utils/deadlines';
import { fieldValue } from '../../utils/documents';
import { countOf } from '../../utils/format';

export const describeLead = (days: number) =>
  days === 0 ? 'On the day' : `${countOf(days, 'day')} before`;

/** The vehicle or the person that a document is about. */
export const subjectOf = (document: LibraryDocument, library: Library) =>
  library.vehicle(document.vehicleId)?.label ??
  library.person(document.personId)?.displayName ??
  fieldValue(document, 'name');

export function describeReminder({ date, state, deliveredOn }: Reminder, today: CalendarDate) {
  if (state === 'cancelled') return 'Off on this device';
  if (deliveredOn === date) return `Sent on ${formatDate(date)}`;

  const daysAway = daysBetween(today, date);
  if (!deliveredOn && daysAway >= 0) {
    const moment = `${formatDate(date)} at 9 am`;
    return daysAway > MAX_LEAD_DAYS ? moment : `${moment}, ${describeDistance(daysAway)}`;
  }
  const outcome = deliveredOn
    ? `Sent ${describeDistance(daysBetween(today, deliveredOn))}`
    : 'It comes when you next open Paperkin';
  return `Was due ${formatDate(date)}. ${outcome}.`;
}
