import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { CopyOutcome } from '../../types/export';
import { countOf, formatBytes } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

export function CopyResult({ outcome }: { outcome: CopyOutcome }) {
  if ('smallestBytes' in outcome) {
    const [smallest, limit] = [outcome.smallestBytes, outcome.maxBytes].map(formatBytes);
    const reached = smallest === limit ? countOf(outcome.smallestBytes, 'byte') : smallest;
    return (
      <Banner
        tone="warning"
        title={`Cannot fit under ${limit}`}
        message={`The smallest readable copy is ${reached}. Choose fewer pages, crop them closer, or allow a larger size.`}
      />
    );
  }

  const { file, summary, warnings } = outcome;
  return (
    <>
      <Card>
        <View role="status" aria-label="Finished copy" style={styles.result}>
          <IconTile icon="checkmark" tone="success" size={48} round />
          <View style={styles.words}>
            <AppText variant="heading" color="success">
              {formatBytes(file.byteSize)}
            </AppText>
            <AppText>{summary}</AppText>
            <AppText variant="caption" color="secondary">
              {file.name}
            </AppText>
          </View>
        </View>
      </Card>
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xxs },
});
