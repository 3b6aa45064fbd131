import { darkColors, darkTones, lightColors, lightTones } from '../../theme/colors';
import type { CalendarDate } from '../../types/calendar';
import { daysBetween, formatDate } from '../../utils/calendar';
import { describeDaysLeft, urgencyOf } from '../../utils/expiry';
import type { WidgetContent } from '../Widget';

/** As both widgets are named in the app's config. */
export const WIDGET_NAME = 'Expiring';

const ROW_COUNT = 3;

export interface WidgetRow {
  name: string;
  date: string;
  countdown: string;
  urgent: boolean;
  link: string;
}

/** Nothing here is `null`, which iOS cannot store. A text that does not apply is empty. */
export interface WidgetFace {
  title: string;
  overdue: string;
  rows: WidgetRow[];
  /** Shown when there are no rows. */
  message: string;
  link: string;
}

const paletteOf = (colors: typeof lightColors, tones: typeof lightTones) => ({
  ground: colors.card,
  text: colors.text,
  secondary: colors.textSecondary,
  accent: tones.accent.ink,
  warning: tones.warning.ink,
  danger: tones.danger.ink,
});

export const WIDGET_PALETTES = {
  light: paletteOf(lightColors, lightTones),
  dark: paletteOf(darkColors, darkTones),
};

/** What the widget says on a given day, on iOS and Android alike. */
export function widgetFace(content: WidgetContent, today: CalendarDate): WidgetFace {
  const remaining = content.upcoming.filter(({ expiryDate }) => expiryDate >= today);
  const overdueCount = content.overdueCount + content.upcoming.length - remaining.length;
  return {
    title: 'Expiring soon',
    overdue: overdueCount > 0 ? `${overdueCount} overdue` : '',
    message: content.appLocked ? 'Unlock Paperkin to see what is due.' : 'No expiry dates ahead.',
    link: 'paperkin://expiring',
    rows: remaining.slice(0, ROW_COUNT).map(({ id, name, expiryDate }) => {
      const daysLeft = daysBetween(today, expiryDate);
      return {
        name,
        date: formatDate(expiryDate),
        countdown: describeDaysLeft(daysLeft),
        urgent: urgencyOf(daysLeft)?.id === 'month',
        link: `paperkin://documents/${encodeURIComponent(id)}`,
      };
    }),
  };
}
