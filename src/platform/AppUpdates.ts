import type { ReadonlyStore } from '../utils/store';

export interface AppUpdates {
  /** Whether a newer version has been downloaded. It starts by itself once the app is closed. */
  ready: ReadonlyStore<boolean>;
  /** Restarts into that version now. Rejects while the app is open in another tab. */
  apply: () => Promise<void>;
}
