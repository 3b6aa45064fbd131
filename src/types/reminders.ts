import type { CalendarDate, Instant } from './calendar';
import type { LibraryDocument } from './library';

export type NoticePermission = 'granted' | 'denied' | 'undetermined';

export interface DatedDocument extends LibraryDocument {
  expiryDate: CalendarDate;
}

/** Worked out from a document and this device's settings. A document has at most one. */
export interface Reminder {
  document: DatedDocument;
  /** It fires at 09:00 on this day, wherever the device then is. */
  date: CalendarDate;
  state: 'scheduled' | 'delivered' | 'cancelled';
  /** Later than `date` when it had to catch up. */
  deliveredOn: CalendarDate | null;
}

/** The id of a notice about several documents. Any other notice has its document's id. */
export const DIGEST_ID = 'digest';

export interface NoticeWords {
  id: string;
  title: string;
  body: string;
}

export interface TimedNotice extends NoticeWords {
  fireAt: Instant;
}
