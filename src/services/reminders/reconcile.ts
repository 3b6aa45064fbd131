import type { ReminderRepository } from '../../database/repositories/reminderRepository';
import type { Notifier } from '../../platform/Notifier';
import { type DatedDocument, DIGEST_ID, type TimedNotice } from '../../types/reminders';
import { dateOf } from '../../utils/calendar';
import type { Core } from '../core';
import { planSchedule } from './planSchedule';
import { wordNotice } from './wordNotice';

/** What an occasion asks for, beyond bringing the schedule up to date. */
export interface Extras {
  /** Give the reminders whose time has passed. */
  catchUp?: boolean;
  /** Set every notice again: after a force stop, Android lists some whose alarms are gone. */
  rearm?: boolean;
  /** Take back what is on show, since it may name someone who is now locked. */
  withdraw?: boolean;
}

const isSame = (one: TimedNotice, other: TimedNotice) =>
  one.id === other.id &&
  one.fireAt === other.fireAt &&
  one.title === other.title &&
  one.body === other.body;

/** Makes the system's notices match the records. Only one tab may run it at a time. */
export function createReconciler(core: Core, log: ReminderRepository, notifier: Notifier) {
  const { database, library, settings, clock } = core;

  const schedule = ({ id, fireAt, title, body }: TimedNotice) =>
    notifier.schedule(id, fireAt, title, body);

  const isObsolete = ({ id }: TimedNotice) =>
    id !== DIGEST_ID && library.whole.getState().document(id)?.status !== 'active';

  async function giveNow(documents: DatedDocument[]) {
    const fireAt = clock.now();
    const audience = { library: library.whole.getState(), discreet: settings.getState().appLock };
    const outcome = await schedule({ ...wordNotice(documents, dateOf(fireAt), audience), fireAt });
    if (outcome === 'denied') return;
    const given = new Set(documents.map(({ id }) => id));
    await log.update(({ unconfirmed }) => ({
      unconfirmed: unconfirmed.filter((id) => !given.has(id)),
    }));
  }

  return async (isAllowed: boolean, { catchUp = false, rearm, withdraw }: Extras) => {
    const pending = await notifier.pending();
    const shown = await notifier.shown();

    // The plan is stored before it is carried out, so that a kill cannot make a notice sound twice.
    const { notices, missed } = await database.write((transaction) => {
      const before = log.getState();
      const plan = planSchedule({
        library: library.whole.getState(),
        settings: settings.getState(),
        log: before,
        now: clock.now(),
        capacity: isAllowed ? notifier.capacity : 0,
        pending,
        shown,
        catchUp,
      });
      if (JSON.stringify(plan.log) !== JSON.stringify(before)) log.patch(transaction, plan.log);
      return plan;
    });

    if (withdraw) await notifier.cancelAll();
    const unwanted = pending.filter(({ id }) => !notices.some((notice) => notice.id === id));
    for (const { id } of [...unwanted, ...shown.filter(isObsolete)]) await notifier.cancel(id);

    if (missed.length > 0) await giveNow(missed);
    const trusted = rearm || withdraw ? [] : pending;
    for (const notice of notices) {
      if (!trusted.some((held) => isSame(held, notice))) await schedule(notice);
    }
  };
}
