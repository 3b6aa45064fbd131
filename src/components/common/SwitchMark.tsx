import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

export interface SwitchMarkProps {
  on: boolean;
}

/** Only shows the state: the row around it is the control. */
export function SwitchMark({ on }: SwitchMarkProps) {
  return (
    <View aria-hidden style={styles.mark}>
      <Switch value={on} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
