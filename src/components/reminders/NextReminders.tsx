import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { useDeadlines, useReminders } from '../../hooks/useReminders';
import { useToday } from '../../hooks/useToday';
import { compareDates } from '../../utils/deadlines';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { deadlineIcon } from './deadlineIcon';
import { describeReminder, subjectOf } from './reminderWords';

const TITLE = 'Your reminders';
const SENT_SHOWN = 2;
const WAITING_SHOWN = 5;

/** The latest reminders and the next ones, so that a change of lead shows what it does. */
export function NextReminders() {
  const navigation = useNavigation();
  const library = useLibrary();
  const today = useToday();
  const { reminderOf } = useReminders();
  const all = useDeadlines()
    .upcoming.map(reminderOf)
    .sort((one, other) => compareDates(one.date, other.date));
  const shown = [
    ...all.filter(({ state }) => state === 'delivered').slice(-SENT_SHOWN),
    ...all.filter(({ state }) => state === 'scheduled').slice(0, WAITING_SHOWN),
  ];

  return (
    <View role="region" aria-label={TITLE}>
      <RowGroup
        label={TITLE}
        footnote={all.length > shown.length ? `And ${all.length - shown.length} more.` : undefined}
      >
        {shown.map((reminder) => {
          const { document, state } = reminder;
          return (
            <ListRow
              key={document.id}
              icon={deadlineIcon(document)}
              tone={state === 'delivered' ? 'neutral' : 'accent'}
              title={[document.docType || document.displayName, subjectOf(document, library)]
                .filter(Boolean)
                .join(' – ')}
              caption={describeReminder(reminder, today)}
              onPress={() => navigation.navigate('Document', { documentId: document.id })}
            />
          );
        })}
        {shown.length === 0 && (
          <ListRow
            icon="notifications"
            tone="neutral"
            title="None ahead"
            caption="Add a document with an expiry date, and its reminder sets itself."
          />
        )}
      </RowGroup>
    </View>
  );
}
