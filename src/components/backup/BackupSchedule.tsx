import { Platform, View } from 'react-native';

import { useBackup } from '../../hooks/useBackup';
import { useSettings } from '../../hooks/useSettings';
import type { BackupFrequency } from '../../types/settings';
import { AppText } from '../common/AppText';
import { type ChipOption, ChipRow } from '../common/ChipRow';

const FREQUENCIES: ChipOption<BackupFrequency>[] = [
  { value: 'off', label: 'Off' },
  { value: 'manual', label: 'Manual' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

const HINTS: Partial<Record<BackupFrequency, string>> = {
  off: 'Nothing is written to a backup folder.',
  manual: 'Only when you tap Backup now.',
};

const WHEN_DUE = Platform.select({
  ios: 'A due backup runs when you open Paperkin. After the app restarts, iOS asks you to pick the folder again.',
  android: 'A due backup runs when you open Paperkin, or earlier in the background.',
  default: 'A due backup runs while Paperkin is open.',
});

export function BackupSchedule() {
  const { backupFrequency } = useSettings();
  const { setFrequency } = useBackup();

  return (
    <View>
      <ChipRow
        label="How often"
        showLabel
        wrap
        options={FREQUENCIES}
        value={backupFrequency}
        onChange={setFrequency}
      />
      <AppText variant="caption" color="secondary">
        {HINTS[backupFrequency] ?? WHEN_DUE}
      </AppText>
    </View>
  );
}
