import { createStore } from 'zustand/vanilla';

import { NO_LOCK, openLockRepository } from '../../database/repositories/lockRepository';
import type { Authenticator } from '../../platform/Authenticator';
import type { Instant } from '../../types/calendar';
import type { Person } from '../../types/library';
import type { Settings } from '../../types/settings';
import type { Unsubscribe } from '../../types/work';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import { createLockDialog } from './lockDialog';
import { createOwnerCheck } from './ownerCheck';

const LOCK_AFTER_MS = 60_000;

type Locks = Pick<Settings, 'appLock' | 'lockedPersonIds'>;

export type LockService = Awaited<ReturnType<typeof createLockService>>;

const hasAnyLock = ({ appLock, lockedPersonIds }: Locks) => appLock || lockedPersonIds.length > 0;

/** A timer does not run while a phone sleeps, so the time away is also checked on return. */
function afterLongAbsence({ lifecycle, clock }: Core, callback: () => void): void {
  let away: { since: Instant; stopTimer: Unsubscribe } | undefined;
  lifecycle.onChange((presence) => {
    if (presence === 'background') {
      away ??= { since: clock.now(), stopTimer: clock.after(LOCK_AFTER_MS, callback) };
    } else if (presence === 'active' && away) {
      const elapsed = clock.now() - away.since;
      away.stopTimer();
      away = undefined;
      if (elapsed >= LOCK_AFTER_MS || elapsed < 0) callback();
    }
  });
}

export async function createLockService(core: Core, authenticator: Authenticator) {
  const { database, settings, library, problems } = core;
  const stored = await openLockRepository(database);
  const { enrolment, pin } = stored.getState();
  // A key with no lock means that the settings were damaged, which must not open everything.
  if ((enrolment ?? pin) && !hasAnyLock(settings.getState()))
    await settings.update({ appLock: true });

  const dialog = createLockDialog();
  const checkOwner = createOwnerCheck(core, authenticator, stored, dialog);
  /** `timesShut` goes up whenever something open is shut, so that the screens can start afresh. */
  const state = createStore(() => ({ isAppLocked: settings.getState().appLock, timesShut: 0 }));

  function lockNow(): void {
    const { appLock } = settings.getState();
    const { isAppLocked, timesShut } = state.getState();
    if (library.revealed.getState().personIds.length === 0 && isAppLocked === appLock) return;
    dialog.open.getState()?.dismiss();
    library.revealed.setState({ personIds: [] });
    state.setState({ isAppLocked: appLock, timesShut: timesShut + 1 });
  }

  async function changeLocks(reason: string, changeOf: (locks: Locks) => Partial<Locks>) {
    if (!(await checkOwner(reason))) return;
    await database.write((transaction) => {
      const changes = changeOf(settings.getState());
      settings.patch(transaction, changes);
      if (!hasAnyLock({ ...settings.getState(), ...changes })) stored.patch(transaction, NO_LOCK);
    });
  }

  const isGuarded = deriveStore([settings], hasAnyLock);
  const shield = () => problems.watch(authenticator.setShielded(isGuarded.getState()));
  afterLongAbsence(core, lockNow);

  return {
    state,
    request: dialog.open,
    lockNow,

    /** Goes by the locks, not the people: a lock outlasts its person's removal on another device. */
    hasShutDrawers: deriveStore(
      [settings, library.revealed],
      ({ lockedPersonIds }, { personIds }) => lockedPersonIds.some((id) => !personIds.includes(id)),
    ),

    /** Keeps the app switcher blank while any lock is set. It needs a window, so a screen starts it. */
    keepShielded(): Unsubscribe {
      shield();
      return isGuarded.subscribe(shield);
    },

    /** For anything that reaches past the locks. True at once when none is set. */
    confirmOwner: async (reason: string) => !isGuarded.getState() || checkOwner(reason),

    async unlockApp(): Promise<void> {
      const isOwner = !settings.getState().appLock || (await checkOwner('Unlock Paperkin'));
      if (isOwner) state.setState({ isAppLocked: false });
    },

    /** One person's drawer, or all of them. */
    async openDrawers(person?: Person): Promise<void> {
      if (
        !(await checkOwner(person ? `Open ${person.displayName}’s drawer` : 'Open locked drawers'))
      )
        return;
      const opened = person?.recordIds ?? settings.getState().lockedPersonIds;
      library.revealed.setState(({ personIds }) => ({ personIds: [...personIds, ...opened] }));
    },

    setAppLock: (appLock: boolean) =>
      changeLocks(`Turn the app lock ${appLock ? 'on' : 'off'}`, () => ({ appLock })),

    async setPersonLock({ id, recordIds, displayName }: Person, isLocked: boolean): Promise<void> {
      const others = (ids: string[]) => ids.filter((each) => !recordIds.includes(each));
      if (isLocked)
        library.revealed.setState(({ personIds }) => ({ personIds: others(personIds) }));
      await changeLocks(
        `${isLocked ? 'Lock' : 'Take the lock off'} ${displayName}’s drawer`,
        ({ lockedPersonIds }) => ({
          lockedPersonIds: [...others(lockedPersonIds), ...(isLocked ? [id] : [])],
        }),
      );
    },
  };
}
