import Constants from 'expo-constants';

import { AppText } from '../components/common/AppText';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { NamingHelperRow } from '../components/filing/NamingHelperRow';
import { describeLead } from '../components/reminders/reminderWords';
import { Disclaimer } from '../components/settings/Disclaimer';
import { LibraryRows } from '../components/settings/LibraryRows';
import { LinkRow } from '../components/settings/LinkRow';
import { SafetyRows } from '../components/settings/SafetyRows';
import { StorageRow } from '../components/settings/StorageRow';
import { ThemeRow } from '../components/settings/ThemeRow';
import { useSettings } from '../hooks/useSettings';

export function SettingsScreen() {
  const { policyLeadDays, otherLeadDays } = useSettings();

  const choices = (
    <>
      <RowGroup label="Preferences">
        <LinkRow
          to="Reminders"
          title="Reminders"
          caption={`Policies ${describeLead(policyLeadDays).toLowerCase()}, others ${describeLead(otherLeadDays).toLowerCase()}`}
          icon="notifications"
          tone="amber"
        />
        <NamingHelperRow />
        <ThemeRow />
      </RowGroup>
      <SafetyRows />
    </>
  );

  const contents = (
    <>
      <LibraryRows />
      <RowGroup label="About">
        <LinkRow
          to="Privacy"
          title="Privacy"
          caption="No account, no ads, no tracking"
          icon="shield-checkmark"
          tone="green"
        />
        <StorageRow />
      </RowGroup>
      <Disclaimer />
      <AppText variant="caption" color="secondary" align="center">
        Paperkin {Constants.expoConfig?.version}
      </AppText>
    </>
  );

  return (
    <Screen title="Settings" width="wide">
      <TwoPane primary={choices} secondary={contents} />
    </Screen>
  );
}
