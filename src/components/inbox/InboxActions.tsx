import { StyleSheet, View } from 'react-native';

import type { Inbox } from '../../hooks/useInbox';
import { useJustAppeared } from '../../hooks/useJustAppeared';
import { spacing } from '../../theme/spacing';
import type { Action } from '../../types/feedback';
import { countOf } from '../../utils/format';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  inbox: Inbox;
  /** `null` unless the user is selecting. */
  picked: string[] | null;
  onUsePicked: () => void;
}

function nextStepOf({
  people,
  sureCount,
  items,
  confirmPeople,
  saveSure,
  open,
}: Inbox): Action & { icon: IconName } {
  if (people.length > 0)
    return { label: 'Confirm people', icon: 'people-outline', onPress: confirmPeople };
  if (sureCount > 0) {
    const label = `Save ${countOf(sureCount, 'ready document')}`;
    return { label, icon: 'checkmark-done', onPress: saveSure };
  }
  const next = items.find(({ reading }) => reading.settled);
  return {
    label: 'Review one by one',
    icon: 'reader-outline',
    onPress: () => next && open(next.draft.id),
  };
}

export function InboxActions({ inbox, picked, onUsePicked }: Props) {
  const { saving, unreadCount, items } = inbox;
  const step = nextStepOf(inbox);
  const isUnseen = useJustAppeared(step.icon);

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

  return (
    <>
      {saving.error !== null && (
        <Banner tone="danger" title="Not all were saved" message={saving.error} />
      )}
      <Button
        {...step}
        variant={unreadCount > 0 ? 'grey' : 'filled'}
        size="large"
        disabled={isUnseen || unreadCount === items.length}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
