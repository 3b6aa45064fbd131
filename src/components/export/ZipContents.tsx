import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { groupBy } from '../../utils/collections';
import { splitPath } from '../../utils/fileNames';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

const SHOWN_FILES = 40;

export function ZipContents({ paths }: { paths: string[] }) {
  const folders = groupBy(paths.slice(0, SHOWN_FILES).map(splitPath), ([folder]) => folder);

  return (
    <Card contentStyle={styles.folders}>
      {[...folders].map(([folder, files]) => (
        <View key={folder} style={styles.folder}>
          <View style={styles.line}>
            <Icon name="folder" color="accent" />
            <AppText variant="label" style={styles.name}>
              {folder.replace('/', ' / ')}
            </AppText>
          </View>
          {files.map(([, name]) => (
            <View key={name} style={[styles.line, styles.file]}>
              <Icon name="document-text-outline" color="secondary" />
              <AppText style={styles.name}>{name}</AppText>
            </View>
          ))}
        </View>
      ))}
      {paths.length > SHOWN_FILES && (
        <AppText color="secondary">and {countOf(paths.length - SHOWN_FILES, 'more file')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  folders: { gap: spacing.lg, padding: spacing.lg },
  folder: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  file: { paddingStart: spacing.xl },
  name: { flex: 1 },
});
