import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupNotice } from '../components/backup/BackupNotice';
import { Screen } from '../components/common/Screen';
import { Drawers } from '../components/home/Drawers';
import { FirstDocumentCard } from '../components/home/FirstDocumentCard';
import { FolderGrid } from '../components/home/FolderGrid';
import { HomeShortcuts } from '../components/home/HomeShortcuts';
import { RecentDocuments } from '../components/home/RecentDocuments';
import { UnfiledNotice } from '../components/intake/UnfiledNotice';
import { ExpiringSoon } from '../components/reminders/ExpiringSoon';
import { SyncStatusLine } from '../components/sync/SyncStatusLine';
import { VehicleStrip } from '../components/vehicles/VehicleStrip';
import { useLayout } from '../hooks/useLayout';
import { useLibrary } from '../hooks/useLibrary';
import { useHasShutDrawers } from '../hooks/useLocks';
import { spacing } from '../theme/spacing';
import { filterDocuments } from '../utils/documentLists';
import { countOf } from '../utils/format';

export function HomeScreen() {
  const { isWide, isRoomy } = useLayout();
  const library = useLibrary();
  const documents = useMemo(() => filterDocuments(library.documents), [library]);
  const hasShutDrawers = useHasShutDrawers();
  const isEmpty = documents.length === 0;
  // A shut drawer may hold every document, and then nobody should be asked for a first one.
  const isNew = isEmpty && !hasShutDrawers;

  return (
    <Screen
      title={isWide ? 'Home' : 'Paperkin'}
      pageTitle="Paperkin"
      caption={isEmpty ? undefined : countOf(documents.length, 'document')}
      actions={
        <View style={styles.status}>
          <SyncStatusLine />
        </View>
      }
      width="wide"
    >
      {!isNew && <HomeShortcuts />}
      <UnfiledNotice />
      <View style={[styles.sections, isRoomy && styles.columns]}>
        <View style={[styles.sections, isRoomy && styles.main]}>
          {isNew && <FirstDocumentCard />}
          <ExpiringSoon />
          <Drawers />
          <FolderGrid />
          <VehicleStrip />
        </View>
        {!isNew && (
          <View style={[styles.sections, isRoomy && styles.side]}>
            <BackupNotice />
            {!isEmpty && <RecentDocuments documents={documents} />}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '55%' },
  sections: { gap: spacing.xl },
  columns: { flexDirection: 'row' },
  main: { flex: 5 },
  side: { flex: 3 },
});
