import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';

interface Props {
  primary: ReactNode;
  secondary: ReactNode;
  /** A pane with no width takes what is left. */
  primaryWidth?: number;
  secondaryWidth?: number;
  /** What a narrow window shows: both panes one above the other, or the first alone. */
  compact?: 'stack' | 'primary';
}

export function TwoPane({
  primary,
  secondary,
  primaryWidth,
  secondaryWidth,
  compact = 'stack',
}: Props) {
  const { isWide } = useLayout();
  const showsBoth = isWide || compact === 'stack';
  const sized = (width?: number) => isWide && (width === undefined ? styles.rest : { width });

  return (
    <View style={[styles.panes, isWide && styles.sideBySide]}>
      <View style={[styles.pane, showsBoth ? sized(primaryWidth) : styles.rest]}>{primary}</View>
      {showsBoth && <View style={[styles.pane, sized(secondaryWidth)]}>{secondary}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, flexShrink: 1, gap: spacing.lg },
  sideBySide: { flexDirection: 'row', gap: spacing.xl },
  pane: { gap: spacing.lg },
  rest: { flex: 1 },
});
