import { useDeadlines, useReminders } from '../../hooks/useReminders';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { countOf } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

const CLOSED_TAB_NOTE =
  'A browser notifies you only while Paperkin is open. Your calendar can do so at any time.';

export function CalendarRow() {
  const { upcoming } = useDeadlines();
  const { addToCalendar } = useReminders();
  const { needsOpenApp } = useNotificationPermission();
  const isEmpty = upcoming.length === 0;

  return (
    <RowGroup label="Calendar" footnote={needsOpenApp ? CLOSED_TAB_NOTE : undefined}>
      <ListRow
        icon="calendar"
        tone="sky"
        title="Add all to calendar"
        caption={
          isEmpty
            ? 'No expiry dates ahead'
            : `${countOf(upcoming.length, 'expiry date')}, with alarms`
        }
        disabled={isEmpty}
        onPress={() => addToCalendar(upcoming)}
      />
    </RowGroup>
  );
}
