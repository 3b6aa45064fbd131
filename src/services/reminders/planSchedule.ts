import type { ReminderLog } from '../../database/repositories/reminderRepository';
import type { Instant } from '../../types/calendar';
import type { Library } from '../../types/library';
import type { DatedDocument, Reminder, TimedNotice } from '../../types/reminders';
import type { Settings } from '../../types/settings';
import { dateOf } from '../../utils/calendar';
import { unique } from '../../utils/collections';
import { compareDates, deadlinesOf } from '../../utils/deadlines';
import { deriveReminders } from './deriveReminders';
import { lastMorning, morningOf } from './mornings';
import { wordNotice } from './wordNotice';

const TOP_UP_REQUEST = 'Open Paperkin to set your next reminders.';

export interface Situation {
  library: Library;
  settings: Settings;
  log: ReminderLog;
  now: Instant;
  /** How many notices the system will take. */
  capacity: number;
  pending: TimedNotice[];
  shown: TimedNotice[];
  /** Whether reminders whose time has passed are given now, or wait for the next launch. */
  catchUp: boolean;
}

export interface Plan {
  /** All that the system should hold for later. */
  notices: TimedNotice[];
  /** To be reminded of now. */
  missed: DatedDocument[];
  log: ReminderLog;
}

/**
 * A notice that has left the system's queue counts as given, so that it never sounds twice. But
 * Android drops one that fell due while the phone was off, and that looks just like one that was
 * swiped away. So without proof that it was shown, it is also kept to be mentioned in the app.
 */
function settleArmed({ log, now, pending, shown }: Situation): ReminderLog {
  const delivered = { ...log.delivered };
  const unconfirmed = [...log.unconfirmed];
  for (const [id, { fireAt, ...delivery }] of Object.entries(log.armed)) {
    const isThis = (notice: TimedNotice) => notice.id === id && notice.fireAt === fireAt;
    const wasShown = shown.some(isThis);
    if (!wasShown && (fireAt > now || pending.some(isThis))) continue;
    delivered[id] = delivery;
    if (!wasShown) unconfirmed.push(id);
  }
  return { ...log, delivered, unconfirmed };
}

function forgetErased(log: ReminderLog, library: Library): ReminderLog {
  const exists = (id: string) => library.document(id) !== undefined;
  return {
    ...log,
    muted: log.muted.filter(exists),
    delivered: Object.fromEntries(Object.entries(log.delivered).filter(([id]) => exists(id))),
  };
}

function noteIntent(log: ReminderLog, armed: Reminder[], missed: DatedDocument[], now: Instant) {
  const today = dateOf(now);
  const next: ReminderLog = {
    muted: log.muted,
    armed: {},
    delivered: { ...log.delivered },
    unconfirmed: unique([...log.unconfirmed, ...missed.map(({ id }) => id)]),
  };
  for (const { document, date } of armed) {
    next.armed[document.id] = { expiryDate: document.expiryDate, date, fireAt: morningOf(date) };
  }
  for (const { id, expiryDate } of missed) next.delivered[id] = { expiryDate, date: today };
  return next;
}

/** Derives the whole schedule from the records. It changes nothing itself. */
export function planSchedule(situation: Situation): Plan {
  const { library, settings, now, capacity, catchUp } = situation;
  const log = forgetErased(settleArmed(situation), library);
  const scheduled = deadlinesOf(library)
    .map(deriveReminders(settings, log))
    .filter(({ state }) => state === 'scheduled');

  const dueBy = lastMorning(now);
  const missed = scheduled
    .filter(({ date, document }) => date <= dueBy && (catchUp || document.id in log.armed))
    .map(({ document }) => document);
  const upcoming = scheduled
    .filter(({ date }) => date > dueBy)
    .sort((one, other) => compareDates(one.date, other.date));
  const armed = upcoming.slice(0, capacity);

  const audience = { library, discreet: settings.appLock };
  const notices = armed.map(({ document, date }) => ({
    ...wordNotice([document], date, audience),
    fireAt: morningOf(date),
  }));
  const last = notices.at(-1);
  if (last && upcoming.length > capacity) last.body += `\n${TOP_UP_REQUEST}`;

  return { notices, missed, log: noteIntent(log, armed, missed, now) };
}
