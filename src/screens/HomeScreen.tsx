import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupNotice } from '../components/backup/BackupNotice';
import { Screen } from '../components/common/Screen';
import { AddButton } from '../components/documents/AddButton';
import { Drawers } from '../components/home/Drawers';
import { FirstDocumentCard } from '../components/home/FirstDocumentCard';
import { FolderGrid } from '../components/home/FolderGrid';
import { RecentDocuments } from '../components/home/RecentDocuments';
import { SearchShortcut } from '../components/home/SearchShortcut';
import { UnfiledNotice } from '../components/intake/UnfiledNotice';
import { ExpiringSoon } from '../components/reminders/ExpiringSoon';
import { SyncStatusLine } from '../components/sync/SyncStatusLine';
import { VehicleStrip } from '../components/vehicles/VehicleStrip';
import { useLayout } from '../hooks/useLayout';
import { useLibrary } from '../hooks/useLibrary';
import { spacing } from '../theme/spacing';
import { filterDocuments } from '../utils/documentLists';
import { countOf } from '../utils/format';

const SMALL_PHONE = 360;
const TWO_COLUMNS_FROM = 1100;

export function HomeScreen() {
  const { isWide, width } = useLayout();
  const library = useLibrary();
  const documents = useMemo(() => filterDocuments(library.documents), [library]);
  const isEmpty = documents.length === 0;
  const twoColumns = width >= TWO_COLUMNS_FROM;

  return (
    <Screen
      title={isWide ? 'Home' : 'Paperkin'}
      pageTitle="Paperkin"
      caption={
        isEmpty
          ? 'Your family’s papers, in order'
          : `${countOf(documents.length, 'document')} on file`
      }
      actions={!isWide && !isEmpty && <AddButton />}
      width="wide"
    >
      <SyncStatusLine />
      {!isEmpty && <SearchShortcut />}
      <UnfiledNotice />
      <View style={[styles.sections, twoColumns && styles.columns]}>
        <View style={[styles.sections, twoColumns && styles.main]}>
          {/* A shut drawer may hold every document, so its owner is not asked for a first one. */}
          {isEmpty && !library.people.some(({ concealed }) => concealed) && <FirstDocumentCard />}
          <ExpiringSoon />
          <Drawers columns={3} />
          <FolderGrid columns={width < SMALL_PHONE ? 2 : 3} />
          <VehicleStrip />
        </View>
        {!isEmpty && (
          <View style={[styles.sections, twoColumns && styles.side]}>
            <RecentDocuments documents={documents} />
            <BackupNotice />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  columns: { flexDirection: 'row' },
  main: { flex: 5 },
  side: { flex: 3 },
});
