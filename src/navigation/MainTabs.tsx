import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { ScreenBoundary } from '../components/app/ScreenBoundary';
import { useLayout } from '../hooks/useLayout';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

// Off by default in browsers, where the Tab key would then walk through the tabs that are out of view.
enableScreens();

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  const { isWide } = useLayout();
  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenLayout={(screen) => <ScreenBoundary>{screen.children}</ScreenBoundary>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
