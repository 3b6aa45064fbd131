import type { CalendarDate } from '../types/calendar';
import type { DocumentBody } from '../types/records';
import { dateOf, daysBetween } from './calendar';
import { countOf } from './format';

export const BIN_DAYS = 30;

/** 0 on the last day that it can be restored, so nothing goes before its 30 days are whole. */
export const daysLeftInBin = ({ binnedAt }: Pick<DocumentBody, 'binnedAt'>, today: CalendarDate) =>
  BIN_DAYS - (binnedAt === null ? 0 : Math.max(0, daysBetween(dateOf(binnedAt), today)));

export const describeTimeInBin = (daysLeft: number) =>
  daysLeft > 0 ? `${countOf(daysLeft, 'day')} left` : 'Last day';
