import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Progress } from '../../types/work';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Props {
  label: string;
  caption?: string;
  /** Without it the bar sweeps to and fro. */
  progress?: Progress | null;
  onCancel?: () => void;
}

export function ProgressCard({ label, caption, progress, onCancel }: Props) {
  const share = progress?.total ? Math.min(progress.done / progress.total, 1) : 0;
  return (
    <Card
      trailing={
        onCancel && <Button label="Cancel" variant="text" size="small" onPress={onCancel} />
      }
      contentStyle={styles.content}
    >
      <AppText variant="label" aria-live="polite">
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          indeterminate={share === 0}
          progress={share}
          style={styles.bar}
        />
      </View>
      {caption ? (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  bar: { height: 6, borderRadius: radius.full },
});
