import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPanel } from './ModalPanel';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  leading?: ReactNode;
}

interface Props extends SheetProps {
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  scroll?: boolean;
  /** Off for rows, which bring their own padding. */
  padded?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  onClose,
  title,
  caption,
  leading,
  footer,
  scroll = true,
  padded = true,
  children,
}: Props) {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const inset = padded ? styles.padded : styles.rows;

  if (!visible) return null;
  return (
    <ModalPanel
      label={title}
      docked={!isWide}
      maxWidth={isWide ? 480 : 640}
      onClose={onClose}
      onPressOutside={onClose}
    >
      <View style={[styles.header, { borderColor: colors.divider }]}>
        {leading}
        <View style={styles.words}>
          <AppText variant={leading ? 'rowTitle' : 'heading'} heading={2} numberOfLines={3}>
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
      </View>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={inset}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.still, inset]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, inset, { borderColor: colors.divider }]}>{footer}</View>
      ) : null}
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    borderBottomWidth: 1,
  },
  words: { flex: 1, gap: spacing.xxs },
  padded: { gap: spacing.md, padding: spacing.lg },
  rows: { padding: spacing.xs },
  still: { flexShrink: 1 },
  footer: { borderTopWidth: 1 },
});
