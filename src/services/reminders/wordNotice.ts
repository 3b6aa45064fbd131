import type { CalendarDate } from '../../types/calendar';
import type { Library } from '../../types/library';
import { type DatedDocument, DIGEST_ID, type NoticeWords } from '../../types/reminders';
import { daysBetween, formatDate } from '../../utils/calendar';
import { describeDistance } from '../../utils/deadlines';
import { countOf } from '../../utils/format';
import { publicName, publicSubject, publicType } from './publicName';

const NAMES_IN_DIGEST = 3;
const NEUTRAL_BODY = 'Open Paperkin to see which.';

export interface Audience {
  library: Library;
  /** Names no document, as under the app lock. One in a locked drawer is never named. */
  discreet: boolean;
}

function wordOne(document: DatedDocument, date: CalendarDate, { library, discreet }: Audience) {
  if (discreet || document.locked)
    return { title: 'A document is due for renewal', body: NEUTRAL_BODY };
  const daysLeft = daysBetween(date, document.expiryDate);
  return {
    title: `${publicType(document)} ${daysLeft < 0 ? 'expired' : 'expires'} ${describeDistance(daysLeft)}`,
    body: [publicSubject(document, library), formatDate(document.expiryDate)]
      .filter(Boolean)
      .join(' · '),
  };
}

function wordDigest(documents: DatedDocument[], { library, discreet }: Audience) {
  const names = documents
    .filter(({ locked }) => !discreet && !locked)
    .slice(0, NAMES_IN_DIGEST)
    .map((document) => publicName(document, library));
  const unnamed = documents.length - names.length;
  const listed = names.join(', ') + (unnamed > 0 ? ` and ${unnamed} more` : '');
  return {
    title: `${countOf(documents.length, 'document')} are due for renewal`,
    body: names.length > 0 ? listed : NEUTRAL_BODY,
  };
}

/** One notice for any number of documents, as it should read on that day. */
export function wordNotice(
  documents: DatedDocument[],
  date: CalendarDate,
  audience: Audience,
): NoticeWords {
  const [first] = documents;
  return first && documents.length === 1
    ? { id: first.id, ...wordOne(first, date, audience) }
    : { id: DIGEST_ID, ...wordDigest(documents, audience) };
}
