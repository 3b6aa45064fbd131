import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useSyncActions, useSyncStatus } from '../../hooks/useSync';
import { spacing } from '../../theme/spacing';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PHASE_LOOKS } from './syncWords';

export function SyncOffer() {
  const navigation = useNavigation();
  const { phase } = useSyncStatus();
  const { start } = useSyncActions();
  const { attempt } = useFeedback();
  if (phase === 'unavailable') return null;

  const isOff = phase === 'off';
  const openSync = () => navigation.navigate('Sync');
  const openJoin = (mode: 'join' | 'recover') => () => navigation.navigate('Join', { mode });

  return (
    <Card padded={false}>
      <ListRow
        icon="cloud"
        tone="indigo"
        title="Sync and family sharing"
        caption={
          isOff ? 'Optional, and encrypted so that we cannot read it' : PHASE_LOOKS[phase].title
        }
        onPress={isOff ? undefined : openSync}
      />
      {isOff && (
        <View style={styles.buttons}>
          <ButtonRow
            buttons={[
              { label: 'Start syncing', onPress: () => attempt(() => start().then(openSync)) },
              { label: 'Join', onPress: openJoin('join') },
              { label: 'Recover', onPress: openJoin('recover') },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { padding: spacing.md, paddingTop: 0 },
});
