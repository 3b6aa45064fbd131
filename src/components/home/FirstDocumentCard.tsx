import { StyleSheet, View } from 'react-native';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PaperFan } from './PaperFan';

export function FirstDocumentCard() {
  const captureSheet = useCaptureSheet();
  const { isWide } = useLayout();

  return (
    <Card contentStyle={styles.content}>
      <PaperFan />
      <View style={styles.words}>
        <AppText variant="title" heading={2} align="center">
          Add your first document
        </AppText>
        <AppText color="secondary" align="center">
          {isWide
            ? 'Drop a PDF or a photo anywhere on this window.'
            : 'Start with an ID card or a policy.'}{' '}
          Paperkin reads it on this device, names it and files it.
        </AppText>
      </View>
      <Button label="Scan or choose a file" icon="scan" onPress={() => captureSheet.open()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  words: { width: '100%', maxWidth: 380, gap: spacing.sm },
});
