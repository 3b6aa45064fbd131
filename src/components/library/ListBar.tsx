import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/spacing';
import { LIBRARY_SORTS, type LibrarySort } from '../../types/settings';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PickerSheet, type PickerOption } from '../common/PickerSheet';

interface Props {
  count: number;
  /** None while selecting. */
  onSelect?: () => void;
}

const SORTS: Record<LibrarySort, Omit<PickerOption<LibrarySort>, 'value'>> = {
  added: { label: 'Newest', caption: 'The last added first', icon: 'time-outline' },
  name: { label: 'Name', caption: 'A to Z', icon: 'text-outline' },
  year: {
    label: 'Year',
    caption: 'The year on the document, latest first',
    icon: 'calendar-outline',
  },
  expiry: { label: 'Expiry', caption: 'The soonest first', icon: 'alarm-outline' },
};

export function ListBar({ count, onSelect }: Props) {
  const { librarySort } = useSettings();
  const changeSettings = useChangeSettings();
  const [sorting, setSorting] = useState(false);

  return (
    <View style={styles.bar}>
      <AppText color="secondary" style={styles.count}>
        {countOf(count, 'document')}
      </AppText>
      <Button
        label={SORTS[librarySort].label}
        accessibilityLabel={`Sort by: ${SORTS[librarySort].label}`}
        icon="swap-vertical"
        variant="text"
        size="small"
        onPress={() => setSorting(true)}
      />
      {onSelect && <Button label="Select" variant="text" size="small" onPress={onSelect} />}
      <PickerSheet
        visible={sorting}
        onClose={() => setSorting(false)}
        title="Sort by"
        options={LIBRARY_SORTS.map((value) => ({ value, ...SORTS[value] }))}
        value={librarySort}
        onChange={(value) => changeSettings({ librarySort: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: spacing.xs },
  count: { flexGrow: 1, paddingStart: spacing.xs },
});
