import { createStore } from 'zustand/vanilla';

import type { Platform } from '../platform/Platform';
import { messageOf } from '../utils/errors';
import type { ReadonlyStore } from '../utils/store';
import { createServices, type Services } from './createServices';

interface LaunchState {
  services: Services | null;
  error: string | null;
}

export interface Launch extends ReadonlyStore<LaunchState> {
  retry: () => void;
}

/** Opens the library before any screen asks, since a background task has no screen. */
export function launch(platform: Platform): Launch {
  const state = createStore<LaunchState>(() => ({ services: null, error: null }));

  function open() {
    state.setState({ error: null });
    createServices(platform).then(
      (services) => state.setState({ services }),
      (error: unknown) => state.setState({ error: messageOf(error) }),
    );
  }

  open();
  return { ...state, retry: open };
}
