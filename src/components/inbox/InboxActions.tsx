import { StyleSheet, View } from 'react-native';

import type { Inbox } from '../../hooks/useInbox';
import { spacing } from '../../theme/spacing';
import { countOf } from '../../utils/format';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  inbox: Inbox;
  /** `null` unless the user is selecting. */
  picked: string[] | null;
  onUsePicked: () => void;
}

export function InboxActions({ inbox, picked, onUsePicked }: Props) {
  const { saving, sureCount, items } = inbox;

  if (picked) {
    const withPicked = (act: (draftIds: string[]) => void) => () => {
      act(picked);
      onUsePicked();
    };
    return (
      <View style={styles.row}>
        <Button
          label="Discard"
          variant="outlined"
          disabled={picked.length === 0}
          style={styles.half}
          onPress={withPicked(inbox.discard)}
        />
        <Button
          label="Join as one"
          icon="link-outline"
          disabled={picked.length < 2}
          style={styles.half}
          onPress={withPicked(inbox.join)}
        />
      </View>
    );
  }
  if (saving.busy)
    return <ProgressCard label="Saving" progress={saving.progress} onCancel={saving.cancel} />;

  if (inbox.people.length > 0) {
    return (
      <Button
        label="Confirm people"
        icon="people-outline"
        size="large"
        onPress={inbox.confirmPeople}
      />
    );
  }

  const next = items.find(({ reading }) => reading.settled);
  const variant = inbox.unreadCount > 0 ? 'grey' : 'filled';
  return (
    <>
      {saving.error !== null && (
        <Banner tone="danger" title="Not all were saved" message={saving.error} />
      )}
      {sureCount > 0 ? (
        <Button
          label={`Save ${countOf(sureCount, 'ready document')}`}
          icon="checkmark-done"
          variant={variant}
          size="large"
          onPress={inbox.saveSure}
        />
      ) : (
        <Button
          label="Review one by one"
          variant={variant}
          size="large"
          disabled={!next}
          onPress={() => next && inbox.open(next.draft.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
