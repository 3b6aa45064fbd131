import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowProps {
  value?: string;
  badge?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** Controls of its own, kept outside the part that is pressed. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function ListRow({
  value,
  badge,
  onPress,
  trailing,
  chevron = Boolean(onPress) && !trailing,
  disabled,
  ...row
}: Props) {
  const content = (
    <RowContent {...row}>
      {value ? (
        <AppText color="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {badge}
      {chevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </RowContent>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          borderRadius={radius.md}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  value: { maxWidth: '40%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
});
