import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Logo } from '../components/common/Logo';
import { useCaptureSheet } from '../hooks/useCaptureSheet';
import { useDrafts } from '../hooks/useDrafts';
import { useOpenTab } from '../hooks/useOpenTab';
import { useTheme } from '../hooks/useTheme';
import { RAIL_WIDTH, spacing } from '../theme/spacing';
import { SHORTCUTS, TABS } from './destinations';
import { RailItem } from './RailItem';

interface Props {
  routes: NavigationState['routes'];
}

/** The place on the rail from which the screen in view was reached. */
function activeNameOf(routes: Props['routes']): string | undefined {
  const shortcut = routes
    .filter((route) => SHORTCUTS.some(({ name }) => name === route.name))
    .pop();
  const tabs = routes.find(({ name }) => name === 'Tabs');
  return shortcut?.name ?? (tabs && (getFocusedRouteNameFromRoute(tabs) ?? 'Home'));
}

export function SideRail({ routes }: Props) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const captureSheet = useCaptureSheet();
  const drafts = useDrafts();
  const activeName = activeNameOf(routes);

  const [home, library, search, settings] = TABS.map((tab) => (
    <RailItem
      key={tab.name}
      destination={tab}
      active={tab.name === activeName}
      onPress={() => openTab({ screen: tab.name })}
    />
  ));

  return (
    <SafeAreaView
      role="navigation"
      aria-label="Main"
      edges={['top', 'bottom', 'left']}
      style={[styles.rail, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={32} />
          <AppText variant="title">Paperkin</AppText>
        </View>
        <Button
          label="Add document"
          icon="add"
          onPress={() => captureSheet.open()}
          style={styles.add}
        />
        {home}
        {library}
        {search}
        <Divider bold style={styles.divider} />
        {SHORTCUTS.map((shortcut) => (
          <RailItem
            key={shortcut.name}
            destination={shortcut}
            active={shortcut.name === activeName}
            count={shortcut.name === 'Inbox' ? drafts.length : 0}
            onPress={() => navigation.navigate(shortcut.name, undefined, { pop: true })}
          />
        ))}
        <View style={styles.foot}>{settings}</View>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  rail: { borderEndWidth: 1 },
  content: { flexGrow: 1, gap: spacing.xxs, width: RAIL_WIDTH, padding: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  add: { marginTop: spacing.lg, marginBottom: spacing.md },
  divider: { marginVertical: spacing.sm },
  foot: { marginTop: 'auto' },
});
