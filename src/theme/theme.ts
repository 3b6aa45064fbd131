import { darkColors, darkTones, lightColors, lightTones, type Tone } from './colors';

export const lightTheme = {
  dark: false,
  colors: lightColors,
  tones: lightTones,
  shadows: {
    button: '0 3px 6px rgba(79, 70, 229, 0.25)',
    bar: '0 -3px 6px rgba(0, 0, 0, 0.04)',
    dialog: '0 12px 32px rgba(0, 0, 0, 0.25)',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = { ...lightTheme, dark: true, colors: darkColors, tones: darkTones };

/** What text and icons may be coloured with, besides the plain text colour. */
export type Ink = Tone | 'secondary';

export function inkOf({ colors, tones }: Theme, ink: Ink | undefined): string {
  if (ink === undefined) return colors.text;
  return ink === 'secondary' ? colors.textSecondary : tones[ink].ink;
}
