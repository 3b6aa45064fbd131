import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import type { ToolLook } from './tools';

interface Props extends ToolLook {
  onPress: () => void;
}

export function ToolCard({ title, purpose, icon, tone, onPress }: Props) {
  return (
    <Card onPress={onPress} contentStyle={styles.content}>
      <IconTile icon={icon} tone={tone} size={56} round />
      <View style={styles.words}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText color="secondary">{purpose}</AppText>
      </View>
      <Icon name="chevron-forward" color="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  words: { flex: 1, gap: spacing.xxs },
});
