import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...row }: Props) {
  return (
    <View style={styles.row}>
      {/* The words are a larger target for a finger. Keyboards and screen readers get the switch. */}
      <Touchable
        role="group"
        accessible={false}
        tabIndex={-1}
        borderRadius={radius.md}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.words}
      >
        <RowContent {...row} />
      </Touchable>
      <Switch
        aria-label={row.title}
        value={value}
        disabled={disabled}
        onValueChange={onValueChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  words: { flex: 1 },
  switch: { alignSelf: 'center', ...Platform.select({ web: { height: 22 } }) },
});
