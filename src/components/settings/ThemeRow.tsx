import { useState } from 'react';

import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../types/settings';
import { ListRow } from '../common/ListRow';
import { PickerSheet, type PickerOption } from '../common/PickerSheet';

const THEMES: PickerOption<Settings['theme']>[] = [
  { value: 'system', label: 'Automatic', caption: 'Follows this device', icon: 'contrast' },
  { value: 'light', label: 'Light', icon: 'sunny', tone: 'amber' },
  { value: 'dark', label: 'Dark', icon: 'moon', tone: 'violet' },
];

export function ThemeRow() {
  const { theme } = useSettings();
  const changeSettings = useChangeSettings();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <ListRow
        title="Theme"
        icon="contrast"
        value={THEMES.find(({ value }) => value === theme)?.label}
        onPress={() => setChoosing(true)}
      />
      <PickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Theme"
        options={THEMES}
        value={theme}
        onChange={(value) => changeSettings({ theme: value })}
      />
    </>
  );
}
