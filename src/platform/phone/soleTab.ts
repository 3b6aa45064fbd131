import { Mutex } from 'async-mutex';

import type { Tabs } from '../Tabs';

/** A phone runs one copy of the app, so there is nobody to tell or to hear from. */
export function createSoleTab(): Tabs {
  const locks = new Map<string, Mutex>();
  return {
    exclusive(name, work) {
      const lock = locks.get(name) ?? new Mutex();
      locks.set(name, lock);
      return lock.runExclusive(work);
    },
    announceChange: () => undefined,
    onChange: () => () => undefined,
  };
}
