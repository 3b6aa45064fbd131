import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { createContext, useEffect, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { toPaperTheme } from '../theme/libraryThemes';
import { setSystemScheme } from '../theme/systemScheme';
import { darkTheme, lightTheme } from '../theme/theme';

interface Props {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

export const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ preference, children }: Props) {
  const system = useColorScheme();
  const scheme = preference === 'system' ? system : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

  useEffect(() => setSystemScheme(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
