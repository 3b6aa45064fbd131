import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { idsOf } from '../../utils/documentLists';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { MoveSheet } from './MoveSheet';

interface Props {
  all: LibraryDocument[];
  chosen: LibraryDocument[];
  onChoose: (documents: LibraryDocument[]) => void;
  onDone: () => void;
}

export function SelectionBar({ all, chosen, onChoose, onDone }: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { moveToBin } = useDocumentActions(onDone);
  const [moving, setMoving] = useState(false);
  const own = chosen.filter(({ editable }) => editable);
  const hasAll = chosen.length === all.length;

  return (
    <Card style={[styles.bar, { borderColor: colors.accent }]} contentStyle={styles.content}>
      <View style={styles.summary}>
        <AppText role="status" variant="label" style={styles.count}>
          {chosen.length} selected
        </AppText>
        <Button
          label={hasAll ? 'Select none' : 'Select all'}
          variant="text"
          size="small"
          onPress={() => onChoose(hasAll ? [] : all)}
        />
        <Button label="Done" variant="text" size="small" onPress={onDone} />
      </View>
      {own.length < chosen.length && (
        <AppText variant="caption" color="secondary">
          Another family member added {chosen.length - own.length} of these. You can move or delete
          only your own.
        </AppText>
      )}
      <ButtonRow
        buttons={[
          {
            label: 'Move',
            icon: 'folder-open-outline',
            disabled: own.length === 0,
            onPress: () => setMoving(true),
          },
          {
            label: 'Export',
            icon: 'download-outline',
            disabled: chosen.length === 0,
            onPress: () => navigation.navigate('Export', { documentIds: idsOf(chosen).join() }),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            variant: 'dangerTint',
            disabled: own.length === 0,
            onPress: () => moveToBin(own),
          },
        ]}
      />
      {moving && <MoveSheet documents={own} onMoved={onDone} onClose={() => setMoving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.sm, marginBottom: spacing.xl },
  content: { gap: spacing.xs, paddingTop: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  count: { flex: 1 },
});
