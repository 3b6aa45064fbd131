import { AppState } from 'react-native';

import type { Lifecycle } from '../Lifecycle';

export const appStateLifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'inactive'),
    );
    return () => subscription.remove();
  },
};
