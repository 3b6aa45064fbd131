import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { CalendarRow } from '../components/reminders/CalendarRow';
import { LeadCard } from '../components/reminders/LeadCard';
import { LEADS } from '../components/reminders/leads';
import { NextReminders } from '../components/reminders/NextReminders';
import { PermissionBanner } from '../components/reminders/PermissionBanner';

export function RemindersScreen() {
  return (
    <Screen title="Reminders" caption="At 9 am, before a document expires" width="wide">
      <PermissionBanner />
      <TwoPane
        primary={LEADS.map((lead) => (
          <LeadCard key={lead.setting} lead={lead} />
        ))}
        secondary={
          <>
            <NextReminders />
            <ShutDrawersNotice />
            <CalendarRow />
          </>
        }
      />
    </Screen>
  );
}
