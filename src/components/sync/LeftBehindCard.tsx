import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useLeftBehindCount, useSyncActions } from '../../hooks/useSync';
import { spacing } from '../../theme/spacing';
import { countOf } from '../../utils/format';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function LeftBehindCard() {
  const count = useLeftBehindCount();
  const { keepLeftBehind, removeLeftBehind } = useSyncActions();
  const { attempt, confirm, notify } = useFeedback();
  if (count === 0) return null;
  const documents = countOf(count, 'document');

  async function keep() {
    await keepLeftBehind();
    notify(`${documents} kept as your own`);
  }

  async function remove() {
    const agreed = await confirm({
      title: `Remove ${documents} from this device?`,
      message: 'This skips the Recycle Bin, and cannot be undone.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await removeLeftBehind();
  }

  return (
    <Card padded={false}>
      <ListRow
        icon="copy"
        tone="amber"
        title={`${documents} from someone you no longer share with`}
        caption="Keep copies of your own, and you can edit and sync them."
      />
      <View style={styles.buttons}>
        <ButtonRow
          buttons={[
            { label: 'Remove from here', onPress: () => attempt(remove) },
            { label: 'Keep copies', variant: 'filled', onPress: () => attempt(keep) },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: spacing.md, paddingTop: 0 },
});
