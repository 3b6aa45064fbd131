import { add } from 'date-fns/add';

import type { CalendarDate } from '../types/calendar';
import type { Settings } from '../types/settings';
import { dateOf } from './calendar';

type Schedule = Pick<Settings, 'backupFrequency' | 'lastBackupAt'>;

const INTERVALS = {
  off: null,
  manual: null,
  daily: { days: 1 },
  weekly: { weeks: 1 },
  monthly: { months: 1 },
};

export const isAutomatic = ({ backupFrequency }: Schedule) => INTERVALS[backupFrequency] !== null;

/** By the calendar, so that a daily backup does not creep later each day. */
export function isBackupDue(
  { backupFrequency, lastBackupAt }: Schedule,
  today: CalendarDate,
): boolean {
  const interval = INTERVALS[backupFrequency];
  if (!interval) return false;
  if (lastBackupAt === null) return true;
  const clockWasAhead = dateOf(lastBackupAt) > today;
  return clockWasAhead || dateOf(add(lastBackupAt, interval)) <= today;
}
