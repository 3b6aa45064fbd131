import type { Settings } from '../types/settings';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** Locks change only through the lock service, which asks for authentication. */
type Preferences = Omit<Settings, 'appLock' | 'lockedPersonIds'>;

export const useSettings = () => useStoreValue(useServices().settings);

export function useChangeSettings() {
  const { settings } = useServices();
  const { attempt } = useFeedback();
  return (changes: Partial<Preferences>) => attempt(() => settings.update(changes));
}
