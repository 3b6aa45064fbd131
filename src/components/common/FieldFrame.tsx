import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  label: string;
  note?: string | null;
  noteId?: string;
  problem?: 'danger' | 'warning';
  children: ReactNode;
}

/** A field's label above it, and its hint or problem below. */
export function FieldFrame({ label, note, noteId, problem, children }: Props) {
  return (
    <View style={styles.frame}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      {children}
      {note ? (
        <View style={styles.note}>
          {problem && <Icon name="alert-circle" size={15} color={problem} />}
          <AppText
            id={noteId}
            role={problem === 'danger' ? 'alert' : undefined}
            variant="caption"
            color={problem ?? 'secondary'}
            style={styles.noteText}
          >
            {note}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  note: { flexDirection: 'row', gap: spacing.xs },
  noteText: { flex: 1 },
});
