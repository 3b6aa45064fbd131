import type { Unsubscribe } from '../types/work';

/** The running copies of the app that share one library: browser tabs, or a phone's only one. */
export interface Tabs {
  /** Runs the work while no other holder of this name, in any tab, is running. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  announceChange(): void;
  /** Hears what other tabs announce, never this one. */
  onChange(listener: () => void): Unsubscribe;
}
