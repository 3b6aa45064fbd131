import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../platform/Clock';
import type { Lifecycle } from '../platform/Lifecycle';
import type { CalendarDate } from '../types/calendar';
import type { Unsubscribe } from '../types/work';
import { dateOf } from '../utils/calendar';
import type { ReadonlyStore } from '../utils/store';

/** Today's date, kept right across midnight, sleep and travel. */
export function followToday(clock: Clock, lifecycle: Lifecycle): ReadonlyStore<CalendarDate> {
  const today = createStore(() => dateOf(clock.now()));
  let stopTimer: Unsubscribe | undefined;

  function update() {
    const now = clock.now();
    today.setState(dateOf(now));
    stopTimer?.();
    stopTimer = clock.after(startOfDay(addDays(now, 1)).getTime() - now, update);
  }

  lifecycle.onChange(update);
  update();
  return today;
}
