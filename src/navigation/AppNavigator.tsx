import {
  NavigationContainer,
  type DocumentTitleOptions,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ScreenBoundary } from '../components/app/ScreenBoundary';
import { useLayout } from '../hooks/useLayout';
import { useSettings } from '../hooks/useSettings';
import { useTheme } from '../hooks/useTheme';
import { toNavigationTheme } from '../theme/libraryThemes';
import type { StackParams } from '../types/navigation';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { SideRail } from './SideRail';
import { STACK_SCREENS, type StackScreenName } from './stackScreens';

interface Props {
  /** App-wide hosts. They sit inside the container, so that they can navigate. */
  children?: ReactNode;
}

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_NAMES = Object.keys(STACK_SCREENS) as StackScreenName[];

const PAGE_TITLE: DocumentTitleOptions = {
  formatter: (options) =>
    typeof options?.title === 'string' && options.title !== 'Paperkin'
      ? `${options.title} · Paperkin`
      : 'Paperkin',
};

const isFullScreen = ({ routes, index }: NavigationState) =>
  SCREEN_NAMES.some((name) => name === routes[index]?.name && STACK_SCREENS[name].fullScreen);

const renderScreen = <Name extends StackScreenName>(name: Name) => (
  <Stack.Screen key={name} name={name} component={STACK_SCREENS[name].component} />
);

export function AppNavigator({ children }: Props) {
  const theme = useTheme();
  const { isWide } = useLayout();
  const { onboarded } = useSettings();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const names = SCREEN_NAMES.filter((name) =>
    onboarded ? name !== 'Onboarding' : STACK_SCREENS[name].beforeOnboarding,
  );

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={PAGE_TITLE}>
      <Portal.Host>
        <Stack.Navigator
          // Keeps a link that arrives before onboarding, and opens it afterwards.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenLayout={(screen) => <ScreenBoundary>{screen.children}</ScreenBoundary>}
          screenOptions={{ headerShown: false, animation: isWide ? 'none' : 'slide_from_right' }}
          layout={({ state, children: screens }) => (
            <View style={styles.shell}>
              {isWide && onboarded && !isFullScreen(state) && <SideRail routes={state.routes} />}
              <View style={styles.screens}>{screens}</View>
            </View>
          )}
        >
          {onboarded && <Stack.Screen name="Tabs" component={MainTabs} />}
          {names.map(renderScreen)}
        </Stack.Navigator>
        {children}
      </Portal.Host>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
