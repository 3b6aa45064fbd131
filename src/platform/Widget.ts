import type { CalendarDate } from '../types/calendar';

export interface WidgetDocument {
  id: string;
  name: string;
  expiryDate: CalendarDate;
}

/** Enough to draw the widget on any day to come. Other apps may be able to read it. */
export interface WidgetContent {
  appLocked: boolean;
  /** Not yet expired, the soonest first. */
  upcoming: WidgetDocument[];
  overdueCount: number;
}

/** The home-screen widget. */
export interface Widget {
  show(content: WidgetContent): Promise<void>;
}
