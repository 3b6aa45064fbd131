import { StyleSheet, View } from 'react-native';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminders } from '../../hooks/useReminders';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { hasExpiry, isCurrent } from '../../utils/deadlines';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { describeReminder } from './reminderWords';
import { standingOf } from './standingOf';

interface Props {
  document: LibraryDocument;
}

const IN_APP_ONLY = 'Notifications are off, so this reminder shows only inside Paperkin.';

export function ExpiryCard({ document }: Props) {
  const { tones } = useTheme();
  const today = useToday();
  const { status } = useNotificationPermission();
  const { reminderOf, setMuted, addToCalendar } = useReminders();

  if (!hasExpiry(document)) return null;
  if (document.status === 'superseded') {
    return (
      <Banner
        tone="neutral"
        icon="archive"
        title="Renewed"
        message="This copy is kept under Old policies. Its reminder is cancelled."
      />
    );
  }
  if (!isCurrent(document)) return null;

  const { label, term, tone } = standingOf(document, today);
  const reminder = reminderOf(document);
  const hasExpired = document.expiryDate < today;
  const isInAppOnly = reminder.state === 'scheduled' && status !== 'granted';

  return (
    <View role="region" aria-label="Expiry">
      <RowGroup footnote={isInAppOnly ? IN_APP_ONLY : undefined}>
        <View style={[styles.countdown, { backgroundColor: tones[tone].tint }]}>
          <View style={styles.words}>
            <AppText variant="heading" color={tone}>
              {label}
            </AppText>
            <AppText variant="caption">{term}</AppText>
          </View>
          {!hasExpired && (
            <Button
              label="Add to calendar"
              variant="outlined"
              size="small"
              onPress={() => addToCalendar([document])}
            />
          )}
        </View>
        <SwitchRow
          icon="notifications"
          tone="amber"
          title="Reminder"
          caption={describeReminder(reminder, today)}
          value={reminder.state !== 'cancelled'}
          onValueChange={(isOn) => setMuted(document, !isOn)}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  words: { flexShrink: 1 },
});
