import type { EventAttributes } from 'ics';

import type { CalendarDate } from '../../types/calendar';
import type { Library } from '../../types/library';
import type { Reminder } from '../../types/reminders';
import type { OutgoingFile } from '../../types/sharing';
import { textToBytes } from '../../utils/bytes';
import { daysBetween } from '../../utils/calendar';
import { unique } from '../../utils/collections';
import { shiftDate } from '../../utils/deadlines';
import { cleanFileName } from '../../utils/fileNames';
import { REMINDER_HOUR } from './mornings';
import { publicName } from './publicName';

const dayOf = (date: CalendarDate): [number, number, number] => [
  Number(date.slice(0, 4)),
  Number(date.slice(5, 7)),
  Number(date.slice(8)),
];

/** Counted from the event's own midnight, so that it is 09:00 in any time zone. */
const triggerFor = (leadDays: number) =>
  leadDays === 0
    ? { hours: REMINDER_HOUR, before: false }
    : { days: leadDays - 1, hours: 24 - REMINDER_HOUR, before: true };

function eventOf({ document, date }: Reminder, library: Library): EventAttributes {
  const title = `Expires: ${publicName(document, library)}`;
  return {
    // The same each time, so that adding it again updates the event.
    uid: `${document.id}@paperkin`,
    title,
    description: 'Filed in Paperkin. Check the date on the original.',
    start: dayOf(document.expiryDate),
    end: dayOf(shiftDate(document.expiryDate, 1)),
    transp: 'TRANSPARENT',
    alarms: unique([daysBetween(date, document.expiryDate), 0]).map((leadDays) => ({
      action: 'display',
      description: title,
      trigger: triggerFor(leadDays),
    })),
  };
}

/** An all-day event on each expiry date, with alarms at its reminder and on the day itself. */
export async function calendarFile(reminders: Reminder[], library: Library): Promise<OutgoingFile> {
  const events = reminders.map((reminder) => eventOf(reminder, library));
  const { createEvents } = await import('ics');
  const { value, error } = createEvents(events, { productId: 'Paperkin' });
  if (!value) throw new Error('The calendar file could not be made.', { cause: error });

  const [first] = reminders;
  const title =
    first && reminders.length === 1 ? publicName(first.document, library) : 'Expiry dates';
  return {
    name: cleanFileName(title, 'ics'),
    mimeType: 'text/calendar',
    bytes: textToBytes(value),
  };
}
