import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { LongList } from '../components/common/LongList';
import { Screen } from '../components/common/Screen';
import { InboxActions } from '../components/inbox/InboxActions';
import { InboxRow } from '../components/inbox/InboxRow';
import { InboxStatus } from '../components/inbox/InboxStatus';
import { useCaptureSheet } from '../hooks/useCaptureSheet';
import { useInbox } from '../hooks/useInbox';
import { spacing } from '../theme/spacing';
import { countOf } from '../utils/format';

export function InboxScreen() {
  const inbox = useInbox();
  const captureSheet = useCaptureSheet();
  // In the order of picking, which is the order of pages when they are joined.
  const [picked, setPicked] = useState<string[] | null>(null);
  const { items } = inbox;

  const handlePick = useCallback(
    (draftId: string) =>
      setPicked(
        (ids) =>
          ids && (ids.includes(draftId) ? ids.filter((id) => id !== draftId) : [...ids, draftId]),
      ),
    [],
  );

  if (items.length === 0) {
    return (
      <Screen title="Inbox">
        <EmptyState
          icon="file-tray-outline"
          title="Everything is filed"
          message="Add a whole pile of files at once, and they wait here while they are read and named."
          action={{ label: 'Add documents', onPress: () => captureSheet.open() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Inbox"
      caption={`${countOf(items.length, 'document')} to file`}
      scroll={false}
      actions={
        <Button
          label={picked ? 'Done' : 'Select'}
          variant="text"
          onPress={() => setPicked(picked ? null : [])}
        />
      }
      footer={<InboxActions inbox={inbox} picked={picked} onUsePicked={() => setPicked(null)} />}
    >
      <LongList
        data={items}
        extraData={picked}
        keyExtractor={({ draft }) => draft.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<InboxStatus inbox={inbox} />}
        renderItem={({ item: { draft, filing, concern } }) => (
          <InboxRow
            draft={draft}
            filing={filing}
            concern={concern}
            isPileRead={inbox.unreadCount === 0}
            selected={picked?.includes(draft.id)}
            onPress={picked ? handlePick : inbox.open}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.lg },
});
