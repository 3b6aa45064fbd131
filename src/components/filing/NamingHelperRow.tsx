import { useHasNamingHelper } from '../../hooks/useNamingHelper';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { SwitchRow } from '../common/SwitchRow';

export function NamingHelperRow() {
  const { aiNamingEnabled } = useSettings();
  const changeSettings = useChangeSettings();
  const { value: hasHelper, error } = useHasNamingHelper();
  const caption =
    hasHelper === false
      ? 'This device has no language model, so the built-in rules do all the naming'
      : 'The language model on this device fills blanks, with printed words only';

  return (
    <SwitchRow
      icon="sparkles-outline"
      tone="violet"
      title="Naming helper"
      caption={error ?? caption}
      value={aiNamingEnabled}
      onValueChange={(isOn) => changeSettings({ aiNamingEnabled: isOn })}
    />
  );
}
