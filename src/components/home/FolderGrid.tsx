import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { useDocumentCounts } from '../../hooks/useDocumentCounts';
import { useLibrary } from '../../hooks/useLibrary';
import { FolderTile } from './FolderTile';
import { Grid } from './Grid';
import { HomeSection } from './HomeSection';

const THREE_COLUMNS_FROM = 360;

export function FolderGrid() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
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
      <Grid columns={width / fontScale >= THREE_COLUMNS_FROM ? 3 : 2}>
        {folders.map((folder) => (
          <FolderTile
            key={folder.id}
            folder={folder}
            count={countIn(folder.id)}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Library', params: { folderId: folder.id } })
            }
          />
        ))}
      </Grid>
    </HomeSection>
  );
}
