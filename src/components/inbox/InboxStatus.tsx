import { StyleSheet, View } from 'react-native';

import type { Inbox } from '../../hooks/useInbox';
import { spacing } from '../../theme/spacing';
import { countOf } from '../../utils/format';
import { Banner } from '../common/Banner';
import { ProgressCard } from '../common/ProgressCard';
import { PilePeople } from './PilePeople';

interface Props {
  inbox: Inbox;
}

export function InboxStatus({ inbox }: Props) {
  const { items, people, unreadCount, failedCount } = inbox;
  const progress = { done: items.length - unreadCount, total: items.length };

  return (
    <View style={styles.status}>
      {unreadCount > 0 && (
        <ProgressCard
          label="Reading"
          caption={`${progress.done} of ${progress.total}. This carries on while you use the app.`}
          progress={progress}
          onCancel={inbox.stopReading}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="warning"
          message={`${countOf(failedCount, 'document was', 'documents were')} not read.`}
          action={{ label: 'Read again', onPress: inbox.readAgain }}
        />
      )}
      {people.length > 0 && <PilePeople inbox={inbox} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, marginBottom: spacing.sm },
});
