import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

export function useNotificationPermission() {
  const { reminders } = useServices();
  const { attempt } = useFeedback();
  return {
    status: useStoreValue(reminders.permission),
    request: () => attempt(() => reminders.requestPermission()),
    /** A closed browser tab cannot notify. */
    needsOpenApp: reminders.needsOpenApp,
  };
}
