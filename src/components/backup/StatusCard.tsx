import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  children?: ReactNode;
}

export function StatusCard({ icon, tone, title, caption, children }: Props) {
  return (
    <Card contentStyle={styles.content}>
      <View role="status" style={styles.head}>
        <IconTile icon={icon} tone={tone} size={48} round />
        <View style={styles.words}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText color="secondary">{caption}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xxs },
});
