import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { ModalPanel } from './ModalPanel';

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** Buttons, with the one that goes ahead last. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({ visible, onClose, title, message, actions, children }: Props) {
  if (!visible) return null;
  return (
    <ModalPanel label={title} maxWidth={380} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText variant="heading" heading={2}>
          {title}
        </AppText>
        {message ? <AppText color="secondary">{message}</AppText> : null}
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: 0,
  },
});
