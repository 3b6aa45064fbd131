import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/common/Button';
import { ButtonRow } from '../components/common/ButtonRow';
import { Permissions } from '../components/onboarding/Permissions';
import { Welcome } from '../components/onboarding/Welcome';
import { SyncOffer } from '../components/sync/SyncOffer';
import { useLayout } from '../hooks/useLayout';
import { useChangeSettings } from '../hooks/useSettings';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/spacing';
import type { ScreenProps } from '../types/navigation';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const changeSettings = useChangeSettings();

  const buttons = (
    <View style={styles.buttons}>
      <ButtonRow
        buttons={[
          {
            label: 'Restore a backup',
            variant: 'text',
            onPress: () => navigation.navigate('Restore'),
          },
          {
            label: 'Privacy statement',
            variant: 'text',
            onPress: () => navigation.navigate('Privacy'),
          },
        ]}
      />
      <Button
        label="Get started"
        size="large"
        onPress={() => changeSettings({ onboarded: true })}
      />
    </View>
  );

  return (
    <SafeAreaView role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      <ScrollView contentContainerStyle={[styles.content, isWide && styles.sideBySide]}>
        <View style={styles.column}>
          <Welcome />
        </View>
        <View style={styles.column}>
          <Permissions />
          <SyncOffer />
          {isWide && buttons}
        </View>
      </ScrollView>
      {!isWide && (
        <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}>
          <View style={styles.column}>{buttons}</View>
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  sideBySide: { flexDirection: 'row', gap: spacing.xxxl },
  column: { width: '100%', maxWidth: 410, gap: spacing.md },
  footer: { alignItems: 'center', padding: spacing.lg, paddingTop: spacing.xs, borderTopWidth: 1 },
  buttons: { gap: spacing.xs },
});
