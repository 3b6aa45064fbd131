import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Progress } from '../../types/work';
import { countOf } from '../../utils/format';
import { ProgressCard } from '../common/ProgressCard';

interface IntakeProgressProps {
  progress: Progress;
  onCancel: () => void;
}

export function IntakeProgress({ progress, onCancel }: IntakeProgressProps) {
  const { top } = useSafeAreaInsets();
  const { shadows } = useTheme();
  return (
    <View style={[styles.strip, { top }]}>
      <View style={[styles.card, { boxShadow: shadows.dialog }]}>
        <ProgressCard
          label={`Adding ${countOf(progress.total, 'file')}`}
          progress={progress.total > 1 ? progress : null}
          onCancel={onCancel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 420, borderRadius: radius.card },
});
