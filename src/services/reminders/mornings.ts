import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';

import type { Clock } from '../../platform/Clock';
import type { CalendarDate, Instant } from '../../types/calendar';
import { dateOf } from '../../utils/calendar';
import { shiftDate } from '../../utils/deadlines';

export const REMINDER_HOUR = 9;

// One long timer would stand still while a laptop sleeps.
const CLOCK_CHECK_MS = 30_000;

/** 09:00 on that day, in the device's present time zone. */
export const morningOf = (date: CalendarDate): Instant =>
  setHours(parseISO(date), REMINDER_HOUR).getTime();

/** The latest day whose 09:00 has come. */
export function lastMorning(now: Instant): CalendarDate {
  const today = dateOf(now);
  return now >= morningOf(today) ? today : shiftDate(today, -1);
}

export function onEveryMorning(clock: Clock, listener: () => void): void {
  const known = lastMorning(clock.now());
  clock.after(CLOCK_CHECK_MS, () => {
    onEveryMorning(clock, listener);
    if (lastMorning(clock.now()) !== known) listener();
  });
}
