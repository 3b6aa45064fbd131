import { StyleSheet, View } from 'react-native';

import { BinCard } from '../components/bin/BinCard';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DocumentList } from '../components/documents/DocumentList';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { useBinActions, useBinContents } from '../hooks/useBin';
import { spacing } from '../theme/spacing';
import type { ScreenProps } from '../types/navigation';
import { BIN_DAYS } from '../utils/bin';

const RULE = `What you delete waits here for ${BIN_DAYS} days, and is then erased.`;

export function RecycleBinScreen({ navigation }: ScreenProps<'RecycleBin'>) {
  const documents = useBinContents();
  const { deleteForever } = useBinActions();

  if (documents.length === 0) {
    return (
      <Screen title="Recycle Bin">
        <ShutDrawersNotice />
        <EmptyState icon="trash-outline" title="The bin is empty" message={RULE} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Recycle Bin"
      scroll={false}
      actions={
        <Button
          label="Empty bin"
          variant="grey"
          size="small"
          onPress={() => deleteForever(documents)}
        />
      }
    >
      <DocumentList
        data={documents}
        ListHeaderComponent={
          <View style={styles.notes}>
            <ShutDrawersNotice />
            <AppText color="secondary">{RULE}</AppText>
          </View>
        }
        renderItem={({ item }) => (
          <BinCard
            document={item}
            onOpen={() => navigation.navigate('Document', { documentId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingVertical: spacing.lg },
});
