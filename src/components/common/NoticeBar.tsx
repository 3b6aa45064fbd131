import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TARGET, RAIL_WIDTH, spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';
import type { NoticeOptions } from '../../types/feedback';
import { TopLayer } from './TopLayer';

export interface Notice extends NoticeOptions {
  message: string;
  isError?: boolean;
}

interface Props extends Notice {
  onDismiss: () => void;
}

export function NoticeBar({ message, action, isError = false, durationMs, onDismiss }: Props) {
  const bottom = useBottomClearance();
  const { isWide } = useLayout();
  return (
    <TopLayer>
      <Snackbar
        visible
        role={isError ? 'alert' : 'status'}
        duration={durationMs ?? (isError ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT)}
        action={action && { ...action, labelStyle: typography.label, contentStyle: styles.action }}
        icon="close"
        iconAccessibilityLabel="Dismiss"
        onIconPress={isError ? onDismiss : undefined}
        onDismiss={onDismiss}
        wrapperStyle={[styles.wrapper, isWide && styles.besideRail, { bottom }]}
        style={styles.bar}
      >
        {message}
      </Snackbar>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: 560, paddingHorizontal: spacing.sm },
  besideRail: { transform: [{ translateX: RAIL_WIDTH / 2 }] },
  bar: { marginBottom: spacing.md },
  action: { minHeight: MIN_TARGET },
});
