import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import type { Folder } from '../../types/library';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { folderLook } from '../documents/folderLook';

interface Props {
  folder: Folder;
  count: number;
  onPress: () => void;
}

export function FolderTile({ folder, count, onPress }: Props) {
  const { isWide } = useLayout();
  const name = (
    <AppText variant="label" numberOfLines={2} style={isWide ? styles.beside : styles.under}>
      {folder.name}
    </AppText>
  );

  return (
    <Card
      label={`${folder.name}, ${countOf(count, 'document')}`}
      onPress={onPress}
      style={styles.card}
      contentStyle={isWide && styles.centred}
    >
      <View style={styles.top}>
        <IconTile {...folderLook(folder.id)} size={isWide ? 40 : 32} />
        {isWide && name}
        {count > 0 && <AppText color="secondary">{count}</AppText>}
      </View>
      {!isWide && name}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  beside: { flex: 1 },
  under: { marginTop: spacing.sm, marginEnd: -spacing.sm },
});
