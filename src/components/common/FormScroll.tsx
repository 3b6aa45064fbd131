import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';

interface Props extends ScrollViewProps {
  padded?: boolean;
  ref?: Ref<ScrollView>;
}

/** A scrolling column whose buttons take the first tap while the keyboard is open. */
export function FormScroll({ padded = true, contentContainerStyle, ...rest }: Props) {
  const { gutter } = useLayout();
  return (
    <ScrollView
      // Lets a keyboard scroll a page that has no controls.
      tabIndex={Platform.select({ web: 0 })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        padded && [styles.padded, { paddingHorizontal: gutter }],
        contentContainerStyle,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  padded: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
});
