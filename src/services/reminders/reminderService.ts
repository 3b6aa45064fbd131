import { createStore } from 'zustand/vanilla';

import { openReminderRepository } from '../../database/repositories/reminderRepository';
import type { Platform } from '../../platform/Platform';
import type { Library } from '../../types/library';
import type { NoticePermission, NoticeWords } from '../../types/reminders';
import type { Settings } from '../../types/settings';
import { coalesce } from '../../utils/coalesce';
import { unique } from '../../utils/collections';
import { deadlinesOf } from '../../utils/deadlines';
import { idsOf } from '../../utils/documentLists';
import { messageOf } from '../../utils/errors';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import { requireDocument } from '../library/documentService';
import { calendarFile } from './calendarFile';
import { deriveReminders } from './deriveReminders';
import { keepWidgetCurrent } from './keepWidgetCurrent';
import { onEveryMorning } from './mornings';
import { createReconciler, type Extras } from './reconcile';
import { wordNotice } from './wordNotice';

const TAB_LOCK = 'reminders';

/** Lets the first screen draw first. */
export const FIRST_RUN_DELAY_MS = 1000;

// As strings, so that only a real change is heard.
const leadsOf = ({ policyLeadDays, otherLeadDays }: Settings) =>
  [policyLeadDays, otherLeadDays].join();
const locksOf = ({ appLock }: Settings, library: Library) =>
  [appLock, idsOf(deadlinesOf(library).filter(({ locked }) => locked))].join();

function explainFailure(cause: unknown): never {
  throw new Error(`Reminders could not be set. ${messageOf(cause)}`, { cause });
}

/** Keeps notices and the widget in step with the library. No other service has to call it. */
export async function createReminderService(
  core: Core,
  { notifier, widget }: Pick<Platform, 'notifier' | 'widget'>,
) {
  const { database, library, settings, today, clock, lifecycle, tabs, problems } = core;
  const log = await openReminderRepository(database);
  const muted = deriveStore([log], (state): ReadonlySet<string> => new Set(state.muted));
  const reminderOf = deriveStore([settings, log], deriveReminders);
  const permission = createStore<NoticePermission>(() => 'undetermined');
  const tappedId = createStore<string | null>(() => null);

  const readPermission = async () => permission.setState(await notifier.permission());
  const reconcile = createReconciler(core, log, notifier);
  let asked: Extras = {};
  const refresh = coalesce(async () => {
    const extras = asked;
    asked = {};
    await readPermission();
    await tabs.exclusive(TAB_LOCK, () => reconcile(permission.getState() === 'granted', extras));
  });

  function request(extras?: Extras) {
    asked = { ...asked, ...extras };
    problems.watch(refresh().catch(explainFailure));
  }

  notifier.onTap((id) => tappedId.setState(id));
  library.whole.subscribe(() => request());
  deriveStore([settings], leadsOf).subscribe(() => request({ catchUp: true }));
  deriveStore([settings, library.whole], locksOf).subscribe(() => request({ withdraw: true }));
  lifecycle.onChange((presence) => request(presence === 'active' ? { catchUp: true } : {}));
  onEveryMorning(clock, () => request({ catchUp: true }));
  clock.after(FIRST_RUN_DELAY_MS, () => request({ catchUp: true, rearm: true }));
  problems.watch(readPermission());
  if (widget) keepWidgetCurrent(core, muted, widget);

  const takeUnconfirmed = () =>
    database.write((transaction): NoticeWords | null => {
      const ids = new Set(log.getState().unconfirmed);
      if (ids.size > 0) log.patch(transaction, { unconfirmed: [] });
      const whole = library.whole.getState();
      const documents = deadlinesOf(whole).filter(
        (document) => ids.has(document.id) && reminderOf.getState()(document).state === 'delivered',
      );
      if (documents.length === 0) return null;
      return wordNotice(documents, today.getState(), { library: whole, discreet: false });
    });

  return {
    reminderOf,
    muted,
    permission,
    /** The notice that was tapped. It waits here, through a lock screen, until it is cleared. */
    tappedId,
    needsOpenApp: notifier.capacity === 0,

    hasUnconfirmed: deriveStore([log], ({ unconfirmed }) => unconfirmed.length > 0),
    /** What the system may not have shown, for the app to mention. Only one caller gets it. */
    takeUnconfirmed: () => tabs.exclusive(TAB_LOCK, takeUnconfirmed),

    async requestPermission() {
      await notifier.requestPermission();
      await refresh();
    },

    async setMuted(documentId: string, isMuted: boolean) {
      requireDocument(library.visible.getState(), documentId);
      await log.update((state) => ({
        muted: isMuted
          ? unique([...state.muted, documentId])
          : state.muted.filter((id) => id !== documentId),
      }));
      await refresh();
    },

    async calendarFile(documentIds: string[]) {
      const visible = library.visible.getState();
      const ids = new Set(documentIds);
      const documents = deadlinesOf(visible).filter(({ id }) => ids.has(id));
      if (documents.length === 0) throw new Error('There is no expiry date to add to a calendar.');
      return calendarFile(documents.map(reminderOf.getState()), visible);
    },
  };
}
