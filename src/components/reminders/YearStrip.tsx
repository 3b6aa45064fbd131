import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { DeadlineMonth } from '../../utils/deadlines';
import { RowGroup } from '../common/RowGroup';
import { MonthColumn } from './MonthColumn';

interface Props {
  months: DeadlineMonth[];
  selectedId: string | null;
  onSelect: (monthId: string | null) => void;
}

const TITLE = 'The year ahead';

export function YearStrip({ months, selectedId, onSelect }: Props) {
  return (
    <View role="region" aria-label={TITLE}>
      <RowGroup label={TITLE}>
        <ScrollView horizontal contentContainerStyle={styles.months}>
          {months.map((month) => (
            <MonthColumn
              key={month.id}
              month={month}
              selected={month.id === selectedId}
              onPress={() => onSelect(month.id === selectedId ? null : month.id)}
            />
          ))}
        </ScrollView>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexGrow: 1, padding: spacing.xs },
});
