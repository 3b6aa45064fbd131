import { AppState, Linking } from 'react-native';

/**
 * Hands a phone's links to a navigator that the lock screen unmounts. A link can arrive under the
 * lock, or a moment before it falls, so it is kept until the user leaves the unlocked app.
 */
export function followLinks() {
  let pending: Promise<string | null> | string | null = Linking.getInitialURL();
  let open: ((url: string) => void) | null = null;

  Linking.addEventListener('url', ({ url }) => {
    pending = url;
    open?.(url);
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'background' && open) pending = null;
  });

  return {
    getInitialURL: () => pending,
    subscribe: (listener: (url: string) => void) => {
      open = listener;
      return () => {
        open = null;
      };
    },
  };
}
