import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFamily, useSyncStatus } from '../../hooks/useSync';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { describeBacklog, PHASE_LOOKS } from './syncWords';

export function SyncStatusLine() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const family = useFamily();
  const { phase } = status;
  const { title, icon, tone } = PHASE_LOOKS[phase];
  const words = [
    title,
    (phase === 'syncing' || phase === 'waiting') && describeBacklog(status),
    phase === 'synced' && !family?.recovery && 'No recovery code yet',
  ];

  return (
    <Touchable
      borderRadius={radius.sm}
      accessibilityHint="Opens sync and family sharing"
      onPress={() => navigation.navigate('Sync')}
      style={styles.line}
    >
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="captionStrong" color={tone} style={styles.words}>
        {words.filter(Boolean).join(' · ')}
      </AppText>
      <Icon name="chevron-forward" size={14} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes only one line's room.
  line: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    marginVertical: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  words: { flexShrink: 1 },
});
