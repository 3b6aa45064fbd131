import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '../types/calendar';
import type { Library, LibraryDocument } from '../types/library';
import type { DatedDocument } from '../types/reminders';
import { groupBy, range } from './collections';
import { URGENCIES } from './expiry';
import { countOf } from './format';
import { memoize } from './memoize';

const DAY_MS = 86_400_000;

export interface DeadlineMonth {
  /** "2027-03". */
  id: string;
  name: string;
  shortName: string;
  documents: DatedDocument[];
}

/** Counted in UTC, where every day is as long as the next. Cheap enough for a whole library. */
export const shiftDate = (date: CalendarDate, days: number): CalendarDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const compareDates = (one: CalendarDate, other: CalendarDate) =>
  Number(one > other) - Number(one < other);

/** "today", "tomorrow", "in 12 days", "3 days ago". */
export function describeDistance(days: number): string {
  const nearby = ['yesterday', 'today', 'tomorrow'][days + 1];
  return nearby ?? (days > 0 ? `in ${countOf(days, 'day')}` : `${countOf(-days, 'day')} ago`);
}

export const hasExpiry = (document: LibraryDocument): document is DatedDocument =>
  document.expiryDate !== null;

/** Not renewed, not in the bin, and not the losing copy of a sync conflict. */
export const isCurrent = ({ status, conflictOf }: LibraryDocument) =>
  status === 'active' && !conflictOf;

/** The current documents that have an expiry, the earliest first. */
export const deadlinesOf = memoize(({ documents }: Library) =>
  documents
    .filter(hasExpiry)
    .filter(isCurrent)
    .sort((one, other) => compareDates(one.expiryDate, other.expiryDate)),
);

/** Overdue, within 30 days and within 90 days. An empty group is left out. */
export function groupByUrgency(documents: DatedDocument[], today: CalendarDate) {
  const groups = URGENCIES.map((each) => ({ ...each, until: shiftDate(today, each.maxDaysLeft) }));
  const byGroup = groupBy(documents, ({ expiryDate }) =>
    groups.find(({ until }) => expiryDate <= until),
  );
  return groups
    .map((group) => ({ ...group, documents: byGroup.get(group) ?? [] }))
    .filter((group) => group.documents.length > 0);
}

/** This month and the next eleven, each with what is still to fall due in it. */
export function yearAhead(documents: DatedDocument[], today: CalendarDate): DeadlineMonth[] {
  const upcoming = documents.filter(({ expiryDate }) => expiryDate >= today);
  const byMonth = groupBy(upcoming, ({ expiryDate }) => expiryDate.slice(0, 7));
  return range(12).map((offset) => {
    const month = addMonths(parseISO(today), offset);
    const id = format(month, 'yyyy-MM');
    return {
      id,
      name: format(month, 'MMMM yyyy'),
      shortName: format(month, 'MMM'),
      documents: byMonth.get(id) ?? [],
    };
  });
}
