import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDocumentCounts } from '../../hooks/useDocumentCounts';
import { useLibrary } from '../../hooks/useLibrary';
import { spacing } from '../../theme/spacing';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { folderLook } from '../documents/folderLook';
import { Grid } from './Grid';
import { HomeSection } from './HomeSection';

interface Props {
  columns: number;
}

export function FolderGrid({ columns }: Props) {
  const navigation = useNavigation();
  const { folders } = useLibrary();
  const countIn = useDocumentCounts('folderId');

  return (
    <HomeSection
      title="Folders"
      action={{
        label: 'Manage',
        accessibilityLabel: 'Manage folders',
        onPress: () => navigation.navigate('Folders'),
      }}
    >
      <Grid columns={columns}>
        {folders.map(({ id, name }) => (
          <Card
            key={id}
            label={`${name}, ${countOf(countIn(id), 'document')}`}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Library', params: { folderId: id } })
            }
            style={styles.card}
            contentStyle={styles.tile}
          >
            <View style={styles.top}>
              <IconTile {...folderLook(id)} size={32} />
              {countIn(id) > 0 && (
                <AppText variant="label" color="secondary">
                  {countIn(id)}
                </AppText>
              )}
            </View>
            <AppText variant="label" numberOfLines={2}>
              {name}
            </AppText>
          </Card>
        ))}
      </Grid>
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tile: { gap: spacing.sm, paddingEnd: spacing.xs },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingEnd: spacing.sm,
  },
});
