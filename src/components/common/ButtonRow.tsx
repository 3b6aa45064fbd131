import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { Button } from './Button';

interface Props {
  buttons: readonly (ComponentProps<typeof Button> | false)[];
}

/** Buttons that share a line, and take a second one under large text. */
export function ButtonRow({ buttons }: Props) {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button) =>
          button && (
            <Button
              key={button.label}
              variant="grey"
              size="small"
              style={styles.button}
              {...button}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
