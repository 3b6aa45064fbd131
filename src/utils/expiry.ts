import type { Tone } from '../theme/colors';
import type { CalendarDate } from '../types/calendar';
import { daysBetween, formatDate } from './calendar';
import { countOf } from './format';

export interface Urgency {
  id: 'overdue' | 'month' | 'quarter';
  title: string;
  tone: Tone;
  /** The most days that a document in this group has left. */
  maxDaysLeft: number;
}

const COUNTDOWN_DAYS = 90;

/** Most urgent first. A document is still valid on its expiry date. */
export const URGENCIES: readonly Urgency[] = [
  { id: 'overdue', title: 'Overdue', tone: 'danger', maxDaysLeft: -1 },
  { id: 'month', title: 'Within 30 days', tone: 'warning', maxDaysLeft: 30 },
  { id: 'quarter', title: 'Within 90 days', tone: 'accent', maxDaysLeft: COUNTDOWN_DAYS },
];

export const urgencyOf = (daysLeft: number) =>
  URGENCIES.find(({ maxDaysLeft }) => daysLeft <= maxDaysLeft) ?? null;

/** "12 days left", "Expires today" or "3 days overdue". */
export function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Expires today';
  return `${countOf(Math.abs(daysLeft), 'day')} ${daysLeft < 0 ? 'overdue' : 'left'}`;
}

/** Near the date it is a countdown. Further off, the date itself says more. */
export function describeExpiry(expiryDate: CalendarDate, today: CalendarDate) {
  const daysLeft = daysBetween(today, expiryDate);
  const urgency = urgencyOf(daysLeft);
  const label =
    Math.abs(daysLeft) <= COUNTDOWN_DAYS
      ? describeDaysLeft(daysLeft)
      : `${daysLeft < 0 ? 'Expired' : 'Valid to'} ${formatDate(expiryDate)}`;
  return { daysLeft, urgency, label, tone: urgency?.tone ?? 'accent' };
}
