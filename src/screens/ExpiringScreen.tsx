import { useMemo, useState } from 'react';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { CalendarRow } from '../components/reminders/CalendarRow';
import { DeadlineGroup } from '../components/reminders/DeadlineGroup';
import { LeadSummary } from '../components/reminders/LeadSummary';
import { PermissionBanner } from '../components/reminders/PermissionBanner';
import { YearStrip } from '../components/reminders/YearStrip';
import { useCaptureSheet } from '../hooks/useCaptureSheet';
import { useDeadlines } from '../hooks/useReminders';
import { useToday } from '../hooks/useToday';
import { yearAhead } from '../utils/deadlines';

const SIDE_WIDTH = 280;

export function ExpiringScreen() {
  const captureSheet = useCaptureSheet();
  const today = useToday();
  const { groups, upcoming, muted } = useDeadlines();
  const months = useMemo(() => yearAhead(upcoming, today), [upcoming, today]);
  const [monthId, setMonthId] = useState<string | null>(null);
  const month = months.find(({ id }) => id === monthId);

  const list = month ? (
    <>
      <DeadlineGroup key={month.id} title={month.name} documents={month.documents} />
      <Button variant="outlined" label="Show all that is due" onPress={() => setMonthId(null)} />
    </>
  ) : (
    <>
      {groups.map(({ id, title, documents }) => (
        <DeadlineGroup key={id} title={title} documents={documents} />
      ))}
      {groups.length === 0 && <DeadlineGroup title="Within 90 days" documents={[]} />}
      {muted.length > 0 && (
        <DeadlineGroup
          title="Reminder off"
          documents={muted}
          footnote="Open one to turn its reminder back on."
        />
      )}
    </>
  );

  return (
    <Screen title="Expiring" width="wide">
      <PermissionBanner />
      <ShutDrawersNotice />
      {groups.length + upcoming.length + muted.length === 0 ? (
        <EmptyState
          icon="alarm-outline"
          title="No expiry dates yet"
          message="Add a policy, passport or licence. Paperkin reads its date and reminds you in good time."
          action={{ label: 'Add a document', icon: 'add', onPress: () => captureSheet.open() }}
        />
      ) : (
        <>
          <YearStrip months={months} selectedId={monthId} onSelect={setMonthId} />
          <TwoPane
            primary={list}
            secondaryWidth={SIDE_WIDTH}
            secondary={
              <>
                <LeadSummary />
                <CalendarRow />
              </>
            }
          />
        </>
      )}
    </Screen>
  );
}
