import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { useFamily, useLeftBehindCount, useSyncStatus } from '../../hooks/useSync';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { awaitsChoice, describeBacklog, PHASE_LOOKS } from './syncWords';

/** What is still to travel, or else the first thing that waits for the user. */
function useDetail(): string {
  const status = useSyncStatus();
  const family = useFamily();
  const leftBehindCount = useLeftBehindCount();
  const { documents } = useLibrary();

  if (status.phase === 'syncing' || status.phase === 'waiting') return describeBacklog(status);
  if (status.phase !== 'synced') return '';
  if (!family?.recovery) return 'No recovery code yet';
  if (documents.some(awaitsChoice)) return 'A conflict to compare';
  return leftBehindCount > 0 ? 'Copies to keep' : '';
}

export function SyncStatusLine() {
  const navigation = useNavigation();
  const { title, icon, tone } = PHASE_LOOKS[useSyncStatus().phase];
  const detail = useDetail();

  return (
    <Touchable
      borderRadius={radius.sm}
      accessibilityHint="Opens sync and family sharing"
      onPress={() => navigation.navigate('Sync')}
      style={styles.line}
    >
      <Icon name={icon} size={16} color={tone} />
      <View style={styles.words}>
        <AppText variant="captionStrong" color={tone}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={14} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    paddingHorizontal: spacing.xs,
  },
  words: { flexShrink: 1 },
});
