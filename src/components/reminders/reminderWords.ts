import type { CalendarDate } from '../../types/calendar';
import type { Library, LibraryDocument } from '../../types/library';
import type { Reminder } from '../../types/reminders';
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
  const distance = describeDistance(daysBetween(today, date));
  if (state === 'cancelled') return 'Off on this device';
  if (deliveredOn === date) return `Sent on ${formatDate(date)}`;
  if (date >= today && !deliveredOn) return `${formatDate(date)} at 9 am, ${distance}`;
  const outcome = deliveredOn
    ? `Sent on ${formatDate(deliveredOn)}`
    : 'It comes when you next open Paperkin';
  return `Due ${formatDate(date)}, ${distance}. ${outcome}.`;
}
