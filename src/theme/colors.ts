export const lightColors = {
  page: '#F7F8FA',
  card: '#FFFFFF',
  inset: '#EBEDF1',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  text: '#17181C',
  textSecondary: '#5D6472',
  border: '#E5E7EB',
  borderStrong: '#C5CAD3',
  divider: '#EFF1F4',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#0F1115',
  card: '#171A21',
  inset: '#1F242D',
  accent: '#818CF8',
  onAccent: '#0F1115',
  text: '#F5F7FA',
  textSecondary: '#9CA3AF',
  border: '#292E38',
  borderStrong: '#454C5A',
  divider: '#232832',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The camera, the crop tool and the page viewer are dark in both themes. */
export const stage = {
  background: '#0A0A0A',
  bar: '#141414',
  control: 'rgba(38, 38, 42, 0.8)',
  text: '#FFFFFF',
  textSecondary: '#B4B9C3',
  accent: '#818CF8',
  handle: '#3B82F6',
  dim: 'rgba(0, 0, 0, 0.62)',
  paper: '#FFFFFF',
  highlight: 'rgba(250, 204, 21, 0.4)',
};

export const brand = { ground: '#4F46E5', paper: '#FFFFFF', fold: '#C7D2FE', child: '#F59E0B' };

const HUES = ['indigo', 'sky', 'green', 'amber', 'red', 'violet', 'pink', 'cyan'] as const;

/** Tells folders and people apart, and carries no meaning. */
export type Hue = (typeof HUES)[number];

export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'neutral' | Hue;

/** `ink` keeps a contrast of 4.5 on its `tint`, on a card and on the page. */
export type Tones = Record<Tone, { ink: string; tint: string }>;

const withMeanings = (hues: Pick<Tones, Hue>, colors: Colors): Tones => ({
  ...hues,
  accent: hues.indigo,
  danger: hues.red,
  warning: hues.amber,
  success: hues.green,
  neutral: { ink: colors.textSecondary, tint: colors.inset },
});

export const lightTones = withMeanings(
  {
    indigo: { ink: lightColors.accent, tint: '#EBEEFF' },
    sky: { ink: '#0369A1', tint: '#E2F4FC' },
    green: { ink: '#047857', tint: '#E2F7EF' },
    amber: { ink: '#A84B08', tint: '#FEF3DC' },
    red: { ink: '#B91C1C', tint: '#FDEBEB' },
    violet: { ink: '#6D28D9', tint: '#F1EBFE' },
    pink: { ink: '#BE185D', tint: '#FDE9F3' },
    cyan: { ink: '#0E7490', tint: '#E1F6FA' },
  },
  lightColors,
);

export const darkTones = withMeanings(
  {
    indigo: { ink: '#919BFA', tint: '#1E2342' },
    sky: { ink: '#38BDF8', tint: '#152B39' },
    green: { ink: '#34D399', tint: '#162C23' },
    amber: { ink: '#FBBF24', tint: '#2D2614' },
    red: { ink: '#F87171', tint: '#2C1B1D' },
    violet: { ink: '#A78BFA', tint: '#26213D' },
    pink: { ink: '#F472B6', tint: '#311F2F' },
    cyan: { ink: '#22D3EE', tint: '#142D36' },
  },
  darkColors,
);

/** The same id always gets the same hue, on every device. */
export function hueFor(id: string): Hue {
  const sum = [...id].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return HUES[sum % HUES.length] ?? 'indigo';
}
