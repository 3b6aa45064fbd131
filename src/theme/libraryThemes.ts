import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { radius } from './radius';
import type { Theme } from './theme';

export function toPaperTheme({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const inverse = dark ? lightColors : darkColors;
  return {
    ...base,
    roundness: radius.md,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: tones.accent.tint,
      onPrimaryContainer: tones.accent.ink,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      outlineVariant: colors.divider,
      error: tones.danger.ink,
      errorContainer: tones.danger.tint,
      backdrop: colors.scrim,
      inverseSurface: inverse.inset,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accent,
    },
  };
}

export const toNavigationTheme = ({ dark, colors, tones }: Theme): NavigationTheme => ({
  dark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: tones.danger.ink,
  },
});
