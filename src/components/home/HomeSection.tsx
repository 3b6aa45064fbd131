import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { SectionHeader } from '../common/SectionHeader';

interface Props extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

export function HomeSection({ children, ...header }: Props) {
  return (
    <View role="region" aria-label={header.title} style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
