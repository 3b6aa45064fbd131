import { useEffect } from 'react';

import type { Person } from '../types/library';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';
import { useTask } from './useTask';

export function useLockState() {
  const { locks } = useServices();
  useEffect(() => locks.keepShielded(), [locks]);
  return { ...useStoreValue(locks.state), openRequest: useStoreValue(locks.request) };
}

export const useHasShutDrawers = () => useStoreValue(useServices().locks.hasShutDrawers);

export function useAppUnlock() {
  const { locks } = useServices();
  const { run, error } = useTask();
  return { unlock: () => run(() => locks.unlockApp()), error };
}

/** Each of these asks for authentication first. */
export function useLocks() {
  const { locks } = useServices();
  const { attempt } = useFeedback();

  return {
    openDrawers: (person?: Person) => attempt(() => locks.openDrawers(person)),
    setAppLock: (isOn: boolean) => attempt(() => locks.setAppLock(isOn)),
    setPersonLock: (person: Person, isOn: boolean) =>
      attempt(() => locks.setPersonLock(person, isOn)),
    lockNow: locks.lockNow,
  };
}
