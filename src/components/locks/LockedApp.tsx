import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useAppUnlock } from '../../hooks/useLocks';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';

const PLAIN_TITLE = { formatter: () => 'Paperkin' };

export function LockedApp() {
  const { colors } = useTheme();
  const { unlock, error } = useAppUnlock();

  const askAtOnce = useEffectEvent(unlock);
  useEffect(() => {
    if (AppState.currentState !== 'background') askAtOnce();
  }, []);

  // The container is here for the browser's page title, which would stay as the last screen's.
  return (
    <NavigationContainer documentTitle={PLAIN_TITLE}>
      <View role="main" style={[styles.page, { backgroundColor: colors.page }]}>
        <EmptyState
          icon="lock-closed-outline"
          title="Paperkin is locked"
          message="Your documents stay hidden until you unlock it."
          action={{ label: 'Unlock', onPress: unlock }}
        >
          {error !== null && <Banner tone="danger" message={error} />}
        </EmptyState>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
