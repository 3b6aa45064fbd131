import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { EmptyState } from '../common/EmptyState';

export function DropOverlay() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}>
      <View style={[styles.target, { backgroundColor: colors.card, borderColor: colors.accent }]}>
        <EmptyState
          icon="download-outline"
          title="Drop to add"
          message="PDFs, photos or a whole folder. They are read on this device."
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { padding: spacing.xxl, pointerEvents: 'none' },
  target: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.xl,
  },
});
