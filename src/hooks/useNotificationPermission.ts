// SEED
export const useNotificationPermission = (): {
  status: 'granted' | 'denied' | 'undetermined';
  request: () => void;
} => ({ status: 'undetermined', request: () => {} });
