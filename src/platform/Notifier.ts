import type { Instant } from '../types/calendar';
import type { NoticePermission, TimedNotice } from '../types/reminders';

/** The device's own notifications. No push service is involved. */
export interface Notifier {
  /** How many notices the system will keep for later. A browser keeps none. */
  readonly capacity: number;
  /** Replaces any notice with this id. One whose time has come is shown at once. */
  schedule(
    id: string,
    fireAt: Instant,
    title: string,
    body: string,
  ): Promise<'scheduled' | 'denied'>;
  /** Withdraws it, whether it is still waiting or on show. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  pending(): Promise<TimedNotice[]>;
  /** Those known to have been shown. One that was swiped away while the app was shut is not. */
  shown(): Promise<TimedNotice[]>;
  permission(): Promise<NoticePermission>;
  requestPermission(): Promise<void>;
  /** Also hears the tap that started the app. */
  onTap(listener: (id: string) => void): void;
}
