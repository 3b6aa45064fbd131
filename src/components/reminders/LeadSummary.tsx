import { useNavigation } from '@react-navigation/native';

import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { LEADS } from './leads';
import { describeLead } from './reminderWords';

export function LeadSummary() {
  const navigation = useNavigation();
  const settings = useSettings();

  return (
    <RowGroup label="Reminders" footnote="A date can be misread. Check it against the original.">
      {LEADS.map(({ setting, ...row }) => (
        <ListRow
          key={setting}
          {...row}
          caption={describeLead(settings[setting])}
          onPress={() => navigation.navigate('Reminders')}
        />
      ))}
    </RowGroup>
  );
}
