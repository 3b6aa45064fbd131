import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { Touchable } from './Touchable';

interface Props {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Read out in place of the contents of a card that can be pressed. */
  label?: string;
  selected?: boolean;
  /** Controls of its own, kept outside the part that is pressed. */
  trailing?: ReactNode;
  padded?: boolean;
  dashed?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  onLongPress,
  label,
  selected = false,
  trailing,
  padded = true,
  dashed = false,
  style,
  contentStyle,
  children,
}: Props) {
  const { colors, tones } = useTheme();
  const inner = [styles.content, padded && styles.padded, contentStyle];

  return (
    <View
      style={[
        styles.card,
        dashed
          ? [styles.dashed, { borderColor: colors.borderStrong }]
          : { backgroundColor: colors.card, borderColor: colors.border },
        selected && { backgroundColor: tones.accent.tint, borderColor: colors.accent },
        style,
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          {...(selected && { 'aria-current': true, accessibilityState: { selected } })}
          borderRadius={radius.card}
          onPress={onPress}
          onLongPress={onLongPress}
          style={inner}
        >
          {children}
        </Touchable>
      ) : (
        <View style={inner}>{children}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  dashed: { borderStyle: 'dashed' },
  content: { flexGrow: 1, flexShrink: 1 },
  padded: { padding: spacing.md },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
});
