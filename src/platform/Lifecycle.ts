import type { Unsubscribe } from '../types/work';

/** `inactive` is on screen but covered, as under the app switcher or a Face ID prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  onChange(listener: (presence: Presence) => void): Unsubscribe;
}
